import { installAndBuild, run } from './run.mjs';

installAndBuild();

const CHECKS = [
  ['npm', 'run', 'lint'],
  ['npm', 'run', 'typecheck'],
  ['jest'],
  ['node', 'scripts/native.mjs'],
  ['npm', 'run', 'bundle'],
  ['playwright', 'test'],
];

for (const [command, ...args] of CHECKS) {
  const start = Date.now();
  run(command, args);
  console.log(
    `✓ ${[command, ...args].join(' ')} (${Math.round((Date.now() - start) / 1000)} s)\n`,
  );
}
