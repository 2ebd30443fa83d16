import assert from 'node:assert/strict';
import { ENTITIES } from '../../src/domain/entities';
import { mediaKeysOf } from '../../src/domain/media';
import type { RecordTable } from '../../src/repositories/RecordTable';
import { isQuiet } from '../../src/sync/entries';
import type { Intent } from '../../src/usecases/Workspace';
import type { TestDevice } from '../support/TestDevice';
import type { Network } from './Network';

/** A device learns the server's time to within half a round trip, and a trip may take 30 s. */
const CLOCK_ERROR_MS = 35_000;

/** The fields that users set to a value of their own. */
const MARKED = ['name', 'icon', 'text', 'comment', 'note'];

/** An action that the app told its user was saved. */
export interface Deed extends Intent {
  itemId: string;
  device: TestDevice;
  /** By the true clock. */
  time: number;
  /** `maybe`: the app was killed before Undo returned. `discarded`: it was shown under Sync failed. */
  undone?: 'yes' | 'maybe' | 'discarded';
}

export interface History {
  deeds: Deed[];
  network: Network;
  withdrawn: Set<unknown>;
}

function cameSecond({ device, entity, payload }: Deed) {
  const { overtaken } = device.workspace.outbox;
  return (
    entity === 'decision' &&
    overtaken
      .current()
      .some(
        ({ documentId, comment }) =>
          documentId === payload.documentId && comment,
      )
  );
}

function checkEffect(deed: Deed, history: History, server: RecordTable) {
  const { entity, op, payload } = deed;
  const what = `${op} of ${entity} ${payload.id}`;
  const rivals = history.deeds.filter(
    other =>
      other.entity === entity &&
      other.payload.id === payload.id &&
      history.network.accepted.has(other.itemId),
  );
  const record: Record<string, unknown> | undefined = server.get(
    entity,
    payload.id,
  );
  if (op === 'delete') {
    assert(!record, `The ${what} did not last`);
  } else if (!record) {
    assert(
      op === 'update' ||
        history.withdrawn.has(payload.documentId) ||
        rivals.some(other => other.op === 'delete'),
      `The ${what} was lost`,
    );
  } else {
    for (const field of MARKED.filter(name => name in payload)) {
      const winner = rivals.find(
        ({ payload: p }) => p[field] === record[field],
      );
      // An edit whose `submit` was cut short by a kill may have been saved, and may win.
      const unknown = !winner && /^mark-/.test(String(record[field]));
      assert(
        unknown || (winner && winner.time >= deed.time - CLOCK_ERROR_MS),
        `The ${what} lost its ${field} to an older edit`,
      );
    }
  }
}

/** Each action took effect or was reported to its user, and no document was decided twice. */
export function checkDeeds(history: History, server: RecordTable) {
  const { arrived, accepted } = history.network;
  for (const deed of history.deeds) {
    if (deed.undone === 'yes') {
      assert(!arrived.has(deed.itemId), 'The server heard of an undone action');
    } else if (accepted.has(deed.itemId)) {
      checkEffect(deed, history, server);
    } else {
      assert(
        deed.undone || isQuiet(deed) || cameSecond(deed),
        `The ${deed.op} of ${deed.entity} ${deed.payload.id} vanished unreported`,
      );
    }
  }
  for (const { id, status } of server.all('document')) {
    const { length } = server.children('decision', id);
    assert(length <= 1, `Document ${id} has ${length} decisions`);
    assert(length === 0 || status === 'done', `Document ${id} is not closed`);
  }
}

/** The device shows exactly the server's records, and has every file of the waiting ones. */
export async function checkConverged(
  { workspace }: TestDevice,
  server: RecordTable,
) {
  const byId = (records: readonly { id: string }[]) =>
    JSON.parse(JSON.stringify(Object.fromEntries(records.map(r => [r.id, r]))));
  for (const entity of ENTITIES) {
    assert.deepEqual(
      byId(workspace.records.all(entity)),
      byId(server.all(entity)),
      `A device differs from the server in ${entity} records`,
    );
  }
  const { ready, total } = workspace.files.readiness.current();
  assert.equal(ready, total, 'A waiting document is not ready offline');
  for (const resolution of server.all('resolution')) {
    for (const key of mediaKeysOf(resolution)) {
      const heard = await workspace.files.readMedia(key);
      assert.equal(String(Buffer.from(heard ?? [])), resolution.id);
    }
  }
}
