import { applyItem, type Applied } from '../../src/domain/applyItem';
import type { RecordReader } from '../../src/domain/entities';
import type { SentItem } from '../../src/domain/outboxItem';
import type { User } from '../../src/domain/records/people';
import { Refusal } from '../../src/domain/refusal';
import type { Tables } from '../database/tables';
import { blobKeysOf, type Writing } from '../ledger/Writing';
import { mayReadMedia } from '../media/access';
import type { Organisation } from '../organisation';
import { verifySignature } from '../signing/verifySignature';

export interface Push {
  user: User;
  item: SentItem;
}

/** The reply's JSON, or why the item was not applied. */
export type Outcome = string | Refusal;

/** An assistant may have been linked to another manager since their token was checked. */
const actorOf = (records: RecordReader, { user }: Push) =>
  user.role === 'assistant' ? (records.get('user', user.id) ?? user) : user;

const MAX_DEPTH = 32;

/** Free-form fields could otherwise be nested until they overflow a stack, here or on a device. */
const nestsDeeper = (value: unknown, levels: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    Object.values(value).some(inner => nestsDeeper(inner, levels - 1)));

/** The checks that the pure rules cannot make: media and signatures. */
async function vet(writing: Writing, actor: User, { changes }: Applied) {
  const named = await writing.read(records =>
    changes.flatMap(({ entity, id, record }) => {
      const before = blobKeysOf(records.get(entity, id));
      return blobKeysOf(record).filter(key => !before.includes(key));
    }),
  );
  for (const key of new Set(named)) {
    if (!(await mayReadMedia(writing.db, actor, key))) {
      throw new Refusal('invalid', `The media ${key} has not been uploaded`);
    }
  }
  for (const { entity, record } of changes) {
    if (entity === 'decision' && record?.kind === 'signed') {
      await verifySignature(writing, record);
    }
  }
}

async function applyOne(writing: Writing, push: Push): Promise<Outcome> {
  try {
    if (nestsDeeper(push.item.payload, MAX_DEPTH)) {
      throw new Refusal(
        'invalid',
        `The payload is nested more than ${MAX_DEPTH} deep`,
      );
    }
    const actor = await writing.read(records => actorOf(records, push));
    const applied = await writing.read(records =>
      applyItem(records, actor, push.item, writing.now),
    );
    await vet(writing, actor, applied);
    await writing.apply(applied.changes);
    return JSON.stringify(applied.record);
  } catch (error) {
    if (error instanceof Refusal) {
      return error;
    }
    throw error;
  }
}

/** A dry run of every item, so that the whole batch costs a few queries and not a few each. */
const preload = (writing: Writing, pushes: readonly Push[]) =>
  writing.read(records => {
    for (const push of pushes) {
      try {
        applyItem(records, actorOf(records, push), push.item, writing.now);
      } catch {
        // The real run meets the same error and reports it.
      }
    }
  });

/** Applies items in order within one transaction. One that was applied before gets the same reply. */
export async function applyPushes(
  writing: Writing,
  pushes: readonly Push[],
): Promise<Outcome[]> {
  const earlier = await writing.db
    .selectFrom('receipts')
    .selectAll()
    .where(
      'itemId',
      'in',
      pushes.map(({ item }) => item.id),
    )
    .execute();
  const replies = new Map(
    earlier.map(({ userId, itemId, reply }) => [`${userId}/${itemId}`, reply]),
  );
  await preload(writing, pushes);

  const receipts: Tables['receipts'][] = [];
  const outcomes: Outcome[] = [];
  for (const push of pushes) {
    const key = `${push.user.id}/${push.item.id}`;
    const outcome = replies.get(key) ?? (await applyOne(writing, push));
    // A refusal is not remembered, since Retry sends the same item again.
    if (typeof outcome === 'string' && !replies.has(key)) {
      replies.set(key, outcome);
      receipts.push({
        userId: push.user.id,
        itemId: push.item.id,
        reply: outcome,
        at: Date.parse(writing.now),
      });
    }
    outcomes.push(outcome);
  }
  if (receipts.length > 0) {
    await writing.db.insertInto('receipts').values(receipts).execute();
  }
  return outcomes;
}

/** Applies one item as a user would, without a device. */
export async function applyAs(
  org: Organisation,
  user: User,
  item: SentItem,
): Promise<Applied['record']> {
  const [outcome] = await org.ledger.write(writing =>
    applyPushes(writing, [{ user, item }]),
  );
  if (typeof outcome !== 'string') {
    throw outcome;
  }
  return JSON.parse(outcome) as Applied['record'];
}
