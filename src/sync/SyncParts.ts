import type { SyncApi } from '../api/SyncApi';
import type { Bookmark } from '../repositories/Bookmark';
import type { Erasures } from '../repositories/Erasures';
import type { FileStore } from '../repositories/FileStore';
import type { PendingView } from '../repositories/PendingView';
import type { ServerRecords } from '../repositories/ServerRecords';
import type { DevicePorts } from '../services/ports';
import type { Queue } from './Queue';

/** What sending, pulling and downloading work on. */
export interface SyncParts {
  api: SyncApi;
  ports: DevicePorts;
  server: ServerRecords;
  view: PendingView;
  queue: Queue;
  bookmark: Bookmark;
  files: FileStore;
  erasures: Erasures;
}
