import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addUser } from '../accounts/users';
import { listDocuments } from '../documents/documents';
import type { Organisation } from '../organisation';
import { sha256 } from '../sha256';
import { openMemoryOrganisation } from '../testing/organisations';
import { tinyPdf } from '../testing/tinyPdf';
import { importRegister, type ImportOptions } from './importRegister';

const manager = 'manager@example.com';
const HEADER = 'file,number,title,sender,purpose,due';
const PLAIN = `${HEADER}
scans/a.pdf,007,"Budget; 2027, ""final""",Finance,approve,2027-04-03
scans/б.pdf,1E5,Договор,Ромашка,familiarise,`;
const EXPECTED = [
  {
    number: '007',
    title: 'Budget; 2027, "final"',
    sender: 'Finance',
    purpose: 'approve',
    dueAt: new Date(2027, 3, 3, 23, 59, 59, 999).toISOString(),
    sha256: sha256(tinyPdf('A')),
  },
  {
    number: '1E5',
    title: 'Договор',
    sender: 'Ромашка',
    purpose: 'familiarise',
    dueAt: null,
    sha256: sha256(tinyPdf('B')),
  },
];

let folder: string;
let org: Organisation;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'register-'));
  await mkdir(join(folder, 'scans'));
  await writeFile(join(folder, 'scans', 'a.pdf'), tinyPdf('A'));
  await writeFile(join(folder, 'scans', 'б.pdf'), tinyPdf('B'));
  await writeFile(join(folder, 'note.pdf'), 'Dear Sir');
});
afterAll(() => rm(folder, { recursive: true }));
beforeEach(async () => {
  org = await openMemoryOrganisation();
  await addUser(org, {
    email: manager,
    name: 'M',
    role: 'manager',
    password: 'password',
  });
});
afterEach(() => org.close());

async function run(
  register: string | Buffer,
  options?: Partial<ImportOptions>,
) {
  const path = join(folder, 'register.csv');
  await writeFile(path, register);
  return importRegister(org, path, { manager, ...options });
}

test.each([
  ['plain', PLAIN],
  ['a byte-order mark and CRLF', `\ufeff${PLAIN.replaceAll('\n', '\r\n')}\r\n`],
  ['bare CR', PLAIN.replaceAll('\n', '\r')],
  [
    'a title, empty rows and a repeated header',
    `Mail, "April"\n,,,\n\n${PLAIN}\n,,,,,\n${HEADER}\n`,
  ],
  ['a title with a quote that is never closed', `"Incoming mail\n${PLAIN}`],
  [
    'a title that starts with a quoted name',
    `"Ромашка" incoming mail\n${PLAIN}`,
  ],
  [
    'semicolons, other headings and stray spaces',
    `sep=;\n Due Date ;PURPOSE;Note;Sender;Title;Number;File;
03.04.2027; Approve ;x;Finance; "Budget; 2027, ""final""" ;007 ;.\\Scans\\A.PDF;
-;Familiarize;;Ромашка;Договор;1E5;scans\\б.pdf`,
  ],
  [
    'tabs and paths on a drive or a share',
    `${HEADER.replaceAll(',', '\t')}\tnote
C:\\Users\\Ann\\scans\\a.pdf\t007\tBudget; 2027, "final"\tFinance\tapprove\t3 April 2027
\\\\office\\mail\\scans\\Б.pdf\t1E5\tДоговор\tРомашка\tfamiliarise\t\tsoon`,
  ],
])('reads a register with %s', async (_, register) => {
  expect((await run(register)).problems).toEqual([]);
  expect(await listDocuments(org, manager)).toMatchObject(EXPECTED);
});

test('keeps quotes that a person typed in a title', async () => {
  const { documents } = await run(
    `${HEADER}\nscans/a.pdf,1,"Alpha" contract,The "Beta" company,sign,`,
  );
  expect(documents).toMatchObject([
    { title: '"Alpha" contract', sender: 'The "Beta" company' },
  ]);
});

test('names the option for another encoding, and obeys it', async () => {
  const utf16 = Buffer.from(`\ufeff${PLAIN}`, 'utf16le');
  const latin = Buffer.from(
    `${HEADER}\nscans/a.pdf,1,Café,Zoë,sign,`,
    'latin1',
  );
  await expect(run(utf16)).rejects.toThrow(/not UTF-8.*--encoding/);
  await expect(run(latin)).rejects.toThrow(/not UTF-8.*--encoding/);
  expect((await run(utf16, { encoding: 'utf-16le' })).documents).toMatchObject(
    EXPECTED,
  );
  expect(
    (await run(latin, { encoding: 'windows-1252' })).documents,
  ).toMatchObject([{ title: 'Café' }]);
});

test('reports every bad row with its line, and loads nothing', async () => {
  const add = jest.spyOn(org.blobs, 'add');
  const { problems } = await run(
    [
      'Incoming mail',
      HEADER,
      'scans/a.pdf,1,"Two\r\nlines",Legal,sign,',
      'missing.pdf,2,Title,Legal,sign,',
      '',
      'note.pdf,3,Title,Legal,burn,03/04/2027',
      'scans/a.pdf,4,Title, with a comma,Legal,sign,2027-04-03',
      'D:\\2026\\scans\\a.pdf,5,Title,Legal,sign,',
      'D:\\2027\\scans\\a.pdf,6,Title,Legal,sign,',
      'scans/a.pdf,7,"Never closed,Legal,sign,',
    ].join('\r\n'),
  );
  expect(problems).toEqual(
    Object.entries({
      5: /missing.pdf" was not found/,
      7: /not a PDF.*--date-order.*purpose: Must be one of/,
      8: /more cells than the header/,
      10: /would both be/,
      11: /quote/,
    }).map(([line, cause]) => ({
      line: Number(line),
      message: expect.stringMatching(cause),
    })),
  );
  expect(add).not.toHaveBeenCalled();
  expect(await listDocuments(org, manager)).toEqual([]);
});

test.each([
  ['', 'no header'],
  ['file,number,sender,purpose,due', 'lacks the column title'],
  ['file,number,title,sender,purpose,deadline', 'lacks the column due'],
  [`${HEADER},Title`, 'title twice'],
])('refuses the header "%s"', async (header, cause) => {
  await expect(run(header)).rejects.toThrow(cause);
});

test('a dry run stores nothing, and a second run adds only what is new', async () => {
  expect((await run(PLAIN, { dryRun: true })).documents).toHaveLength(2);
  expect(await listDocuments(org, manager)).toEqual([]);
  const path = join(folder, 'register.csv');
  await Promise.all([1, 2].map(() => importRegister(org, path, { manager })));
  const row = 'scans/a.pdf,008,Copy,Finance,approve,';
  expect(await run(`${PLAIN}\n${row}\n${row}`)).toMatchObject({
    documents: [{ number: '008' }],
    skippedLines: [2, 3, 5],
  });
  expect(await listDocuments(org, manager)).toHaveLength(3);
});
