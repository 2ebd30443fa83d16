import { run } from './run.mjs';

// The longest goes first, so that it is not left to run alone at the end.
run('npm', ['run', 'bundle']);
run('npm', ['run', 'lint']);
run('npm', ['run', 'typecheck']);
run('node', ['scripts/native.mjs']);
