import type { PickedImage } from './pickedImage';

export function pickImages(most: number): Promise<PickedImage[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png,image/webp,image/gif';
  input.multiple = most > 1;
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map(file => ({
          name: file.name,
          type: file.type,
          size: file.size,
          read: async () => new Uint8Array(await file.arrayBuffer()),
          discard: async () => {},
        })),
      );
    input.click();
  });
}
