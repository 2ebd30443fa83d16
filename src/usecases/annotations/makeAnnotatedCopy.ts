import type { CopiedMark, CopyRefusal } from '../../domain/marks/annotatedCopy';
import { geometryOf } from '../../domain/marks/geometry';
import { byAge } from '../../domain/marks/order';
import type { Doc } from '../../domain/records/document';
import type { Workspace } from '../Workspace';

/** A copy is made in memory, which a phone has little of. */
export const LARGEST_COPY_MB = 50;

export type NoCopy =
  CopyRefusal | 'fileMissing' | 'photoMissing' | 'tooLarge' | 'unmarked';

/** Works from what is on the device. `audioNote` stands in the copy for a recording. */
export async function makeAnnotatedCopy(
  { files, records }: Workspace,
  document: Doc,
  audioNote: string,
): Promise<Uint8Array | NoCopy> {
  if (files.documentSize(document) === undefined) {
    await files.fetchDocument(document);
  }
  const size = files.documentSize(document);
  const annotations = [...records.children('annotation', document.id)];
  if (size === undefined) {
    return 'fileMissing';
  }
  if (annotations.length === 0) {
    return 'unmarked';
  }
  if (size > LARGEST_COPY_MB * 1024 * 1024) {
    return 'tooLarge';
  }

  const marks: CopiedMark[] = [];
  for (const annotation of annotations.sort(byAge)) {
    const { page, type, text, authorId, mediaKey } = annotation;
    const photoKey = type === 'photo' && mediaKey;
    const photo = photoKey ? await files.readMedia(photoKey) : undefined;
    if (photoKey && !photo) {
      return 'photoMissing';
    }
    marks.push({
      page,
      geometry: geometryOf(annotation),
      photo,
      author: records.get('contact', authorId)?.name ?? '',
      note: text ?? (type === 'audio' ? audioNote : null),
    });
  }
  // The PDF writer and its font are large, and load only when they are needed.
  const { writeAnnotatedCopy } =
    await import('../../domain/marks/annotatedCopy');
  return writeAnnotatedCopy(await files.readDocument(document), marks);
}
