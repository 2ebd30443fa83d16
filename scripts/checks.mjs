import { run } from './run.mjs';

run('npm', ['run', 'lint']);
run('npm', ['run', 'typecheck']);
run('node', ['scripts/native.mjs']);
run('npm', ['run', 'bundle']);
