import { run } from './run.mjs';

run('node', ['viewer/build.mjs']);
run('node', ['server/build.mjs']);
run('vite', [
  'build',
  '--config',
  'web/vite.config.mjs',
  '--configLoader',
  'native',
]);
// Last, so that the service worker does not list the compressed copies.
run('node', ['server/compressWeb.mjs']);
