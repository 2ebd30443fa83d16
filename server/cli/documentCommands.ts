import { Option, type Command } from 'commander';
import { purposeSchema, type Purpose } from '../../src/domain/records/document';
import { listDocuments, withdrawDocument } from '../documents/documents';
import { exportSourceOf } from '../documents/exportSource';
import { readPdf } from '../documents/inspectPdf';
import { loadDocument } from '../documents/loadDocument';
import { parseDue, type DateOrder } from '../documents/parseDue';
import { perform } from './command';
import { dateOrderOption, MANAGER } from './documentParts';
import { addImportCommand } from './importCommand';
import { localTime, table } from './output';

interface LoadOptions {
  manager: string;
  purpose: Purpose;
  number: string;
  title: string;
  sender: string;
  due?: string;
  dateOrder?: DateOrder;
}

export function addDocumentCommands(program: Command): void {
  const documents = program.command('document').description('manage documents');

  perform<LoadOptions>(
    documents
      .command('load')
      .description('send one PDF to a manager')
      .argument('<file>', 'the PDF')
      .requiredOption(...MANAGER)
      .addOption(
        new Option('--purpose <purpose>', 'what the manager is to do')
          .choices(purposeSchema.options)
          .makeOptionMandatory(),
      )
      .requiredOption('--number <number>', 'the registration number')
      .requiredOption('--title <title>', 'the title')
      .requiredOption('--sender <sender>', 'who it is from')
      .option('--due <date>', 'e.g. 2027-03-31 or 2027-03-31T12:00+03:00')
      .addOption(dateOrderOption()),
    async (org, options, file) => {
      const dueAt = options.due
        ? parseDue(options.due, options.dateOrder)
        : null;
      const document = await loadDocument(org, await readPdf(file), {
        ...options,
        dueAt,
      });
      return {
        json: document,
        text: `Loaded ${document.number} (${document.id})`,
      };
    },
  );

  addImportCommand(documents);

  perform<{ manager: string }>(
    documents
      .command('list')
      .description("list a manager's documents")
      .requiredOption(...MANAGER),
    async (org, { manager }) =>
      table(
        await listDocuments(org, manager),
        {
          ID: document => document.id,
          NUMBER: document => document.number,
          TITLE: document => document.title,
          PURPOSE: document => document.purpose,
          STATUS: document => document.outcome ?? document.status,
          DUE: document => localTime(document.dueAt),
        },
        'No documents. Add one with "execdocs document load".',
      ),
  );

  perform(
    documents
      .command('withdraw')
      .description('take a wrong document off every device')
      .argument('<id>', 'from "document list"'),
    async (org, _options, id) => {
      const document = await withdrawDocument(org, id);
      return { json: document, text: `Withdrew ${document.number}` };
    },
  );

  perform<{ out: string }>(
    documents
      .command('export')
      .description(
        'write out a document with its decision, signature and resolutions',
      )
      .argument('<id>', 'from "document list"')
      .requiredOption('--out <dir>', 'the folder to write to'),
    async (org, { out }, id) => {
      const { exportDocument } = await import('../export/exportDocument');
      const files = await exportDocument(await exportSourceOf(org, id), out);
      return { json: { files }, text: files.join('\n') };
    },
  );
}
