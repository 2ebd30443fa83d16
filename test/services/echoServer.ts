import { Buffer } from 'node:buffer';
import { verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

const verifies = (body: Buffer, headers: IncomingHttpHeaders) =>
  verify(
    'sha256',
    body,
    {
      key: Buffer.from(String(headers.publickey), 'base64'),
      format: 'der',
      type: 'spki',
    },
    Buffer.from(String(headers.signature), 'base64'),
  );

/** The other end of the contract's requests. At `/` it serves an empty page. */
export async function startEchoServer() {
  const server = createServer(async (request, reply) => {
    const { url, headers } = request;
    const body = await buffer(request);
    if (url === '/echo') {
      reply.writeHead(200, { 'Content-Type': headers['content-type'] });
      reply.end(body);
    } else if (url === '/verify') {
      reply.writeHead(verifies(body, headers) ? 200 : 422).end();
    } else if (url === '/hang-up') {
      request.socket.destroy();
    } else {
      reply.writeHead(url === '/' ? 200 : 404, { 'Content-Type': 'text/html' });
      reply.end('<title>Contract</title>');
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
