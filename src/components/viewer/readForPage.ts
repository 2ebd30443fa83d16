import type { Doc } from '../../domain/records/document';
import type { ByteSource } from '../../domain/viewerMessages';
import { toBase64 } from '../../services/base64';
import { viewerAssets } from '../../services/viewerBundle';
import type { Workspace } from '../../usecases/Workspace';

const LONGEST_RANGE = 2 * 1024 * 1024;

/** Gives the page bytes in base64: its own data files, or parts of the documents it was shown. */
export async function readForPage(
  { files, records }: Workspace,
  shown: ReadonlyMap<string, Doc>,
  source: ByteSource,
): Promise<string | undefined> {
  if (source.kind === 'asset') {
    const asset: unknown = (await viewerAssets())[source.name];
    return typeof asset === 'string' ? asset : undefined;
  }
  const document = shown.get(source.id);
  if (!document) {
    return undefined;
  }
  if (source.kind === 'range') {
    const { start, end } = source;
    return end - start > LONGEST_RANGE
      ? undefined
      : toBase64(await files.readDocument(document, { start, end }));
  }
  const isOnDocument = records
    .children('annotation', document.id)
    .some(mark => mark.type === 'photo' && mark.mediaKey === source.mediaKey);
  const bytes = isOnDocument && (await files.readMedia(source.mediaKey));
  return bytes ? toBase64(bytes) : undefined;
}
