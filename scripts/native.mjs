// Checks what can be checked of the native projects without an SDK: autolinking and codegen.
import assert from 'node:assert/strict';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { root, run } from './run.mjs';

const quietly = { stdio: ['ignore', 'pipe', 'inherit'] };
const manifestOf = folder =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
const folderOf = name => join(root, 'node_modules', name);

const { project, dependencies: linked } = JSON.parse(
  run('react-native', ['config'], quietly),
);
assert(
  project.ios?.xcodeProject && project.android?.packageName,
  'A native project was not found',
);

const native = Object.keys(manifestOf(root).devDependencies).filter(
  name =>
    name !== 'react-native' && existsSync(join(folderOf(name), 'android')),
);
for (const name of native) {
  assert(
    linked[name]?.platforms.ios && linked[name].platforms.android,
    `${name} is not linked on both platforms`,
  );
}

const output = mkdtempSync(join(tmpdir(), 'execdocs-codegen-'));
run(
  'react-native',
  ['codegen', '--platform', 'all', '--outputPath', output],
  quietly,
);
const generated = readdirSync(output, { recursive: true }).join('\n');
rmSync(output, { recursive: true });
const specs = native.flatMap(
  name => manifestOf(folderOf(name)).codegenConfig ?? [],
);
for (const { name } of specs.filter(spec => !spec.includesGeneratedCode)) {
  assert(generated.includes(name), `Codegen wrote nothing for ${name}`);
}

console.log(
  `${native.length} native libraries link on iOS and Android, and ${specs.length} pass codegen`,
);
