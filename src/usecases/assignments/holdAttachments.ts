import type { AttachedFile } from '../../domain/records/assignment';
import type { Workspace } from '../Workspace';

/** Saves pictures again that were released, so that they are not evicted while a form has them. */
export async function holdAttachments(
  { files }: Workspace,
  attachments: readonly AttachedFile[],
) {
  for (const { mediaKey, type } of attachments) {
    const bytes = await files.readMedia(mediaKey);
    if (bytes) {
      await files.saveMedia(bytes, type);
    }
  }
}
