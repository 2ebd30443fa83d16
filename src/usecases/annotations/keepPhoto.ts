import { LIMITS } from '../../domain/limits';
import { photoFigure } from '../../domain/marks/placement';
import { Refusal } from '../../domain/refusal';
import { type Photo, PHOTO_TYPE } from '../../services/photo';
import type { Workspace } from '../Workspace';
import type { LooseMark } from './placeMark';

export async function keepPhoto(
  { files }: Workspace,
  photo: Photo,
): Promise<LooseMark> {
  if (photo.bytes.length > LIMITS.photoBytes) {
    throw new Refusal('invalid', 'The photo is larger than 10 MB');
  }
  const mediaKey = await files.saveMedia(photo.bytes, PHOTO_TYPE);
  return { type: 'photo', figure: photoFigure(photo), mediaKey };
}
