import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { Client } from '../testing/Client';
import { FOLDER } from '../testing/office';
import { addManager, MANAGER, scratch, serve } from '../testing/terminal';

test('serves HTTPS with a given certificate', async () => {
  const [cert = '', key = ''] = ['cert', 'key'].map(name =>
    join(scratch.data, name),
  );
  const make =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...make.split(' '), '-out', cert, '-keyout', key], {
    stdio: 'ignore',
  });
  const { url } = await serve('--tls-cert', cert, '--tls-key', key);
  const [reply] = await once(
    get(`${url}/health`, { ca: await readFile(cert) }),
    'response',
  );
  expect((reply as IncomingMessage).resume().statusCode).toBe(200);
});

test('a stop closes sockets, finishes the request under way, and exits with 0', async () => {
  const [server] = await Promise.all([serve(), addManager()]);
  const manager = await Client.signIn(server.url, MANAGER);
  const socket = await manager.watch();
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      ...manager.headers,
      'content-type': 'audio/aac',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  upload.write('first half');
  const stopped = server.stop();
  await once(socket, 'close');
  const [reply] = await once(upload.end('second half'), 'response');
  expect((reply as IncomingMessage).resume().statusCode).toBe(200);

  const { code, log } = await stopped;
  expect(code).toBe(0);
  const messages = log
    .trim()
    .split('\n')
    .map(line => JSON.parse(line).msg);
  expect(messages.slice(-2)).toEqual(['stopping', 'request']);
});

test('kill -9 under load loses no push that was answered', async () => {
  await addManager();
  const answered: unknown[] = [];
  let server = await serve();
  const manager = await Client.signIn(server.url, MANAGER);
  for (const killAt of [150, 400]) {
    const victim = server;
    await Promise.allSettled(
      Array.from({ length: 32 }, async () => {
        for (let sent = 0; sent < killAt; sent++) {
          const { body } = await manager.push('folder', 'create', FOLDER);
          if (answered.push(body.id) === killAt) {
            await victim.stop('SIGKILL');
          }
        }
      }),
    );
    expect((await victim.stop()).code).toBeNull();
    server = await serve();
    manager.url = server.url;
    expect(await manager.ids('folder')).toEqual(
      expect.arrayContaining(answered),
    );
  }
});
