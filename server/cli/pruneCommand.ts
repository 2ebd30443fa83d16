import type { Command } from 'commander';
import { prune } from '../documents/prune';
import { perform } from './command';
import { counted } from './output';

export function addPruneCommand(program: Command): void {
  perform<{ dryRun?: boolean }>(
    program
      .command('prune')
      .description('delete withdrawn PDFs and old receipts for good')
      .option('--dry-run', 'count them and delete nothing'),
    async (org, options) => {
      const pruned = await prune(org, options);
      const megabytes = (pruned.bytes / 1024 / 1024).toFixed(1);
      return {
        json: pruned,
        text: `${options.dryRun ? 'Would delete' : 'Deleted'} ${counted(pruned.files, 'withdrawn PDF')} (${megabytes} MB) and ${counted(pruned.receipts, 'old receipt')}`,
      };
    },
  );
}
