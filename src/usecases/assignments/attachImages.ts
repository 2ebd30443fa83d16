import { LIMITS } from '../../domain/limits';
import type { AttachedFile } from '../../domain/records/assignment';
import type { PickedImage } from '../../services/pickedImage';
import type { Workspace } from '../Workspace';

export interface RefusedImage {
  name: string;
  reason: 'tooLarge' | 'tooMany' | 'notImage';
}

function objectionTo(
  { size, type }: PickedImage,
  held: number,
): RefusedImage['reason'] | undefined {
  if (!/^image\/(jpeg|png|webp|gif)$/.test(type) || size === 0) {
    return 'notImage';
  }
  return size > LIMITS.photoBytes
    ? 'tooLarge'
    : held >= LIMITS.attachments
      ? 'tooMany'
      : undefined;
}

/** Saves the pictures that are within the limits on the device, and names the rest. */
export async function attachImages(
  { files }: Workspace,
  already: readonly AttachedFile[],
  picked: readonly PickedImage[],
) {
  const attachments = [...already];
  const refused: RefusedImage[] = [];
  for (const image of picked) {
    const { type, size } = image;
    const name = image.name.slice(-255);
    const reason = objectionTo(image, attachments.length);
    if (reason) {
      refused.push({ name, reason });
      await image.discard();
    } else {
      const mediaKey = await files.saveMedia(await image.read(), type);
      if (!attachments.some(file => file.mediaKey === mediaKey)) {
        attachments.push({ mediaKey, name, type, size });
      }
    }
  }
  return { attachments, refused };
}
