#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../package.json';
import { causeOf } from '../causeOf';
import { addBackupCommands } from './backupCommands';
import { commonOptions } from './command';
import { addContactCommands } from './contactCommands';
import { addDeviceCommands } from './deviceCommands';
import { addDocumentCommands } from './documentCommands';
import { oneLine } from './output';
import { addPruneCommand } from './pruneCommand';
import { addServeCommands } from './serveCommands';
import { addUserCommands } from './userCommands';

function complain(cause: string) {
  const line = oneLine(cause.replace(/^error: /, ''));
  const hint = line.startsWith('too many arguments')
    ? ' Put quotes round a value that has spaces.'
    : '';
  console.error(`execdocs: ${line}${hint}`);
}

const program = new Command('execdocs')
  .description("The server and back office of one organisation's documents")
  .version(version)
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ outputError: complain });
commonOptions().forEach(option => program.addOption(option));
addServeCommands(program);
addUserCommands(program);
addContactCommands(program);
addDocumentCommands(program);
addDeviceCommands(program);
addBackupCommands(program);
addPruneCommand(program);

// A reader that stops early, as `head` does, is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

program.parseAsync().catch((error: unknown) => {
  complain(causeOf(error));
  process.exitCode = 1;
});
