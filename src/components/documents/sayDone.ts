import type { TFunction } from 'i18next';
import type { Doc } from '../../domain/records/document';

/** "Approved · MEM-77", or "Approved · 12 documents". */
export function sayDone(
  what: string,
  documents: readonly Doc[],
  t: TFunction,
): string {
  const [only] = documents;
  const which =
    only && documents.length === 1
      ? only.number
      : t('common.documents', { count: documents.length });
  return `${what} · ${which}`;
}

export const sayMoved = (
  folder: string,
  documents: readonly Doc[],
  t: TFunction,
) => sayDone(t('documents.moved', { folder }), documents, t);
