import type { Doc } from '../../domain/records/document';
import type { Workspace } from '../Workspace';

export type LeftOutReason =
  | 'withdrawn'
  | 'processed'
  | 'needsResolution'
  | 'needsSignature'
  | 'needsManager'
  | 'hidden'
  | 'notForSignature'
  | 'notForReview'
  | 'notDownloaded'
  | 'hashMismatch'
  | 'alreadyForwarded'
  | 'alreadyThere';

export interface LeftOut {
  document: Doc;
  reason: LeftOutReason;
}

/** What became of one action on several documents. One undo takes back all of `itemIds`. */
export interface BatchReport {
  itemIds: string[];
  done: Doc[];
  leftOut: LeftOut[];
}

/**
 * Splits documents, as they stand now rather than as they were when picked, into those that an
 * action can take and those that it must leave out.
 */
export function sortOut(
  { records }: Workspace,
  picked: readonly Doc[],
  objection: (document: Doc) => LeftOutReason | undefined,
): { taken: Doc[]; leftOut: LeftOut[] } {
  const taken: Doc[] = [];
  const leftOut: LeftOut[] = [];
  for (const stale of picked) {
    const document = records.get('document', stale.id);
    const reason = !document
      ? 'withdrawn'
      : document.status === 'done'
        ? 'processed'
        : objection(document);
    if (reason) {
      leftOut.push({ document: document ?? stale, reason });
    } else if (document) {
      taken.push(document);
    }
  }
  return { taken, leftOut };
}
