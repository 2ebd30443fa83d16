import { readFileSync } from 'node:fs';
import { sharedFile } from '../../test/support/shared';
import { addUser } from '../accounts/users';
import type { Organisation } from '../organisation';
import { openMemoryOrganisation } from '../testing/organisations';
import { tinyPdf } from '../testing/tinyPdf';
import { listDocuments } from './documents';
import { inspectPdf } from './inspectPdf';
import { loadDocument } from './loadDocument';

const manager = 'manager@example.com';
const letter = {
  manager,
  number: '1',
  title: 'Letter',
  sender: 'Legal',
  purpose: 'sign',
} as const;
const pdf = tinyPdf();
let org: Organisation;

beforeAll(async () => {
  org = await openMemoryOrganisation();
  await addUser(org, {
    email: manager,
    name: 'M',
    role: 'manager',
    password: 'password',
  });
});
afterAll(() => org.close());

test.each([
  ['empty', Buffer.alloc(0), {}],
  ['not a PDF', Buffer.from('Dear Sir'), {}],
  ['cut short', pdf.subarray(0, -10), {}],
  ['cut short', Buffer.concat([pdf, Buffer.from('6 0 obj\n<< /Ty')]), {}],
  ['damaged', Buffer.from('%PDF-1.7\nnothing\n%%EOF\n'), {}],
  ['5001 pages, more than the limit of 5000', tinyPdf('Long', 5001), {}],
  ['limit of 200 MB', Buffer.allocUnsafe(200 * 1024 * 1024 + 1), {}],
  ['title: Must not be blank', pdf, { title: ' \n' }],
  ['No user has the e-mail', pdf, { manager: 'nobody@example.com' }],
])('refuses with "%s" and stores nothing', async (cause, bytes, fields) => {
  const add = jest.spyOn(org.blobs, 'add');
  await expect(
    loadDocument(org, bytes, { ...letter, ...fields }),
  ).rejects.toThrow(cause);
  expect(add).not.toHaveBeenCalled();
  expect(await listDocuments(org, manager)).toEqual([]);
});

test('takes a file at the page limit, and one padded after its end', async () => {
  expect(await inspectPdf(tinyPdf('Long', 5000))).toEqual({ pages: 5000 });
  expect(await inspectPdf(Buffer.concat([pdf, Buffer.alloc(4096)]))).toEqual({
    pages: 1,
  });
});

const manifest = sharedFile('corpus/pdf/manifest.tsv');

(manifest ? test : test.skip)(
  'counts the pages of every PDF in ../shared/corpus, and refuses its first half',
  async () => {
    const rows = readFileSync(manifest ?? '', 'utf8')
      .trim()
      .split('\n')
      .slice(1);
    for (const [name, , pages, password] of rows.map(row => row.split('\t'))) {
      const file = readFileSync(sharedFile(`corpus/pdf/${name}`) ?? '');
      expect([name, (await inspectPdf(file)).pages]).toEqual([
        name,
        password ? undefined : Number(pages),
      ]);
      await expect(
        inspectPdf(file.subarray(0, file.length >> 1)),
      ).rejects.toThrow('cut short');
    }
  },
);
