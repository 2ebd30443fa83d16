import { Failure } from '../../server/failure';
import type { Caller, Service } from '../../server/testing';
import {
  HttpError,
  UnreachableError,
  type SyncApi,
  type TokenKeeper,
} from '../../src/api/SyncApi';
import { withTokens } from '../../src/api/withTokens';
import type { SentItem } from '../../src/domain/outboxItem';
import { Refusal } from '../../src/domain/refusal';
import { syncPageSchema, type Tokens } from '../../src/domain/wire';
import type { Clock } from '../../src/services/ports';

const TIMEOUT_MS = 30_000;

/** A request or a reply on its way. */
interface Packet {
  device: string;
  sentAt: number;
  deliver(): Promise<unknown> | void;
  lose(): void;
}

/** The wire between devices and the real service. Nothing crosses it until the simulation says so. */
export class Network {
  readonly packets: Packet[] = [];
  /** Devices that have a network but cannot reach the server. */
  readonly partitioned = new Set<string>();
  /** Each push that has arrived, ready to arrive again. */
  readonly echoes: (() => Promise<unknown>)[] = [];
  readonly arrived = new Set<string>();
  readonly accepted = new Set<string>();
  readonly watchers = new Set<() => void>();
  refreshes = 0;

  constructor(
    private readonly service: Service,
    private readonly clock: Clock,
    private readonly afterPush: () => Promise<unknown>,
  ) {}

  async move(index: number, lost: boolean) {
    const [packet] = this.packets.splice(index, 1);
    if (packet) {
      const late = this.clock.now() - packet.sentAt > TIMEOUT_MS;
      const cut = lost || late || this.partitioned.has(packet.device);
      await (cut ? packet.lose() : packet.deliver());
    }
  }

  connect(device: string, signedIn: Tokens): SyncApi {
    const { service } = this;
    let tokens = signedIn;
    const keeper: TokenKeeper = {
      read: () => tokens,
      write: async fresh => {
        tokens = fresh;
      },
    };
    const authorised = withTokens(keeper, ({ refreshToken }) => {
      this.refreshes += 1;
      return this.send(device, () => service.refresh(refreshToken));
    });
    const call = <T>(work: (caller: Caller) => Promise<T>) =>
      authorised(token =>
        this.send(device, async () => work(await service.authenticate(token))),
      );
    const read = (kind: 'file' | 'media', key: string) =>
      call(async caller => {
        await service.findBlob(caller, kind, key);
        const chunks: Uint8Array[] = [];
        for await (const chunk of await service.readBlob(key)) {
          chunks.push(chunk);
        }
        return Buffer.concat(chunks);
      });
    const unused = () => Promise.reject(new Error('Not part of syncing'));

    return {
      login: unused,
      logout: unused,
      isRevoked: unused,
      me: () => call(async ({ user }) => user),
      fileTexts: unused,
      sync: since =>
        call(async caller =>
          syncPageSchema.parse(
            JSON.parse(await service.pull(caller, since, 'open')),
          ),
        ),
      push: ({ id, entity, op, payload }) =>
        call(caller => {
          const arrive = () => this.push(caller, { id, entity, op, payload });
          this.echoes.push(arrive);
          return arrive();
        }),
      uploadMedia: (bytes, type) =>
        call(caller => service.addMedia(caller, type, [bytes])),
      downloadMedia: async key => ({
        bytes: await read('media', key),
        type: 'audio/aac',
      }),
      async download(key, { start, end }) {
        const file = await read('file', key);
        return { bytes: file.subarray(start, end), size: file.length };
      },
      watch: onChange => {
        this.watchers.add(onChange);
        return () => this.watchers.delete(onChange);
      },
    };
  }

  private async push(caller: Caller, item: SentItem) {
    this.arrived.add(item.id);
    const reply = await this.service.push(caller, item);
    this.accepted.add(item.id);
    await this.afterPush();
    return JSON.parse(reply);
  }

  private send<T>(device: string, serve: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const sentAt = this.clock.now();
      const lose = () => reject(new UnreachableError());
      const post = (deliver: Packet['deliver']) =>
        this.packets.push({ device, sentAt, deliver, lose });
      post(() =>
        serve().then(
          value => post(() => resolve(value)),
          error => {
            if (!(error instanceof Refusal || error instanceof Failure)) {
              throw error;
            }
            post(() => reject(new HttpError(error.status, error.toJSON())));
          },
        ),
      );
    });
  }
}
