import type { Command } from 'commander';
import type { Manifest } from '../backup/format';
import { perform } from './command';
import { counted } from './output';
import { progressBar } from './progressBar';
import { stopSignal } from './stopSignal';

const contents = ({ users, files }: Manifest) =>
  `${counted(users, 'user')} and ${counted(files, 'file')}`;

export function addBackupCommands(program: Command): void {
  perform<{ force?: boolean }>(
    program
      .command('backup')
      .description('copy the database, files and keys, while the server runs')
      .argument('<file>', 'the tar file to write')
      .option('--force', 'replace the file if it exists'),
    async (org, options, file) => {
      const { backup } = await import('../backup/backup');
      const manifest = await backup(
        org,
        file,
        { ...options, signal: stopSignal() },
        progressBar,
      );
      return {
        json: { file, ...manifest },
        text: `Backed up ${contents(manifest)} to ${file}`,
      };
    },
  );

  perform<{ force?: boolean }>(
    program
      .command('restore')
      .description('bring a backup into an empty folder or database')
      .argument('<file>', 'written by "backup"')
      .option('--force', 'replace the organisation that is already there'),
    async (org, options, file) => {
      const { restore } = await import('../backup/restore');
      const manifest = await restore(org, file, options, progressBar);
      return {
        json: { file, ...manifest },
        text: `Restored ${contents(manifest)} as of ${manifest.createdAt}. Repeat any "device revoke", "user disable" or "user passwd" made since then.`,
      };
    },
  );
}
