import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../accounts/callers';
import type { Service } from '../service';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a token. */
    caller: Caller;
  }
}

/** A browser cannot set a WebSocket's headers, so there the token is its second subprotocol. */
function tokenOf({ headers }: FastifyRequest): string {
  const offered = headers.authorization ?? headers['sec-websocket-protocol'];
  return /^bearer[ ,]+(\S+)$/i.exec(offered ?? '')?.[1] ?? '';
}

/** Makes every route in this scope check the token, before any of the body is read. */
export function requireToken(app: FastifyInstance, service: Service): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    request.caller = await service.authenticate(tokenOf(request));
  });
}

/** Sends text that is JSON already. */
export const sendJson = (reply: FastifyReply, json: string) =>
  reply.type('application/json; charset=utf-8').send(json);
