import type { FastifyInstance, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: string;
  stream: { write(line: string): void };
}

/** Drivers attach rows and parameters to their errors, so only these fields are logged. */
const describeError = (error: Error & { code?: string }) => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack ?? '',
});

export const loggerFor = (log?: LogOptions): FastifyServerOptions['logger'] =>
  log ? { ...log, serializers: { err: describeError } } : false;

/** One line a request. It names the route and not the URL, and holds no header or body. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        address: request.ip,
        user: request.caller?.user.id,
      },
      'request',
    );
    done();
  });
}
