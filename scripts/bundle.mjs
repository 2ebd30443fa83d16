import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inRoot, root, run } from './run.mjs';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = join(
  root,
  'node_modules/hermes-compiler/hermesc',
  HERMESC[process.platform],
);

const compiled = mkdtempSync(join(tmpdir(), 'execdocs-'));
process.on('exit', () => rmSync(compiled, { recursive: true }));
const env = { ...inRoot.env, COMPILED_MODULES: compiled };

for (const platform of ['ios', 'android']) {
  const folder = join(root, 'dist/bundles', platform);
  const [script, bytecode] = ['main.js', 'main.hbc'].map(name =>
    join(folder, name),
  );
  mkdirSync(folder, { recursive: true });
  run(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--config=scripts/metro/config.js',
      '--dev=false',
      '--max-workers=1',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${script}`,
      `--assets-dest=${folder}`,
    ],
    { env },
  );
  // This only checks that Hermes takes the code. Optimising it takes six times as long.
  run(hermesc, ['-O0', '-w', '-emit-binary', '-out', bytecode, script]);
  console.log(`The ${platform} bundle compiles with Hermes`);
}
