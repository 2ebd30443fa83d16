import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

/** Serves the browser build. */
export const webApp: FastifyPluginAsync<{ root: string }> = async (
  app,
  { root },
) => {
  app.addHook('onSend', async (request, reply) => {
    // Vite names what is in assets/ by its content, so it never changes.
    const lasting =
      request.url.startsWith('/assets/') && reply.statusCode < 400;
    reply.headers({
      'cache-control': lasting ? 'max-age=31536000, immutable' : 'no-cache',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
    });
  });
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    preCompressed: true,
  });
};
