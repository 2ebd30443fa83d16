import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { WebSocket } from 'ws';
import { LIMITS } from '../../src/domain/limits';
import { sha256 } from '../sha256';
import { answerOf, post } from '../testing/Client';
import { FOLDER, openOffice, type Office } from '../testing/office';

let office: Office;
const logged: string[] = [];
beforeAll(async () => {
  const stream = { write: (line: string) => logged.push(line) };
  office = await openOffice({ http: { log: { level: 'info', stream } } });
});
afterAll(() => office.close());

const anError = { error: expect.any(String), message: expect.any(String) };

/** Sends `size` bytes of a body that never ends, so only an early refusal can answer it. */
async function sendUnfinished(path: string, headers: object, size: number) {
  const sending = request(office.url + path, {
    method: 'POST',
    headers: { ...office.manager.headers, ...headers },
  });
  sending.on('error', () => {}).write(Buffer.alloc(size, ' '));
  const [reply] = (await once(sending, 'response')) as [IncomingMessage];
  const answer = { status: reply.statusCode, body: await json(reply) };
  sending.destroy();
  return answer;
}

test.each([
  ['/outbox', 'application/json', LIMITS.outboxItemBytes],
  ['/media', 'image/jpeg', LIMITS.photoBytes],
  ['/media', 'audio/aac', LIMITS.mediaBytes],
])(
  '%s refuses %s past %d bytes without waiting for the rest',
  async (path, type, limit) => {
    const refused = { status: 413, body: { ...anError, error: 'too_large' } };
    const declared = { 'content-type': type, 'content-length': limit + 1 };
    expect(await sendUnfinished(path, declared, 1)).toEqual(refused);
    expect(
      await sendUnfinished(path, { 'content-type': type }, limit + 1),
    ).toEqual(refused);
    expect(
      await readdir(join(office.location.data, 'scratch')).catch(() => []),
    ).toEqual([]);
  },
);

test.each(['0', '1970-01-01T00:00:00Z', '1970-01-01T00:00:00.000Z'])(
  'a pull since %s starts from nothing',
  async since => {
    const reply = await answerOf(office.manager.get(`/sync?since=${since}`));
    expect(reply).toMatchObject({
      status: 200,
      body: {
        folders: expect.arrayContaining([
          expect.objectContaining({ system: 'inbox' }),
          expect.objectContaining({ system: 'archive' }),
        ]),
      },
    });
    expect(reply.body).not.toHaveProperty('restored');
  },
);

test('a client that sends all of an oversized upload still reads the 413', async () => {
  const photo = Buffer.alloc(LIMITS.photoBytes + 1);
  expect((await office.manager.upload(photo, 'image/jpeg')).status).toBe(413);
  expect(await office.manager.upload(photo.subarray(1), 'image/jpeg')).toEqual({
    status: 200,
    body: { mediaKey: sha256(photo.subarray(1)) },
  });
});

test.each(['application/json', 'text/html', 'application/vnd.execdocs.ink'])(
  'media of type %s comes back byte for byte, and never as a page',
  async type => {
    const bytes = `{ <script>"${type}`;
    const { mediaKey } = (await office.manager.upload(bytes, type)).body;
    const reply = await office.assistant.get(`/media/${mediaKey}`);
    expect(await reply.text()).toBe(bytes);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'content-type': type,
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  },
);

test('a file is served whole or by range', async () => {
  const { fileKey, pdf } = await office.load();
  const { length } = pdf;
  async function get(range: string) {
    const reply = await office.manager.get(`/files/${fileKey}`, { range });
    return [
      reply.status,
      reply.headers.get('content-range'),
      await reply.text(),
    ];
  }
  expect(await get('')).toEqual([200, null, pdf.toString()]);
  expect(await get('bytes=1-3')).toEqual([206, `bytes 1-3/${length}`, 'PDF']);
  const end = [206, `bytes ${length - 4}-${length - 1}/${length}`, 'EOF\n'];
  expect(await get('bytes=-4')).toEqual(end);
  expect(await get(`bytes=${length - 4}-99999`)).toEqual(end);
  expect(await get(`bytes=${length}-`)).toEqual([
    416,
    `bytes */${length}`,
    expect.stringContaining('bad_range'),
  ]);
  expect(await office.manager.statusOf(`/files/${fileKey}/text`)).toBe(202);
});

