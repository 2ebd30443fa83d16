import type { SignedOutError, SyncApi } from '../../src/api/SyncApi';
import type { User } from '../../src/domain/records/people';
import type { Clock } from '../../src/services/ports';
import { createSignal } from '../../src/services/createSignal';
import { openWorkspace } from '../../src/usecases/openWorkspace';
import type { Workspace } from '../../src/usecases/Workspace';
import { createSha256, MemoryDisk } from './MemoryDisk';

/** The real device code on storage in memory, with switches for what happens to a phone. */
export class TestDevice<Api extends SyncApi = SyncApi> {
  readonly disk = new MemoryDisk();
  readonly connected = createSignal(true);
  readonly foreground = createSignal(true);
  /** How far the device's clock is ahead. */
  skew = 0;
  signedOut?: SignedOutError;
  /** Replaced by each start. */
  workspace!: Workspace;

  constructor(
    readonly user: User,
    readonly api: Api,
    private readonly clock: Clock,
  ) {}

  async start() {
    this.signedOut = undefined;
    this.workspace = await openWorkspace({
      user: this.user,
      api: this.api,
      ports: {
        storage: this.disk.mount(),
        clock: {
          now: () => this.clock.now() + this.skew,
          after: (ms, call) => this.clock.after(ms, call),
        },
        createSha256,
        connected: this.connected,
        foreground: this.foreground,
      },
      onSignedOut: error => {
        this.signedOut = error;
      },
    });
    return this.workspace;
  }

  /** Stops the app with no chance to write anything more. */
  kill() {
    this.disk.cutOff();
    void this.workspace.close();
  }

  restart() {
    this.kill();
    return this.start();
  }

  goOffline() {
    this.connected.set(false);
  }

  async goOnline() {
    this.connected.set(true);
    await this.workspace.sync.run();
  }
}
