import type { Change, Entity, RecordReader } from '../domain/entities';
import { keyOf } from './change';
import { RecordTable } from './RecordTable';

/** Changes laid over other records, which stay as they are. */
export class Overlay implements RecordReader {
  readonly changes = new Map<string, Change>();
  private readonly own = new RecordTable();

  constructor(private readonly beneath: RecordReader) {}

  get<E extends Entity>(entity: E, id: string) {
    return (this.covers(entity, id) ? this.own : this.beneath).get(entity, id);
  }

  children<E extends Entity>(entity: E, parentId: string) {
    return this.beneath
      .children(entity, parentId)
      .filter(({ id }) => !this.covers(entity, id))
      .concat(this.own.children(entity, parentId));
  }

  everExisted(entity: Entity, id: string) {
    return this.beneath.everExisted(entity, id);
  }

  apply(changes: Iterable<Change>) {
    for (const change of changes) {
      this.changes.set(keyOf(change), change);
      this.own.apply(change);
    }
  }

  private covers(entity: Entity, id: string) {
    return this.changes.has(keyOf({ entity, id }));
  }
}