test('a long sync page is compressed for a client that accepts it', async () => {
  const { manager } = office;
  const body = 'Reply. '.repeat(500);
  for (const name of 'abcde') {
    await manager.push('template', 'create', {
      kind: 'resolution',
      name,
      body,
    });
  }
  for (const [accepted, used] of [
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const reply = await manager.get('/sync', { 'accept-encoding': accepted });
    expect(reply.headers.get('content-encoding')).toBe(used);
    expect((await reply.json()).templates).toHaveLength(5);
  }
});

test('bad requests get an error with a message, and never a 500', async () => {
  const { url, manager } = office;
  const raw = (body: string, type = 'application/json') =>
    answerOf(
      fetch(`${url}/outbox`, {
        method: 'POST',
        body,
        headers: { ...manager.headers, 'content-type': type },
      }),
    );
  const { id: documentId } = await office.load();
  const nested = `${'['.repeat(200_000)}${']'.repeat(200_000)}`;
  const answers = [
    [400, await raw('{"id":')],
    [400, await raw('[]')],
    [400, await raw('<item/>', 'text/xml')],
    [
      400,
      await raw(
        '{"id":"a","entity":"folder","op":"create","payload":{"__proto__":{}}}',
      ),
    ],
    [
      422,
      await raw(
        `{"id":"a","entity":"annotation","op":"create","payload":{"id":"a","documentId":"${documentId}","page":1,"type":"ink","geometry":${nested}}}`,
      ),
    ],
    [422, await manager.push('folder', 'create', { ...FOLDER, id: 'a\0b' })],
    [
      422,
      await manager.push('document', 'update', {
        id: documentId,
        folderId: '\0',
      }),
    ],
    [
      422,
      await manager.push('document', 'update', {
        id: documentId,
        status: 'opened',
        updatedAt: '9999-12-31T23:59:59-12:00',
      }),
    ],
    [400, await manager.upload('')],
    [400, await manager.upload('--a--', 'multipart/form-data; boundary=a')],
    [400, await answerOf(manager.get('/changes'))],
    [400, await post(`${url}/auth/login`, { email: 1 })],
    [400, await answerOf(manager.get('/sync?since=yesterday'))],
    [400, await answerOf(manager.get('/files/%zz'))],
    [404, await answerOf(manager.get('/files/..%2Fexecdocs.sqlite'))],
    [404, await answerOf(manager.get('/media/%00'))],
    [404, await answerOf(manager.get('/nothing'))],
  ] as const;
  expect(answers.map(([, answer]) => answer)).toEqual(
    answers.map(([status]) => ({ status, body: anError })),
  );
});

test('text with a NUL or half a surrogate is stored as it came', async () => {
  const template = {
    kind: 'resolution',
    name: "'); drop table records; --",
    body: 'a\0b\ud83d',
  };
  const { id } = (await office.manager.push('template', 'create', template))
    .body;
  await office.assistant.pull();
  expect(office.assistant.records.get(`template/${id}`)).toMatchObject(
    template,
  );
});

test('every route but sign-in and health needs a token', async () => {
  const { url } = office;
  const { paths } = (await (await fetch(`${url}/openapi.json`)).json()) as {
    paths: Record<string, object>;
  };
  const open = [];
  for (const [path, methods] of Object.entries(paths)) {
    const { status } = await answerOf(
      fetch(url + path, { method: Object.keys(methods)[0] }),
    );
    if (status !== 401) {
      open.push(path);
    }
  }
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining([
      '/sync',
      '/outbox',
      '/media',
      '/files/{fileKey}/text',
    ]),
  );
  expect(open.sort()).toEqual([
    '/auth/login',
    '/auth/logout',
    '/auth/refresh',
    '/auth/standing',
    '/health',
  ]);

  const socket = new WebSocket(`${url.replace('http', 'ws')}/changes`, [
    'bearer',
    'wrong',
  ]);
  await expect(once(socket, 'open')).rejects.toThrow('401');
});

test('logs are JSON lines with no secret and no text of a document', async () => {
  const { manager } = office;
  (await manager.watch()).close();
  await manager.pull();
  await manager.statusOf(`/me?token=${manager.login.accessToken}`);
  await manager.push('folder', 'create', { ...FOLDER, name: 'Secret plan' });
  await manager.refresh();

  expect(logged.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      route: '/outbox',
      status: 200,
      user: manager.id,
    }),
  );
  const { accessToken, refreshToken } = manager.login;
  for (const secret of [
    accessToken,
    refreshToken,
    'correct horse',
    'Secret plan',
    manager.email,
  ]) {
    expect(logged.join()).not.toContain(secret);
  }
});
