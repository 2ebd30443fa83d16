import { button, expect, shown, test } from './support';

const PLACE = '51.5007N 0.1246W';

/** An EXIF segment that says "turn a quarter to the right", with a place in its spare room. */
const EXIF = Buffer.concat([
  Buffer.from('ffe10032457869660000', 'hex'),
  Buffer.from('4d4d002a00000008000101120003000000010006000000000000', 'hex'),
  Buffer.from(PLACE),
]);

test('a picture attached in a browser is upright, and has lost its location', async ({
  device,
}) => {
  const page = await device('manager');
  const clip = { x: 0, y: 0, width: 40, height: 20 };
  const jpeg = await page.screenshot({ type: 'jpeg', clip });
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF, jpeg.subarray(2)]);
  const mimeType = 'image/jpeg';

  await button(page, 'New assignment').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Attach from the gallery').click();
  await (
    await choosing
  ).setFiles([
    { name: 'site.jpg', mimeType, buffer },
    { name: 'broken.jpg', mimeType, buffer: EXIF },
  ]);
  await expect(shown(page, /^broken.jpg is not a JPEG/)).toBeVisible();

  const picture = page.locator('img[src^="data:image/jpeg"]');
  await expect(picture).toHaveJSProperty('naturalHeight', 40);
  const [, base64] = (await picture.getAttribute('src'))!.split(',');
  const kept = Buffer.from(base64!, 'base64').toString('latin1');
  expect(kept).not.toContain(PLACE);
  expect(kept).not.toContain('Exif');
});
