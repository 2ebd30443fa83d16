import { shownTo } from '../domain/desk';
import type { AnyRecord, Change } from '../domain/entities';
import { mediaKeysOf } from '../domain/media';
import type { Doc } from '../domain/records/document';
import { isRow, keyOf, rowOf } from '../repositories/change';
import { isUnfinished } from '../repositories/shelving';
import type { SyncParts } from './SyncParts';

/** How many of the latest resolutions keep their ink and voice ready on every device. */
const RECENT_RESOLUTIONS = 20;

/** A file to have on the device: a document's own, or media. */
export interface Want {
  hash: string;
  fileKey?: string;
}

export const fileOf = ({ sha256, fileKey }: Doc): Want => ({
  hash: sha256,
  fileKey,
});

export const hashesOf = (record: AnyRecord) =>
  'sha256' in record ? [record.sha256] : mediaKeysOf(record);

export const waitingDocuments = ({ view }: SyncParts): Doc[] =>
  view
    .all('folder')
    .filter(folder => folder.system !== 'archive')
    .flatMap(folder => view.children('document', folder.id));

/** Those due soonest first, and those with no date last. */
const byUrgency = (documents: Doc[]) =>
  documents
    .map(document => ({
      document,
      rank: (document.dueAt ?? 'never') + document.receivedAt,
    }))
    .sort((a, b) => (a.rank < b.rank ? -1 : 1))
    .map(({ document }) => document);

/** All that a document needs to open offline. */
export const wantsOf = ({ view }: SyncParts, document: Doc): Want[] => [
  fileOf(document),
  ...(['annotation', 'resolutionDraft', 'resolution'] as const)
    .flatMap(entity => view.children<typeof entity>(entity, document.id))
    .flatMap(mediaKeysOf)
    .map(hash => ({ hash })),
];

/** What to download ahead of need, most urgent first. */
export function allWants(parts: SyncParts): Want[] {
  const { view, server } = parts;
  const isShown = shownTo(view, view.me());
  const documents = byUrgency(waitingDocuments(parts));
  const hot = server.hotRows();
  const ofTasks = hot
    .filter(row => isUnfinished(view, row))
    .flatMap(({ record }) => mediaKeysOf(record))
    .map(hash => ({ hash }));
  const ofRecent = hot
    .flatMap(({ entity, record }) => (entity === 'resolution' ? record : []))
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
    .slice(0, RECENT_RESOLUTIONS)
    .flatMap(mediaKeysOf)
    .map(hash => ({ hash }));
  return [
    ...documents.filter(isShown).flatMap(shown => wantsOf(parts, shown)),
    ...ofTasks,
    ...documents
      .filter(document => !isShown(document))
      .flatMap(hidden => wantsOf(parts, hidden)),
    ...ofRecent,
  ];
}

/** Files that unsent work needs: its media, and the documents that Undo would bring back. */
export function isHeld({ queue, files, view }: SyncParts) {
  const held = new Set(
    queue.entries.flatMap(({ payload, closes }) => [
      ...mediaKeysOf(payload),
      closes && view.get('document', closes)?.sha256,
    ]),
  );
  return (hash: string) => held.has(hash) || files.isUnsent(hash);
}

/** Removes the files that only records about to be deleted name. */
export async function removeFilesOf(
  { server, files, queue }: SyncParts,
  changes: readonly Change[],
) {
  const leaving = changes.flatMap(({ entity, id, record }) => {
    const old = record ? undefined : server.table.get(entity, id);
    return old ? rowOf(entity, old) : [];
  });
  const hashes = new Set(
    leaving
      .flatMap(({ record }) => hashesOf(record))
      .filter(hash => files.find(hash) && !files.isUnsent(hash)),
  );
  if (hashes.size === 0) {
    return;
  }
  const gone = new Set(leaving.map(keyOf));
  const staying = [...server.table.rows(), ...changes.filter(isRow)];
  [
    ...staying.flatMap(row =>
      gone.has(keyOf(row)) ? [] : hashesOf(row.record),
    ),
    ...queue.entries.flatMap(({ payload }) => mediaKeysOf(payload)),
  ].forEach(hash => hashes.delete(hash));
  for (const hash of hashes) {
    await files.remove(hash);
  }
}
