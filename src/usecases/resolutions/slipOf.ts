import { sheetFromBytes } from '../../domain/ink/sheet';
import type { Doc } from '../../domain/records/document';
import type { Resolution } from '../../domain/records/resolution';
import type { SlipContent } from '../../domain/slip/writeSlip';
import type { Workspace } from '../Workspace';

/** The resolution as a PDF, or `undefined` while its handwriting is out of reach. */
export async function slipOf(
  { files, records }: Workspace,
  resolution: Resolution,
  document: Doc,
  print: Pick<SlipContent, 'language' | 'lettering'>,
): Promise<Uint8Array | undefined> {
  const ink = resolution.inkKey
    ? await files.readMedia(resolution.inkKey)
    : null;
  if (ink === undefined) {
    return undefined;
  }
  // The PDF library and its font are large, and few sessions need them.
  const { writeSlip } = await import('../../domain/slip/writeSlip');
  return writeSlip({
    resolution,
    document,
    ...print,
    strokes: ink ? sheetFromBytes(ink) : [],
    nameOf: id => records.get('contact', id)?.name,
  });
}
