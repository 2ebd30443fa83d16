import type { ScannedPage } from '../../domain/text/scan';
import { PageTexts } from '../../repositories/PageTexts';
import type { Workspace } from '../Workspace';

/** The pages of a document that were read by OCR, if their text is on the device. */
export const scannedPages = (
  { ports }: Workspace,
  documentId: string,
): Promise<ScannedPage[]> =>
  new PageTexts(ports.storage.texts).readScans(documentId);
