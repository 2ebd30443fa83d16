import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { inRoot, installAndBuild, run } from './run.mjs';

/** Starts a command that runs beside this script, and no longer than it. */
function start(command, args, env) {
  const child = spawn(command, args, {
    ...inRoot,
    env: { ...inRoot.env, ...env },
  });
  process.on('exit', () => child.kill());
  return { pid: child.pid, status: once(child, 'exit').then(([code]) => code) };
}

const jest = (...projects) =>
  start('jest', ['--runInBand', '--selectProjects', ...projects]).status;

installAndBuild();

// These checks have no time-outs, so they run beside the tests on whatever CPU those leave idle.
const checks = start('node', ['scripts/checks.mjs'], {
  // Compilers spend less time collecting garbage in a larger nursery.
  NODE_OPTIONS: '--max-semi-space-size=128',
});
setPriority(checks.pid, constants.priority.PRIORITY_LOW);

// One process takes both phones, or each would compile React Native for itself.
const statuses = await Promise.all([jest('node'), jest('ios', 'android')]);
if (statuses.some(status => status !== 0)) {
  console.error('Failed: jest');
  process.exit(1);
}
run('playwright', ['test']);

const status = await checks.status;
console.log(
  status === 0
    ? 'All checks passed'
    : 'Lint, types or a bundle failed: see "Failed:" above',
);
process.exitCode = status ?? 1;
