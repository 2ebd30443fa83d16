import { changesIn } from '../api/syncPage';
import { deskOf } from '../domain/desk';
import type { Change } from '../domain/entities';
import type { SyncPage } from '../domain/wire';
import { documentIdOf } from '../repositories/change';
import type { Entry } from '../repositories/outboxFile';
import { correctClock } from './correctClock';
import { isRefused, referencesOf } from './entries';
import { removeFilesOf } from './fileUse';
import { recover } from './recover';
import type { SyncParts } from './SyncParts';
import { RETRY_MS } from './timing';

async function fetchPage(parts: SyncParts, since: string | null) {
  const asked = parts.ports.clock.now();
  const page = await parts.api.sync(since);
  await correctClock(parts, page.serverTime, asked);
  return page;
}

/** Files go first: after a kill the same deletes come again, but the records naming the files would be gone. */
async function store(parts: SyncParts, changes: readonly Change[]) {
  await parts.server.prepareFor(changes);
  await removeFilesOf(parts, changes);
  await parts.server.commit(changes);
}

/** The old cursor stays until the end, so a kill on the way starts the recovery again. */
async function startOver(parts: SyncParts, first: SyncPage) {
  let page = first;
  let changes = changesIn(page);
  while (page.hasMore) {
    page = await fetchPage(parts, page.lastSyncAt);
    changes = (page.restored ? [] : changes).concat(changesIn(page));
  }
  const { differences, strays } = await recover(parts, changes);
  await store(parts, differences);
  await parts.bookmark.move({ cursor: page.lastSyncAt, loaded: true, strays });
}

/** A refused item gets another chance when a record that it needs arrives. */
function reviveWhatWaited({ queue, server }: SyncParts, changes: Change[]) {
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

async function dropStrays(parts: SyncParts) {
  const { bookmark, queue, server } = parts;
  const { strays } = bookmark.place;
  const needed = new Set(
    strays.length ? queue.entries.flatMap(referencesOf) : [],
  );
  const gone = new Set<string | undefined>(
    strays.filter(id => !needed.has(id)),
  );
  if (gone.size > 0) {
    await server.openArchive();
    const rows = server.table.rows().filter(row => gone.has(documentIdOf(row)));
    await store(
      parts,
      rows.map(row => ({ ...row, record: null })),
    );
    await bookmark.move({ strays: strays.filter(id => needed.has(id)) });
  }
}

/** Brings the device's copy up to date, a page at a time. The cursor is saved after its records. */
export async function pull(parts: SyncParts, onPage: () => void) {
  const { bookmark, queue } = parts;
  let page: SyncPage;
  do {
    page = await fetchPage(parts, bookmark.place.cursor);
    if (page.restored) {
      await startOver(parts, page);
      break;
    }
    const changes = changesIn(page);
    reviveWhatWaited(parts, changes);
    await store(parts, changes);
    await bookmark.move({
      cursor: page.lastSyncAt,
      loaded: bookmark.place.loaded || !page.hasMore,
      strays: bookmark.place.strays.filter(
        id => !changes.some(change => change.id === id),
      ),
    });
    onPage();
  } while (page.hasMore);

  // Nothing is pushed during a pull, so it has brought the result of every accepted item.
  const isAccepted = (entry: Entry) => entry.stage === 'accepted';
  if (queue.entries.some(isAccepted)) {
    queue.remove(isAccepted);
    await queue.saveIfPossible();
  }
  await parkOtherDesks(parts);
  await dropStrays(parts);
}
