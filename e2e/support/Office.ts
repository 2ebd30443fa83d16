import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { ENTITIES, type Entity } from '../../src/domain/entities';
import type { Op } from '../../src/domain/outboxItem';
import type { Doc, Purpose } from '../../src/domain/records/document';
import { SYNC_KEY, type SyncPage } from '../../src/domain/wire';
import { samplePdf } from './samplePdf';

const COMMAND = resolve(__dirname, '../../dist/server/execdocs.mjs');

export const PASSWORD = 'correct horse battery';
export const ACCOUNTS = {
  manager: { email: 'manager@example.test', name: 'Maria Director' },
  assistant: { email: 'assistant@example.test', name: 'Alex Assistant' },
};
export type Who = keyof typeof ACCOUNTS;

export interface Paper {
  title: string;
  purpose?: Purpose;
  number?: string;
  sender?: string;
  due?: string;
  /** The text of each page; by default one page with the title. */
  pages?: string[];
  /** A PDF to load in place of a generated one. */
  file?: string;
}

/** A real server on its own data folder, with the back office's command and a view over HTTP. */
export class Office {
  url = '';
  private server?: ChildProcess;
  private loaded = 0;
  private tokens = new Map<Who, string>();

  constructor(
    readonly data: string,
    readonly scratch: string,
  ) {}

  /** Runs `execdocs` with `--json` and returns what it printed. */
  async command<T = unknown>(args: string[], input = ''): Promise<T> {
    const running = promisify(execFile)(
      'node',
      [COMMAND, ...args, '--data', this.data, '--json'],
      {
        maxBuffer: Infinity,
      },
    );
    running.child.stdin?.end(input);
    return JSON.parse((await running).stdout);
  }

  async addAccounts(): Promise<void> {
    for (const [role, { email, name }] of Object.entries(ACCOUNTS)) {
      const link =
        role === 'assistant' ? ['--manager', ACCOUNTS.manager.email] : [];
      await this.command(
        [
          'user',
          'add',
          '--email',
          email,
          '--name',
          name,
          '--role',
          role,
          ...link,
          '--password-stdin',
        ],
        PASSWORD,
      );
    }
  }

  /** Starts the server; after `stop`, on the same port. */
  async start(): Promise<void> {
    const port = this.url ? new URL(this.url).port : '0';
    const server = spawn('node', [
      COMMAND,
      'serve',
      '--port',
      port,
      '--data',
      this.data,
      '--json',
    ]);
    this.server = server;
    let log = '';
    server.stderr.on('data', chunk => (log = `${log}${chunk}`.slice(-4000)));
    const line = await new Promise<string>((started, failed) => {
      createInterface(server.stdout).once('line', started);
      server.once('exit', () =>
        failed(new Error(`The server did not start: ${log}`)),
      );
    });
    // WebAuthn works on `localhost` and not on an IP address.
    this.url = `http://localhost:${new URL(JSON.parse(line).url).port}`;
  }

  async stop(): Promise<void> {
    if (this.server?.kill()) {
      await once(this.server, 'exit');
    }
  }

  addContact = (name: string) =>
    this.command<{ id: string }>(['contact', 'add', '--name', name]);

  private async filled({ pages, ...paper }: Paper) {
    const serial = ++this.loaded;
    const file = paper.file ?? join(this.scratch, `${serial}.pdf`);
    if (!paper.file) {
      await writeFile(file, await samplePdf(pages ?? [paper.title]));
    }
    return {
      purpose: 'approve',
      number: `IN-${1000 + serial}`,
      sender: 'Finance department',
      ...paper,
      file,
    };
  }

  async load(paper: Paper): Promise<Doc> {
    const { file, ...fields } = await this.filled(paper);
    const options = Object.entries(fields).map(
      ([name, value]) => `--${name}=${value}`,
    );
    return this.command([
      'document',
      'load',
      file,
      '--manager',
      ACCOUNTS.manager.email,
      ...options,
    ]);
  }

  /** Loads many documents with one `document import`. */
  async loadAll(papers: Paper[]): Promise<void> {
    const columns = [
      'file',
      'number',
      'title',
      'sender',
      'purpose',
      'due',
    ] as const;
    const rows = (
      await Promise.all(papers.map(paper => this.filled(paper)))
    ).map(row =>
      columns
        .map(column => `"${(row[column] ?? '').replaceAll('"', '""')}"`)
        .join(),
    );
    const register = join(this.scratch, 'register.csv');
    await writeFile(register, [columns.join(), ...rows].join('\n'));
    await this.command([
      'document',
      'import',
      register,
      '--manager',
      ACCOUNTS.manager.email,
    ]);
  }

  private async call<T>(
    path: string,
    body?: object,
    token?: string,
  ): Promise<T> {
    const reply = await fetch(this.url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        'content-type': 'application/json',
        authorization: `Bearer ${token}`,
      },
      body: JSON.stringify(body),
    });
    if (!reply.ok) {
      throw new Error(
        `${path} answered ${reply.status}: ${await reply.text()}`,
      );
    }
    return reply.json() as Promise<T>;
  }

  async token(who: Who = 'manager'): Promise<string> {
    if (!this.tokens.has(who)) {
      const login = { email: ACCOUNTS[who].email, password: PASSWORD };
      this.tokens.set(
        who,
        (await this.call<{ accessToken: string }>('/auth/login', login))
          .accessToken,
      );
    }
    return this.tokens.get(who)!;
  }

  /** Everything that the server gives this user through `/sync`. */
  async records(who: Who = 'manager'): Promise<SyncPage> {
    const token = await this.token(who);
    const all = await this.call<SyncPage>('/sync', undefined, token);
    for (let page = all; page.hasMore;) {
      page = await this.call(
        `/sync?since=${encodeURIComponent(page.lastSyncAt)}`,
        undefined,
        token,
      );
      all.lastSyncAt = page.lastSyncAt;
      for (const key of ENTITIES.map(entity => SYNC_KEY[entity])) {
        (all[key] as unknown[]).push(...page[key]);
      }
    }
    return all;
  }

  /** Sends one item, as another of the user's devices would. */
  async push(
    who: Who,
    entity: Entity,
    op: Op,
    fields: object,
  ): Promise<{ id: string }> {
    const payload = {
      id: randomUUID(),
      updatedAt: new Date().toISOString(),
      ...fields,
    };
    return this.call(
      '/outbox',
      { id: randomUUID(), entity, op, payload },
      await this.token(who),
    );
  }
}
