import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from './support';
import { expectDrawn, goToPage, openFromInbox, sheetOf } from './support/pages';

const PAGES = 50;

/** Laid out as scanners write: one flat list of pages, each stored beside its own heavy data. */
async function longScan(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= PAGES; number++) {
    const page = pdf.addPage();
    page.drawText(`Sheet ${number}`, { x: 60, y: 760 });
    const data = pdf.context.stream(randomBytes(130_000));
    page.node.set(PDFName.of('Scan'), pdf.context.register(data));
  }
  return pdf.save({ useObjectStreams: false });
}

test('a long scan opens at any page without being read whole', async ({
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
  await goToPage(page, 40);
  await expect(sheetOf(page, 40).getByText('Sheet 40')).toBeAttached();
  expect((await reads.jsonValue()).length).toBeLessThan(PAGES / 2);
});
