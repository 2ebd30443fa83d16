import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { installAndBuild, root, run } from './run.mjs';

installAndBuild();

// These checks have no time-outs, so they run beside the tests on whatever CPU those leave idle.
const checks = spawn('node', ['scripts/checks.mjs'], {
  cwd: root,
  stdio: 'inherit',
});
setPriority(checks.pid, constants.priority.PRIORITY_LOW);
process.on('exit', () => checks.kill());

run('jest', ['--maxWorkers=2']);
run('playwright', ['test']);

const [status] = await once(checks, 'exit');
console.log(
  status === 0
    ? 'All checks passed'
    : 'Lint, types or a bundle failed: see "Failed:" above',
);
process.exitCode = status ?? 1;
