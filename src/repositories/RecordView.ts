import type { Change, Entity, RecordReader, Records } from '../domain/entities';
import type { Doc } from '../domain/records/document';
import type { Tally } from './tally';

/**
 * The server's records with the pending outbox items applied on top: all that screens read.
 *
 * Records and lists are immutable, and keep their identity until they change.
 *
 * Older archived documents, and what hangs from them, load only on request, each as a whole. Always
 * loaded are the most recently received, and those with an open assignment or a transcript to come.
 */
export interface RecordView extends RecordReader {
  all<E extends Entity>(entity: E): readonly Records[E][];
  /** Grows whenever a record of the entity changes. */
  revision(entity: Entity): number;
  /** The listener runs after each batch of changes, and with none once more of the archive has loaded. */
  subscribe(listener: (changes: readonly Change[]) => void): () => void;
  openArchive(): Promise<void>;
  /** Loads the documents that these records are or hang from, without the rest of the archive. */
  loadDocuments(ids: readonly string[]): Promise<void>;
  isArchiveOpen(): boolean;
  /** The archived documents that load at unlock. Archive's newest are among them. */
  recentlyArchived(): Doc[];
  /** Known without opening the archive. */
  archiveCount(): { all: number; forwarded: number; byPurpose: Tally };
  /** Survives a restart, and changes whenever the part behind `openArchive` is written. */
  archiveVersion(): number;
}
