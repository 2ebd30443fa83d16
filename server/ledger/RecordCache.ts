import {
  parentOf,
  type AnyRecord,
  type Change,
  type Entity,
  type RecordReader,
  type Records,
} from '../../src/domain/entities';
import { slices } from '../database/slices';
import type { Db } from '../database/tables';

interface Miss {
  entity: Entity;
  column: 'id' | 'parent';
  values: Set<string>;
}

export const keyOf = (entity: Entity, id: string) => `${entity}/${id}`;

/**
 * The rules read synchronously and the database does not. So they run over this cache, which
 * notes what it lacked; that is loaded in bulk, and they run again until nothing was missing.
 */
export class RecordCache implements RecordReader {
  /** `null` is a deleted record, and `undefined` one that never existed. */
  private readonly known = new Map<string, AnyRecord | null | undefined>();
  private readonly families = new Map<string, Set<string>>();
  private readonly loadedFamilies = new Set<string>();
  private misses = new Map<string, Miss>();

  constructor(readonly db: Db) {}

  get<E extends Entity>(entity: E, id: string): Records[E] | undefined {
    return (this.lookUp(entity, id) ?? undefined) as Records[E] | undefined;
  }

  everExisted(entity: Entity, id: string): boolean {
    return this.lookUp(entity, id) !== undefined;
  }

  children<E extends Entity>(entity: E, parentId: string): Records[E][] {
    const key = keyOf(entity, parentId);
    if (!this.loadedFamilies.has(key)) {
      this.miss(entity, 'parent', parentId);
      return [];
    }
    return [...(this.families.get(key) ?? [])].flatMap(id => {
      const record = this.get(entity, id);
      return record && parentOf(entity, record) === parentId ? [record] : [];
    });
  }

  /** `read` must be pure. What it returns or throws counts only once it has missed nothing. */
  async read<T>(read: (records: RecordReader) => T): Promise<T> {
    for (;;) {
      try {
        const result = read(this);
        if (this.misses.size === 0) {
          return result;
        }
      } catch (error) {
        if (this.misses.size === 0) {
          throw error;
        }
      }
      await this.loadMisses();
    }
  }

  protected remember({ entity, id, record }: Change): void {
    this.known.set(keyOf(entity, id), record);
    const parent = record && parentOf(entity, record);
    if (parent) {
      const key = keyOf(entity, parent);
      this.families.set(key, (this.families.get(key) ?? new Set()).add(id));
    }
  }

  private lookUp(entity: Entity, id: string) {
    const key = keyOf(entity, id);
    if (!this.known.has(key)) {
      this.miss(entity, 'id', id);
    }
    return this.known.get(key);
  }

  private miss(entity: Entity, column: Miss['column'], value: string) {
    const key = keyOf(entity, column);
    const miss = this.misses.get(key) ?? { entity, column, values: new Set() };
    this.misses.set(key, miss);
    miss.values.add(value);
  }

  private async loadMisses() {
    const misses = [...this.misses.values()];
    this.misses = new Map();
    for (const { entity, column, values } of misses) {
      for (const slice of slices([...values])) {
        const rows = await this.db
          .selectFrom('records')
          .select(['id', 'body'])
          .where('entity', '=', entity)
          .where(column, 'in', slice)
          .execute();
        for (const { id, body } of rows) {
          if (!this.known.has(keyOf(entity, id))) {
            this.remember({ entity, id, record: body && JSON.parse(body) });
          }
        }
      }
      for (const value of values) {
        const key = keyOf(entity, value);
        if (column === 'parent') {
          this.loadedFamilies.add(key);
        } else if (!this.known.has(key)) {
          this.known.set(key, undefined);
        }
      }
    }
  }
}
