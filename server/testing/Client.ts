import { generateKeyPairSync, randomUUID, sign as signWith } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { Entity } from '../../src/domain/entities';
import type { Op } from '../../src/domain/outboxItem';
import {
  SYNC_KEY,
  syncPageSchema,
  type LoginReply,
  type SyncPage,
} from '../../src/domain/wire';

export const PASSWORD = 'correct horse';

export interface Answer {
  status: number;
  body: Record<string, unknown>;
}

export async function answerOf(pending: Promise<Response>): Promise<Answer> {
  const reply = await pending;
  return { status: reply.status, body: await reply.json() };
}

export const post = (url: string, body: unknown, headers = {}) =>
  answerOf(
    fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    }),
  );

/** A bare HTTP client that keeps what it has pulled. */
export class Client {
  readonly records = new Map<string, Record<string, unknown>>();
  cursor = '';

  private constructor(
    public url: string,
    readonly deviceId: string,
    public login: LoginReply,
    readonly sign: (file: Uint8Array) => string,
  ) {}

  static async signIn(url: string, email: string, id: string = randomUUID()) {
    const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const publicKey = keys.publicKey
      .export({ format: 'der', type: 'spki' })
      .toString('base64');
    const { status, body } = await post(`${url}/auth/login`, {
      email,
      password: PASSWORD,
      device: { id, name: 'Test phone', publicKey },
    });
    if (status !== 200) {
      throw new Error(`Sign-in answered ${status}`);
    }
    return new Client(url, id, body as LoginReply, file =>
      signWith('sha256', file, keys.privateKey).toString('base64'),
    );
  }

  get headers() {
    return { authorization: `Bearer ${this.login.accessToken}` };
  }

  get(path: string, headers = {}) {
    return fetch(this.url + path, { headers: { ...this.headers, ...headers } });
  }

  async statusOf(path: string) {
    const reply = await this.get(path);
    await reply.arrayBuffer();
    return reply.status;
  }

  refresh() {
    const { refreshToken } = this.login;
    return post(`${this.url}/auth/refresh`, { refreshToken });
  }

  push(entity: Entity, op: Op, fields: object, id: string = randomUUID()) {
    const payload = { id: `record-${id}`, ...fields };
    return post(
      `${this.url}/outbox`,
      { id, entity, op, payload },
      this.headers,
    );
  }

  upload(bytes: Uint8Array | string, type = 'audio/aac') {
    return answerOf(
      fetch(`${this.url}/media`, {
        method: 'POST',
        headers: { ...this.headers, 'content-type': type },
        body: Buffer.from(bytes),
      }),
    );
  }

  texts(fileKeys: string[]) {
    return post(`${this.url}/files/text`, { fileKeys }, this.headers);
  }

  /** Pulls until there is no more, and resolves to the pages. */
  async pull(query = ''): Promise<SyncPage[]> {
    const reply = await this.get(`/sync?since=${this.cursor}${query}`);
    const page = syncPageSchema.parse(await reply.json());
    if (page.restored) {
      this.records.clear();
    }
    for (const [entity, key] of Object.entries(SYNC_KEY)) {
      page[key].forEach(one => this.records.set(`${entity}/${one.id}`, one));
    }
    page.deleted.forEach(one => this.records.delete(`${one.entity}/${one.id}`));
    this.cursor = page.lastSyncAt;
    return page.hasMore ? [page, ...(await this.pull(query))] : [page];
  }

  /** The ids of an entity's records, after a pull. */
  async ids(entity: Entity): Promise<string[]> {
    await this.pull();
    return [...this.records.keys()]
      .filter(key => key.startsWith(`${entity}/`))
      .map(key => key.slice(entity.length + 1))
      .sort();
  }

  /** Opens the socket as a browser does, and waits for its first "pull now". */
  async watch(): Promise<WebSocket> {
    const socket = new WebSocket(`${this.url.replace('http', 'ws')}/changes`, [
      'bearer',
      this.login.accessToken,
    ]);
    await once(socket, 'message');
    return socket;
  }
}
