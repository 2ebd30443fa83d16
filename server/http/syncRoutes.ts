import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { recordSchemas } from '../../src/domain/entities';
import { sentItemSchema } from '../../src/domain/outboxItem';
import { errorBodySchema, syncPageSchema } from '../../src/domain/wire';
import type { Caller } from '../accounts/callers';
import { Failure } from '../failure';
import type { Service } from '../service';
import type { ChangeHub } from '../sync/ChangeHub';
import { sendJson } from './signedIn';

/** Often enough to keep proxies from closing an idle socket. */
const PING_MS = 30_000;
const SESSION_ENDED = 1008;

function watch(socket: WebSocket, hub: ChangeHub, caller: Caller) {
  let answered = true;
  const ping = setInterval(() => {
    if (!answered) {
      socket.terminate();
    }
    answered = false;
    socket.ping();
  }, PING_MS);
  const stop = hub.watch(caller, {
    pullNow: () => socket.send('pull'),
    end: () => socket.close(SESSION_ENDED),
  });
  socket.on('pong', () => (answered = true));
  socket.on('close', () => {
    clearInterval(ping);
    stop();
  });
}

export const syncRoutes: FastifyPluginAsyncZod<{
  service: Service;
  hub: ChangeHub;
}> = async (app, { service, hub }) => {
  app.get(
    '/me',
    {
      schema: {
        summary: 'The signed-in user',
        response: { 200: recordSchemas.user, default: errorBodySchema },
      },
    },
    async request => request.caller.user,
  );

  app.get(
    '/sync',
    {
      compress: {},
      schema: {
        summary: 'One page of what has changed since a cursor',
        querystring: z.object({
          since: z.string().optional(),
          first: z
            .literal('open')
            .optional()
            .describe('With no cursor: start with the work that is waiting'),
        }),
        response: { 200: syncPageSchema, default: errorBodySchema },
      },
    },
    async ({ caller, query }, reply) =>
      sendJson(reply, await service.pull(caller, query.since, query.first)),
  );

  app.post(
    '/outbox',
    {
      schema: {
        summary: 'Apply one item, and answer once it is on disk',
        body: sentItemSchema,
        response: {
          200: z
            .looseObject({ id: z.string() })
            .describe('The stored record; for a delete, its id'),
          default: errorBodySchema,
        },
      },
    },
    async ({ caller, body }, reply) =>
      sendJson(reply, await service.push(caller, body)),
  );

  app.route({
    method: 'GET',
    url: '/changes',
    schema: { summary: 'A WebSocket that says "pull" whenever there is news' },
    handler() {
      throw new Failure(
        'bad_request',
        'This is a WebSocket. A proxy must pass the Upgrade header on',
      );
    },
    wsHandler: (socket, { caller }) => watch(socket, hub, caller),
  });
};
