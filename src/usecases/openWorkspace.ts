import type { SignedOutError, SyncApi } from '../api/SyncApi';
import type { User } from '../domain/records/people';
import { Bookmark } from '../repositories/Bookmark';
import { Erasures } from '../repositories/Erasures';
import { FileStore } from '../repositories/FileStore';
import { PendingView } from '../repositories/PendingView';
import { ServerRecords } from '../repositories/ServerRecords';
import type { DevicePorts } from '../services/ports';
import { closable } from '../services/storage/closable';
import { createFileShelf } from '../sync/createFileShelf';
import { createOutbox } from '../sync/createOutbox';
import { Queue } from '../sync/Queue';
import { SyncLoop } from '../sync/SyncLoop';
import type { SyncParts } from '../sync/SyncParts';
import type { Workspace } from './Workspace';

export interface WorkspaceOptions {
  /** The user as of sign-in, until their record has been pulled. */
  user: User;
  api: SyncApi;
  ports: DevicePorts;
  /** Called once, when syncing has stopped because a refresh was refused. */
  onSignedOut(error: SignedOutError): void;
}

/** Puts a workspace together from what is on the device, and starts it syncing. */
export async function openWorkspace(
  options: WorkspaceOptions,
): Promise<Workspace> {
  const { user, api, onSignedOut } = options;
  const storage = closable(options.ports.storage);
  const ports = { ...options.ports, storage };
  const [recordStore, outboxStore, local] = await Promise.all([
    storage.openStore('records'),
    storage.openStore('outbox'),
    storage.openStore('local'),
  ]);
  const files = await FileStore.open(ports, outboxStore);
  const server = await ServerRecords.open(recordStore, ports);
  const view = new PendingView(server, user);
  const bookmark = new Bookmark(recordStore, ports.clock);
  const queue = new Queue(outboxStore, view);
  const parts: SyncParts = {
    api,
    ports,
    server,
    view,
    queue,
    bookmark,
    files,
    erasures: new Erasures(outboxStore),
  };
  const loop = new SyncLoop(parts, onSignedOut);
  const outbox = createOutbox(parts, loop.wake);
  loop.start();

  const stops: (() => unknown)[] = [];
  let closing: Promise<void> | undefined;
  async function close() {
    loop.stop();
    await Promise.allSettled(stops.map(async stop => stop()));
    await queue.saved();
    await storage.close();
  }

  return {
    me: view.me,
    now: () => new Date(bookmark.now()),
    records: view,
    outbox: {
      ...outbox,
      submit: (...given) => loop.downloads.save(() => outbox.submit(...given)),
    },
    sync: { summary: loop.summary, run: loop.run, flush: loop.flush },
    files: createFileShelf(parts, loop.downloads),
    local,
    api,
    ports,
    onClose: stop => stops.push(stop),
    close: () => (closing ??= close()),
  };
}
