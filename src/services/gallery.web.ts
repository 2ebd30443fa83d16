import { LIMITS } from '../domain/limits';
import {
  PICKED_LONGEST_SIDE,
  PICKED_QUALITY,
  type PickedImage,
  renamed,
} from './pickedImage';
import { redraw } from './redraw.web';

async function withoutMetadata(file: File): Promise<PickedImage> {
  const { name } = file;
  const discard = async () => {};
  if (file.size > LIMITS.photoBytes) {
    const read = () => Promise.reject(new Error('The picture is too large'));
    return { name, type: file.type, size: file.size, read, discard };
  }
  // A browser writes PNG in place of any type that it cannot encode, such as GIF.
  const encoding = { type: file.type, quality: PICKED_QUALITY };
  const blob = await redraw(file, PICKED_LONGEST_SIDE, encoding).then(
    redrawn => redrawn.blob,
    () => new Blob([], { type: file.type }),
  );
  const { type, size } = blob;
  return {
    name: type === file.type ? name : renamed(name, 'png'),
    type,
    size,
    read: async () => new Uint8Array(await blob.arrayBuffer()),
    discard,
  };
}

export async function pickImages(most: number): Promise<PickedImage[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png,image/webp,image/gif';
  input.multiple = most > 1;
  await new Promise(closed => {
    input.oncancel = input.onchange = closed;
    input.click();
  });
  const picked: PickedImage[] = [];
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const file of input.files ?? []) {
    picked.push(await withoutMetadata(file));
  }
  return picked;
}
