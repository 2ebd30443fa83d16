import { changesIn } from '../api/syncPage';
import { deskOf } from '../domain/desk';
import type { Change } from '../domain/entities';
import type { SyncPage } from '../domain/wire';
import { documentIdOf, isRow } from '../repositories/change';
import type { Entry } from '../repositories/outboxFile';
import { correctClock } from './correctClock';
import { isRefused, referencesOf } from './entries';
import { removeFilesOf } from './fileUse';
import { recover } from './recover';
import type { SyncParts } from './SyncParts';
import { RETRY_MS } from './timing';

/** A long pull saves this seldom: each save rewrites the whole of the small store. */
const PAGES_PER_SAVE = 8;

interface PullHooks {
  /** After each page but the last. */
  onPage(): void;
  /** Asked between pages. */
  shouldPause(): Promise<boolean>;
}

/** Asks at once, and gives the page when it is awaited. */
function askFor(parts: SyncParts, since: string | null) {
  const asked = parts.ports.clock.now();
  const reply = parts.api.sync(since);
  // The pull may fail for another reason before it gets to this page.
  reply.catch(() => {});
  return async () => {
    const page = await reply;
    await correctClock(parts, page.serverTime, asked);
    return page;
  };
}

/** Files go first: after a kill the same deletes come again, but the records naming the files would be gone. */
async function apply(parts: SyncParts, changes: readonly Change[]) {
  await parts.server.prepareFor(changes);
  reviveWhatWaited(parts, changes);
  await removeFilesOf(parts, changes);
  await parts.server.apply(changes);
}

/** The old cursor stays until the end, so a kill on the way starts the recovery again. */
async function startOver(parts: SyncParts, first: SyncPage) {
  let page = first;
  let changes = changesIn(page);
  while (page.hasMore) {
    page = await askFor(parts, page.lastSyncAt)();
    changes = (page.restored ? [] : changes).concat(changesIn(page));
  }
  const { differences, strays } = await recover(parts, changes);
  await apply(parts, differences);
  await parts.server.save();
  await parts.bookmark.move({ cursor: page.lastSyncAt, loaded: true, strays });
}

/** A refused item gets another chance when a record that it needs arrives. */
function reviveWhatWaited(
  { queue, server }: SyncParts,
  changes: readonly Change[],
) {
  if (queue.entries.some(isRefused)) {
    const arriving = new Set(
      changes
        .filter(
          ({ entity, id, record }) => record && !server.table.get(entity, id),
        )
        .map(({ id }) => id),
    );
    queue.revive(
      entry =>
        isRefused(entry) && referencesOf(entry).some(id => arriving.has(id)),
    );
  }
}

/** What was made for one manager must not land on another's desk unasked. */
async function parkOtherDesks({ queue, view }: SyncParts) {
  const desk = deskOf(view.me());
  const isForeign = (entry: Entry) =>
    entry.desk !== desk &&
    entry.op === 'create' &&
    entry.stage !== 'accepted' &&
    entry.problem?.kind !== 'refused';
  if (queue.entries.some(isForeign)) {
    queue.note(isForeign, {
      attempts: RETRY_MS.length + 1,
      problem: { kind: 'refused', code: 'other_desk', message: '' },
    });
    await queue.saveIfPossible();
  }
}

/** Removes documents, with all that hangs from them. */
async function forget(parts: SyncParts, ids: readonly string[]) {
  const { server } = parts;
  await server.load(ids);
  const rows = server.table
    .rows()
    .filter(row => ids.includes(documentIdOf(row) ?? ''));
  await apply(
    parts,
    rows.map(row => ({ ...row, record: null })),
  );
}

async function dropStrays(parts: SyncParts) {
  const { bookmark, queue, server } = parts;
  const { strays } = bookmark.place;
  const needed = new Set(
    strays.length ? queue.entries.flatMap(referencesOf) : [],
  );
  const gone = strays.filter(id => !needed.has(id));
  if (gone.length > 0) {
    await forget(parts, gone);
    await server.save();
    await bookmark.move({ strays: strays.filter(id => needed.has(id)) });
  }
}

const concerns = (change: Change, documentId: string) =>
  (isRow(change) ? documentIdOf(change) : change.id) === documentId;

/** Takes in pages until the last, a pause or a restore. The cursor is saved after its records. */
async function followPages(parts: SyncParts, hooks: PullHooks) {
  const { bookmark, server } = parts;
  let { cursor, loaded, strays } = bookmark.place;
  const save = async () => {
    await server.save();
    await bookmark.move({ cursor, loaded, strays });
  };
  let next: ReturnType<typeof askFor> | undefined = askFor(parts, cursor);
  try {
    for (let count = 0; ; count += 1) {
      const page: SyncPage = await next();
      if (page.restored) {
        return page;
      }
      // The next page travels while this one is taken in.
      next =
        page.hasMore && !(await hooks.shouldPause())
          ? askFor(parts, page.lastSyncAt)
          : undefined;
      const changes = changesIn(page);
      // The server knows these strays after all, as after a relink, and its word replaces the copy.
      const found = strays.filter(id =>
        changes.some(each => concerns(each, id)),
      );
      if (found.length > 0) {
        await forget(parts, found);
      }
      await apply(parts, changes);
      cursor = page.lastSyncAt;
      loaded ||= !page.hasMore;
      strays = strays.filter(id => !found.includes(id));
      if (!next) {
        return page;
      }
      hooks.onPage();
      if (count % PAGES_PER_SAVE === 0) {
        await save();
      }
    }
  } finally {
    await save();
  }
}

/** Brings the device's copy up to date. Resolves to false if it paused on the way. */
export async function pull(parts: SyncParts, hooks: PullHooks) {
  const { queue } = parts;
  try {
    const page = await followPages(parts, hooks);
    if (page.restored) {
      await startOver(parts, page);
    } else if (page.hasMore) {
      return false;
    }
  } finally {
    // Sending follows a pull that paused or failed, too.
    await parkOtherDesks(parts);
  }

  // Nothing is pushed during a pull, so it has brought the result of every accepted item.
  const isAccepted = (entry: Entry) => entry.stage === 'accepted';
  if (queue.entries.some(isAccepted)) {
    queue.remove(isAccepted);
    await queue.saveIfPossible();
  }
  await dropStrays(parts);
  return true;
}
