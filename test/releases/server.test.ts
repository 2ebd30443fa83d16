import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startServer } from '../../server/http/startServer';
import { sha256 } from '../../server/sha256';
import { openOrganisation, restore } from '../../server/testing';
import { Client } from '../../server/testing/Client';
import { testLocation } from '../../server/testing/testLocation';
import { mediaKeysOf } from '../../src/domain/media';

const FIXTURES = join(__dirname, '../fixtures');

describe.each(readdirSync(FIXTURES))('what release %s stored', release => {
  const stored = (name: string) => join(FIXTURES, release, name);

  test.each(['data folder', 'backup'])(
    'opens whole from its %s',
    async source => {
      const location = await testLocation(false);
      if (source === 'data folder') {
        await cp(stored('server'), location.data, { recursive: true });
      }
      const org = await openOrganisation(location);
      if (source === 'backup') {
        await restore(org, stored('backup.tar'));
      }
      const server = await startServer(org, { host: '127.0.0.1', port: 0 });
      try {
        const manager = await Client.signIn(server.url, 'maria@example.com');
        await manager.pull();
        expect(Object.fromEntries(manager.records)).toMatchObject(
          JSON.parse(await readFile(stored('records.json'), 'utf8')),
        );

        const hashAt = async (path: string) =>
          sha256(Buffer.from(await (await manager.get(path)).arrayBuffer()));
        for (const record of manager.records.values()) {
          for (const key of mediaKeysOf(record)) {
            expect(await hashAt(`/media/${key}`)).toBe(key);
          }
          if (record.fileKey) {
            expect(await hashAt(`/files/${record.fileKey}`)).toBe(
              record.sha256,
            );
          }
        }
      } finally {
        await server.close();
        await org.close();
        await location.remove();
      }
    },
  );
});
