import { sql } from 'kysely';
import {
  parentOf,
  type AnyRecord,
  type Change,
  type Ref,
} from '../../src/domain/entities';
import { mediaKeysOf } from '../../src/domain/media';
import { slices } from '../database/slices';
import type { Db, Tables } from '../database/tables';
import { audiencesOf } from './audiences';
import { keyOf, RecordCache } from './RecordCache';

export const blobKeysOf = (record: AnyRecord | null | undefined): string[] =>
  !record ? [] : 'fileKey' in record ? [record.fileKey] : mediaKeysOf(record);

/** One writing transaction. Changes show to its own reads at once, and are stored together at the end. */
export class Writing extends RecordCache {
  private readonly changed = new Map<
    string,
    { change: Change; blobsBefore: string[] }
  >();
  private readonly news = new Map<string, Ref & { audiences: Set<string> }>();
  private readonly retold: { from: readonly string[]; to: string }[] = [];

  constructor(
    db: Db,
    readonly now: string,
  ) {
    super(db);
  }

  async apply(changes: readonly Change[]): Promise<void> {
    await this.read(records =>
      changes.forEach(({ entity, id }) => records.get(entity, id)),
    );
    for (const change of changes) {
      const { entity, id, record } = change;
      const key = keyOf(entity, id);
      const before = this.get(entity, id);
      const blobsBefore =
        this.changed.get(key)?.blobsBefore ?? blobKeysOf(before);
      this.changed.set(key, { change, blobsBefore });
      // Those who could see it before must hear too, since they may have lost it.
      this.tell(
        [before, record].flatMap(state =>
          state ? audiencesOf(entity, state) : [],
        ),
        change,
      );
      this.remember(change);
    }
  }

  /** Puts a record in these audiences' next pull: as it is, or as deleted if they may not see it. */
  tell(audiences: readonly string[], { entity, id }: Ref): void {
    const key = keyOf(entity, id);
    const entry = this.news.get(key) ?? { entity, id, audiences: new Set() };
    this.news.set(key, entry);
    audiences.forEach(audience => entry.audiences.add(audience));
  }

  /** Tells `to` of every record that these audiences were ever told of, in the same order. */
  retell(from: readonly string[], to: string): void {
    this.retold.push({ from, to });
  }

  /** Numbers the news from `seq + 1` on, and resolves to the last number used. */
  async store(seq: number): Promise<number> {
    await this.storeRecords();
    await this.storeMentions();
    const feed = [...this.news.values()].flatMap(
      ({ entity, id, audiences }, index) =>
        [...audiences].map(audience => ({
          audience,
          entity,
          id,
          seq: seq + 1 + index,
        })),
    );
    for (const rows of slices(feed)) {
      await this.intoFeed().values(rows).execute();
    }
    let last = seq + this.news.size;
    for (const { from, to } of this.retold) {
      last += await this.storeRetold(from, to, last);
    }
    return last;
  }

  private intoFeed() {
    return this.db
      .insertInto('feed')
      .onConflict(conflict =>
        conflict
          .columns(['audience', 'entity', 'id'])
          .doUpdateSet(({ ref }) => ({ seq: ref('excluded.seq') })),
      );
  }

  /** One statement, since a desk may have a hundred thousand records and other writers wait. */
  private async storeRetold(from: readonly string[], to: string, seq: number) {
    const { numInsertedOrUpdatedRows } = await this.intoFeed()
      .columns(['audience', 'entity', 'id', 'seq'])
      .expression(
        this.db
          .selectFrom('feed')
          .select([
            sql<string>`${to}`.as('audience'),
            'entity',
            'id',
            sql<number>`${seq} + row_number() over (order by max(seq))`.as(
              'seq',
            ),
          ])
          .where('audience', 'in', from)
          .groupBy(['entity', 'id']),
      )
      .executeTakeFirstOrThrow();
    return Number(numInsertedOrUpdatedRows);
  }

  private async storeRecords() {
    for (const slice of slices([...this.changed.values()])) {
      await this.db
        .insertInto('records')
        .values(
          slice.map(({ change: { entity, id, record } }) => ({
            entity,
            id,
            parent: record && parentOf(entity, record),
            audience: record ? audiencesOf(entity, record).join(' ') : '',
            body: record && JSON.stringify(record),
          })),
        )
        .onConflict(conflict =>
          conflict.columns(['entity', 'id']).doUpdateSet(({ ref }) => ({
            parent: ref('excluded.parent'),
            audience: ref('excluded.audience'),
            body: ref('excluded.body'),
          })),
        )
        .execute();
    }
  }

  private async storeMentions() {
    const added: Tables['mentions'][] = [];
    for (const { change, blobsBefore } of this.changed.values()) {
      const { entity, id, record } = change;
      const keys = blobKeysOf(record);
      const dropped = blobsBefore.filter(key => !keys.includes(key));
      if (dropped.length > 0) {
        await this.db
          .deleteFrom('mentions')
          .where(where => where.and({ entity, id }))
          .where('key', 'in', dropped)
          .execute();
      }
      added.push(
        ...keys
          .filter(key => !blobsBefore.includes(key))
          .map(key => ({ entity, id, key })),
      );
    }
    for (const rows of slices(added)) {
      await this.db.insertInto('mentions').values(rows).execute();
    }
  }
}
