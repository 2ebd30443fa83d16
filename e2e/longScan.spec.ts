import { PDFDocument, PDFName, PDFPageTree } from '@cantoo/pdf-lib';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from './support';
import { expectDrawn, goToPage, openFromInbox, sheetOf } from './support/pages';

const PAGES = 50;

/**
 * Laid out as scanners write: one list of pages, each stored beside its own heavy data. The list
 * only looks flat, since its second entry holds two pages and its third none. The file's index
 * has the wrong place for the last page but one.
 */
async function longScan(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= PAGES; number++) {
    const page = pdf.addPage();
    page.drawText(`Sheet ${number}`, { x: 60, y: 760 });
    const data = pdf.context.stream(randomBytes(130_000));
    page.node.set(PDFName.of('Scan'), pdf.context.register(data));
  }
  const { context, catalog } = pdf;
  const kids = catalog.Pages().Kids();
  const top = context.getObjectRef(catalog.Pages());
  const branch = (pages: number[]) => {
    const tree = PDFPageTree.withContext(context, top);
    pages.forEach(index => tree.Kids().push(kids.get(index)));
    tree.set(PDFName.of('Count'), context.obj(pages.length));
    return context.register(tree);
  };
  [branch([1, 2]), branch([])].forEach((ref, at) => kids.set(at + 1, ref));
  const { objectNumber } = pdf.getPage(PAGES - 2).ref;
  const bytes = Buffer.from(await pdf.save({ useObjectStreams: false }));
  const entry = (number: number) =>
    String(bytes.indexOf(`\n${number} 0 obj`) + 1).padStart(10, '0');
  bytes.write(entry(1), bytes.lastIndexOf(entry(objectNumber)));
  return bytes;
}

test('a long scan opens without being read whole, and every page is in its place, a misindexed one too', async ({
  office,
  device,
}) => {
  const file = join(office.scratch, 'scan.pdf');
  await writeFile(file, await longScan());
  await office.load({ title: 'Scanned deed', file });
  const page = await device('manager');
  const reads = await page.evaluateHandle(() => {
    const seen: string[] = [];
    addEventListener(
      'message',
      ({ data }) => data.includes('"range"') && seen.push(data),
    );
    return seen;
  });
  await openFromInbox(page, 'Scanned deed');
  await expectDrawn(page);
  expect((await reads.jsonValue()).length).toBeLessThan(PAGES / 2);
  for (const number of [3, PAGES - 1, PAGES]) {
    await goToPage(page, number);
    await expect(sheetOf(page, number)).toHaveText(`Sheet ${number}`);
  }
});
