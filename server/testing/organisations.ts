import type { Passwords } from '../accounts/passwords';
import { openSqlite } from '../database/sqlite';
import { startServer, type ServerOptions } from '../http/startServer';
import {
  assemble,
  openOrganisation,
  type Location,
  type Organisation,
} from '../organisation';
import { sha256 } from '../sha256';
import { memoryBlobs } from './memoryBlobs';
import { testLocation } from './testLocation';

export type TestOptions = Partial<Pick<Organisation, 'now' | 'newId'>>;

const cheapPasswords: Passwords = {
  hash: async password => sha256(password),
  verify: async (hash, password) => hash === sha256(password),
};

function countingIds() {
  let count = 0;
  return () => `id-${++count}`;
}

/** The real server's code with no disk, quick passwords, and the same ids on every run. */
export const openMemoryOrganisation = async (
  options: TestOptions = {},
): Promise<Organisation> =>
  assemble({
    database: await openSqlite(':memory:'),
    blobs: memoryBlobs(),
    passwords: cheapPasswords,
    now: options.now ?? Date.now,
    newId: options.newId ?? countingIds(),
  });

export interface TestServerOptions extends TestOptions {
  /** Joins the organisation that is there. Otherwise it gets a new place, removed on `close`. */
  location?: Location;
  http?: Partial<ServerOptions>;
}

/** Real HTTP on a free loopback port, over real storage, with quick passwords. */
export async function startTestServer(options: TestServerOptions = {}) {
  const own = options.location ? undefined : await testLocation();
  const location = (options.location ?? own) as Location;
  const opened = await openOrganisation(location);
  const org = assemble({
    ...opened,
    passwords: cheapPasswords,
    now: options.now ?? opened.now,
    newId: options.newId ?? opened.newId,
  });
  const server = await startServer(org, {
    host: '127.0.0.1',
    port: 0,
    ...options.http,
  });
  return {
    url: server.url,
    org,
    location,
    async close() {
      await server.close();
      await org.close();
      await own?.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
