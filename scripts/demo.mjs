import { installAndBuild, run } from './run.mjs';

installAndBuild();
run('node', ['dist/server/execdocs.mjs', 'demo', ...process.argv.slice(2)]);
