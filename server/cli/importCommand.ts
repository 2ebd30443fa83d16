import type { Command } from 'commander';
import type { ImportOptions, ImportResult } from '../register/importRegister';
import type { Problem } from '../register/readRegister';
import { perform, print } from './command';
import { dateOrderOption, MANAGER } from './documentParts';
import { counted, localTime, oneLine, table } from './output';
import { progressBar } from './progressBar';

const LINES_NAMED = 20;

const describe = ({ line, message }: Problem) =>
  `Line ${line}: ${oneLine(message)}`;

function listLines(lines: number[]): string {
  const more = lines.length > LINES_NAMED ? ' and more' : '';
  const word = lines.length === 1 ? 'line' : 'lines';
  return `${word} ${lines.slice(0, LINES_NAMED).join(', ')}${more}`;
}

function summarise({ dryRun, documents, skippedLines }: ImportResult): string {
  const preview = table(
    documents,
    {
      NUMBER: document => document.number,
      TITLE: document => document.title,
      SENDER: document => document.sender,
      PURPOSE: document => document.purpose,
      DUE: document => localTime(document.dueAt),
    },
    '',
  );
  return [
    dryRun && preview.text,
    `${dryRun ? 'Would load' : 'Loaded'} ${counted(documents.length, 'document')}.`,
    skippedLines.length > 0 &&
      `Skipped ${counted(skippedLines.length, 'duplicate')} (${listLines(skippedLines)}).`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function addImportCommand(documents: Command): void {
  perform<ImportOptions>(
    documents
      .command('import')
      .description('load a register and its PDFs, all or nothing')
      .argument(
        '<register>',
        'CSV with the columns file, number, title, sender, purpose and due',
      )
      .requiredOption(...MANAGER)
      .option('--dry-run', 'check everything and load nothing')
      .option('--encoding <name>', 'e.g. windows-1251', 'utf-8')
      .addOption(dateOrderOption()),
    async (org, options, path) => {
      const { importRegister } = await import('../register/importRegister');
      const result = await importRegister(org, path, options, progressBar);
      const { problems } = result;
      if (!problems[0]) {
        return { json: result, text: summarise(result) };
      }
      print(options, { json: result, text: problems.map(describe).join('\n') });
      const lines = listLines(problems.map(({ line }) => line));
      throw new Error(
        `Nothing was loaded: ${counted(problems.length, 'bad row')} (${lines}). ${describe(problems[0])}`,
      );
    },
  );
}
