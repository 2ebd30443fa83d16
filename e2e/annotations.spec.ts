import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { recordFor } from './resolutions/steps';
import {
  button,
  expect,
  expectAccessible,
  field,
  shown,
  TABLET,
  test,
} from './support';
import {
  drag,
  expectDrawn,
  expectInstalled,
  expectNear,
  openFromInbox,
  pointOn,
  sheetOf,
  viewOf,
} from './support/pages';
import { isBlue, isHighlight } from './support/pixels';

const TITLE = 'Warehouse lease';
const TEXT = 'The rent rises by four per cent from March';

test('all six tools work offline, and the marks reach the assistant with their author', async ({
  office,
  device,
}) => {
  const document = await office.load({ title: TITLE, pages: [TEXT, 'Annex'] });
  const page = await device('manager', {
    permissions: ['camera', 'microphone'],
    serviceWorkers: 'allow',
  });
  const marks = sheetOf(page).locator('[data-mark]');
  const at = (x: number, y: number) => pointOn(page, 1, x, y);
  const tap = async (x: number, y: number) => {
    const point = await at(x, y);
    await page.mouse.click(point.x, point.y);
  };
  await openFromInbox(page, TITLE);
  await expectDrawn(page);
  await expectInstalled(page);
  await page.context().setOffline(true);

  await test.step('highlight snaps to words, and is freehand off them', async () => {
    await button(page, 'Highlight').click();
    await drag(page, await at(180, 128), await at(270, 131));
    await expect(marks).toHaveCount(1);
    await drag(page, await at(200, 300), await at(400, 300));
    await expect(marks).toHaveCount(2);
    const { boxOf } = await viewOf(page);
    expect(boxOf(isHighlight).height).toBeGreaterThan(180);
    await button(page, 'Undo last mark').click();
    await expect(marks).toHaveCount(1);
  });

  await test.step('a stroke that starts just below a page belongs to it', async () => {
    await button(page, 'Pen').click();
    await expect(button(page, 'Approve')).toHaveCount(0);
    await drag(page, await at(300, 1425), await at(400, 1250));
    await expect(marks).toHaveCount(2);
    await button(page, 'Undo last mark').click();
    await expect(marks).toHaveCount(1);
  });

  await test.step('strokes of one word are one mark, which can be dragged', async () => {
    await drag(page, await at(100, 400), await at(200, 450));
    await drag(page, await at(220, 400), await at(300, 450));
    await expect(marks.locator('path')).toHaveCount(3);
    await expect(marks).toHaveCount(2);
    await expectAccessible(page);
    await button(page, 'Done').click();
    const drawn = { x: 100, y: 400, width: 200, height: 50 };
    expectNear((await viewOf(page)).boxOf(isBlue), drawn, 10);
    await tap(200, 425);
    await expect(sheetOf(page).locator('.selection')).toBeVisible();
    await drag(page, await at(200, 425), await at(700, 325));
    await button(page, 'Add note').click();
    expectNear(
      (await sheetOf(page).locator('.selection').boundingBox())!,
      await at(600, 300),
      5,
    );
    await field(page, 'Note').fill('Ask about the indexation');
    await button(page, 'Save').click();
    await expect(shown(page, 'Ask about the indexation')).toBeVisible();
  });

  await test.step('the signature is drawn once', async () => {
    await button(page, 'Signature').click();
    const pad = page.getByRole('img', { name: 'Handwriting area' });
    await pad.hover();
    const { x, y } = (await pad.boundingBox())!;
    await drag(
      page,
      { x: x + 30, y: y + 70 },
      { x: x + 90, y: y + 20 },
      { x: x + 220, y: y + 80 },
    );
    await button(page, 'Use signature').click();
    await expect(button(page, 'Redraw')).toBeVisible();
    await tap(250, 1000);
    await expect(marks).toHaveCount(3);
    await button(page, 'Signature').click();
    await expect(button(page, 'Redraw')).toBeVisible();
    await tap(700, 1000);
    await expect(marks).toHaveCount(4);
    await button(page, 'Delete mark').click();
    await expect(marks).toHaveCount(3);
  });

  await test.step('stamp, photo and audio note', async () => {
    await button(page, 'Stamp').click();
    await button(page, 'AGREED').hover();
    await button(page, 'AGREED').click();
    await expect(shown(page, 'Tap the page')).toBeVisible();
    await tap(750, 1100);
    await expect(marks.getByText('AGREED')).toBeVisible();
    await button(page, 'Photo').click();
    await button(page, 'Take photo').click();
    await button(page, 'Use photo').hover();
    await button(page, 'Use photo').click();
    await expect(marks.locator('image')).toBeVisible();
    await button(page, 'Move mark').click();
    await tap(200, 500);
    await button(page, 'Audio note').click();
    await recordFor(page, 1);
    await button(page, 'Stop recording').click();
    await expect(button(page, /^Play/)).toBeVisible();
    await expect(marks).toHaveCount(6);
    await expectAccessible(page);
  });

  await test.step('the original is shared unchanged', async () => {
    await button(page, 'More').click();
    await button(page, 'Share').click();
    await expect(button(page, 'Share annotated copy')).toBeEnabled();
    const download = page.waitForEvent('download');
    await button(page, 'Share original').click();
    const bytes = await readFile(await (await download).path());
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(
      document.sha256,
    );
  });

  await page.context().setOffline(false);
  const stored = async () => (await office.records()).annotations;
  await expect
    .poll(async () => (await stored()).map(mark => mark.type).sort())
    .toEqual(['audio', 'highlight', 'ink', 'photo', 'signatureImage', 'stamp']);
  expect((await stored()).find(mark => mark.quote)?.quote).toBe('rent rises');

  await test.step('the assistant sees them, beside marks that cannot be drawn', async () => {
    const matrix = [1, 0, 0, 1, 0, 0];
    for (const geometry of [
      { x: 'left' },
      { v: 1, matrix, figure: { kind: 'pen', ink: '1!' } },
    ]) {
      const mark = { documentId: document.id, page: 1, type: 'ink', geometry };
      await office.push('manager', 'annotation', 'create', mark);
    }
    const other = await device('assistant', {
      viewport: TABLET,
      colorScheme: 'dark',
      permissions: [],
    });
    await openFromInbox(other, TITLE);
    await expect(sheetOf(other).locator('[data-mark]')).toHaveCount(6);
    await expect(sheetOf(other).locator('image')).toBeAttached();
    await button(other, 'Marks: 8').click();
    await button(other, 'Signature, page 1').hover();
    await button(other, 'Signature, page 1').click();
    await expect(shown(other, /^Maria Director · /)).toBeVisible();
    await expect(button(other, 'Delete mark')).toHaveCount(0);
    await button(other, 'Marks: 8').click();
    await button(other, 'Pen, page 1').last().click();
    await expect(shown(other, 'cannot be drawn')).toBeVisible();
    await button(other, 'Delete mark').click();
    await expect(button(other, 'Marks: 7')).toBeVisible();

    await test.step('a denied tool is off, and a hidden one is gone', async () => {
      await expect(button(other, 'Photo')).toBeDisabled();
      await expect(button(other, 'Audio note')).toBeDisabled();
      await button(other, 'Why some tools are off').click();
      await expect(shown(other, 'may not use the camera')).toBeVisible();
      const { authorId: id } = (await stored())[0]!;
      await office.push('manager', 'settings', 'update', {
        id,
        hiddenButtons: ['stamp'],
      });
      await expect(button(page, 'Stamp')).toHaveCount(0);
      await expect(button(page, 'Pen')).toBeVisible();
    });
  });
});
