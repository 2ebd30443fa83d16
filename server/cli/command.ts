import { Option, type Command } from 'commander';
import { resolve } from 'node:path';
import {
  holdsNothing,
  openOrganisation,
  type Location,
  type Organisation,
} from '../organisation';
import type { Report } from './output';

export interface CommonOptions extends Location {
  json?: boolean;
}

/** The options that every command takes, before or after its name. */
export const commonOptions = (): Option[] => [
  new Option('--data <dir>', 'the data folder')
    .env('EXECDOCS_DATA')
    .default('execdocs-data'),
  new Option(
    '--database-url <url>',
    'use PostgreSQL in place of SQLite, e.g. postgres://user@host/execdocs',
  ).env('EXECDOCS_DATABASE_URL'),
  new Option(
    '--s3-url <url>',
    'keep files in an S3 bucket, e.g. https://s3.example.com/execdocs',
  ).env('EXECDOCS_S3_URL'),
  new Option('--json', 'print the result as JSON'),
];

export function print({ json }: CommonOptions, report: Report): void {
  console.log(json ? JSON.stringify(report.json) : report.text);
}

/** The commands that may start an organisation. For the rest, an empty place is a wrong `--data`. */
const FOUNDING = ['serve', 'demo', 'add', 'restore'];

/** Gives a command its action: open the organisation, do the work, print the report, close. */
export function perform<Options>(
  command: Command,
  work: (
    org: Organisation,
    options: Options & CommonOptions,
    argument: string,
  ) => Promise<Report | undefined>,
): void {
  command.action(async () => {
    const options = command.optsWithGlobals() as Options & CommonOptions;
    if (!options.data) {
      throw new Error('--data, or EXECDOCS_DATA, is empty');
    }
    if (!FOUNDING.includes(command.name()) && holdsNothing(options)) {
      const text = `There is no organisation in ${resolve(options.data)}. Check --data, or start one with "execdocs user add"`;
      if (command.name() === 'list' && !('manager' in options)) {
        return print(options, { json: [], text });
      }
      throw new Error(text);
    }
    const org = await openOrganisation(options);
    try {
      const report = await work(org, options, command.args[0] ?? '');
      if (report) {
        print(options, report);
      }
    } finally {
      await org.close();
    }
  });
}
