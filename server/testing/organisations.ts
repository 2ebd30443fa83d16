import type { Passwords } from '../accounts/passwords';
import { openSqlite } from '../database/sqlite';
import { startServer } from '../http/startServer';
import { assemble, type Organisation } from '../organisation';
import { sha256 } from '../sha256';
import { memoryBlobs } from './memoryBlobs';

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

/** Real HTTP on a free loopback port. */
export async function startTestServer(options: TestOptions = {}) {
  const org = await openMemoryOrganisation(options);
  const server = await startServer(org, { host: '127.0.0.1', port: 0 });
  return {
    url: server.url,
    org,
    async close() {
      await server.close();
      await org.close();
    },
  };
}
