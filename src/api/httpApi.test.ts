import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { httpApiAt } from '../../test/support/overHttp';
import { BadReplyError, SignedOutError, UnreachableError } from './SyncApi';

type Answer = [status: number, body: unknown] | 'drop';

const FRESH = { accessToken: 'fresh', refreshToken: 'refresh' };
const refusal = (error: string): Answer => [401, { error, message: '' }];

let server: Server;
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** A client whose token has expired, on a server that answers a refresh, and then any call, as given. */
async function clientOf(refresh: Answer, call: Answer = [200, { pages: [] }]) {
  const paths: unknown[] = [];
  server = createServer(({ url, headers, socket }, reply) => {
    paths.push(url);
    const fresh = headers.authorization === 'Bearer fresh';
    const ordinary = fresh ? call : refusal('unauthorized');
    const answer = url === '/auth/refresh' ? refresh : ordinary;
    if (answer === 'drop') {
      socket.destroy();
    } else {
      reply.writeHead(answer[0]).end(JSON.stringify(answer[1]));
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const stale = { ...FRESH, accessToken: 'stale' };
  return { paths, api: httpApiAt(`http://127.0.0.1:${port}`, stale) };
}

test('calls that meet a 401 together share one refresh', async () => {
  const { api, paths } = await clientOf([200, FRESH]);
  await Promise.all([
    api.downloadMedia('a'),
    api.me().catch(() => {}),
    api.downloadMedia('c'),
  ]);
  expect(paths.filter(path => path === '/auth/refresh')).toHaveLength(1);
});

test.each([
  ['unauthorized', false],
  ['revoked', true],
])('a refresh refused as %s signs out', async (error, revoked) => {
  const { api } = await clientOf(refusal(error));
  await expect(api.me()).rejects.toEqual(new SignedOutError(revoked));
});

test.each<[string, Answer, Answer]>([
  ['a lost refresh', 'drop', 'drop'],
  ['a failing refresh', [500, { error: 'internal', message: '' }], 'drop'],
  ["a proxy's own 403", [403, '<html>'], 'drop'],
  ['"revoked" from anything but a refresh', [200, FRESH], refusal('revoked')],
])('%s is no sign-out', async (_, refresh, call) => {
  const { api } = await clientOf(refresh, call);
  await expect(api.me()).rejects.not.toBeInstanceOf(SignedOutError);
});

test('no reply is told apart from a reply in the wrong shape, which is refused', async () => {
  const { api } = await clientOf([200, FRESH], [200, '<html>Hotel Wi-Fi']);
  await expect(api.sync(null)).rejects.toThrow(BadReplyError);
  server.closeAllConnections();
  server.close();
  await expect(api.sync(null)).rejects.toThrow(UnreachableError);
});
