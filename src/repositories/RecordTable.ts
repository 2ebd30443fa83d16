import {
  ENTITIES,
  parentOf,
  type AnyRecord,
  type Change,
  type Entity,
  type RecordReader,
  type Records,
} from '../domain/entities';
import { rowOf, type Row } from './change';

const NONE: readonly never[] = [];

/** Records by id, with a list of them that keeps its identity until one changes. */
class Group {
  readonly byId = new Map<string, AnyRecord>();
  private listed?: readonly AnyRecord[];

  put(id: string, record: AnyRecord | null) {
    this.listed = undefined;
    if (record) {
      this.byId.set(id, record);
    } else {
      this.byId.delete(id);
    }
  }

  list() {
    return (this.listed ??= [...this.byId.values()]);
  }
}

const emptyIndex = () => ({
  all: new Group(),
  byParent: new Map<string, Group>(),
  revision: 0,
});

/** Records in memory, by id and by parent. */
export class RecordTable implements RecordReader {
  private readonly indexes = Object.fromEntries(
    ENTITIES.map(entity => [entity, emptyIndex()]),
  ) as Record<Entity, ReturnType<typeof emptyIndex>>;

  get<E extends Entity>(entity: E, id: string) {
    return this.indexes[entity].all.byId.get(id) as Records[E] | undefined;
  }

  all<E extends Entity>(entity: E) {
    return this.indexes[entity].all.list() as readonly Records[E][];
  }

  children<E extends Entity>(entity: E, parentId: string) {
    const group = this.indexes[entity].byParent.get(parentId);
    return (group?.list() ?? NONE) as readonly Records[E][];
  }

  everExisted() {
    return true;
  }

  revision(entity: Entity) {
    return this.indexes[entity].revision;
  }

  rows(): Row[] {
    return ENTITIES.flatMap(entity =>
      this.all(entity).map(record => rowOf(entity, record)),
    );
  }

  apply({ entity, id, record }: Change) {
    const index = this.indexes[entity];
    const old = this.get(entity, id);
    const from = old && parentOf(entity, old);
    const to = record && parentOf(entity, record);
    if (from && from !== to) {
      index.byParent.get(from)?.put(id, null);
    }
    if (to) {
      const group = index.byParent.get(to) ?? new Group();
      index.byParent.set(to, group);
      group.put(id, record);
    }
    index.all.put(id, record);
    index.revision += 1;
  }
}
