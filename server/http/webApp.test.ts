import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { startTestServer } from '../testing/organisations';
import { testLocation } from '../testing/testLocation';

test('assets are sent compressed and kept for good, and the page is checked each time', async () => {
  const folder = await testLocation(false);
  const webRoot = folder.data;
  await mkdir(join(webRoot, 'assets'));
  await writeFile(join(webRoot, 'index.html'), 'Page');
  await writeFile(join(webRoot, 'assets/a.wasm'), 'Code');
  await writeFile(
    join(webRoot, 'assets/a.wasm.br'),
    brotliCompressSync('Code'),
  );
  const server = await startTestServer({ http: { webRoot } });
  async function get(path: string, accepted: string) {
    const reply = await fetch(server.url + path, {
      headers: { 'accept-encoding': accepted },
    });
    const names = ['content-type', 'content-encoding', 'cache-control'];
    return [await reply.text(), ...names.map(name => reply.headers.get(name))];
  }
  const answers = [
    await get('/', 'br'),
    await get('/assets/a.wasm', 'gzip, br'),
    await get('/assets/a.wasm', 'gzip'),
  ];
  await server.close();
  await folder.remove();

  const lasting = 'max-age=31536000, immutable';
  expect(answers).toEqual([
    ['Page', 'text/html; charset=utf-8', null, 'no-cache'],
    ['Code', 'application/wasm', 'br', lasting],
    ['Code', 'application/wasm', null, lasting],
  ]);
});
