import { existsSync } from 'node:fs';
import { root, run } from './run.mjs';

for (const part of ['viewer', 'server']) {
  if (existsSync(`${root}/${part}/build.mjs`)) {
    run('node', [`${part}/build.mjs`]);
  }
}
run('vite', [
  'build',
  '--config',
  'web/vite.config.mjs',
  '--configLoader',
  'native',
]);
