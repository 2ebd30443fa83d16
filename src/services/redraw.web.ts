/** Encodes a picture afresh: upright, within `longestSide`, and with none of its metadata. */
export async function redraw(
  source: ImageBitmapSource,
  longestSide: number,
  encoding: ImageEncodeOptions,
) {
  const picture = await createImageBitmap(source);
  const longest = Math.max(picture.width, picture.height);
  const scale = Math.min(1, longestSide / longest);
  const width = Math.round(picture.width * scale) || 1;
  const height = Math.round(picture.height * scale) || 1;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  return { blob: await canvas.convertToBlob(encoding), width, height };
}
