import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { isIPv6, type AddressInfo } from 'node:net';
import { LIMITS } from '../../src/domain/limits';
import { Failure } from '../failure';
import { headOf } from '../ledger/head';
import type { Organisation } from '../organisation';
import { createService } from '../service';
import { authorityOf } from '../signing/authority';
import { ChangeHub } from '../sync/ChangeHub';
import { authRoutes } from './authRoutes';
import { blobRoutes } from './blobRoutes';
import { sendError } from './errors';
import { loggerFor, logRequests, type LogOptions } from './logging';
import { describeApi } from './openApi';
import { requireToken } from './signedIn';
import { syncRoutes } from './syncRoutes';
import { textRoutes } from './textRoutes';
import { webApp } from './webApp';

/** Long enough for the largest upload on a slow mobile link. */
const REQUEST_TIMEOUT_MS = 15 * 60 * 1000;
/** How long a stop waits for requests that are under way. */
const GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 50;

/** For the routes that ask. The quickest level already leaves a fifth of a sync page. */
const COMPRESSION = {
  global: false,
  encodings: ['gzip' as const],
  threshold: 16 * 1024,
  zlibOptions: { level: 1 },
};

export interface ServerOptions {
  host: string;
  port: number;
  tls?: { cert: Buffer; key: Buffer };
  /** The addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** The folder of the browser build. */
  webRoot?: string;
  log?: LogOptions;
  /** Called after any process has changed a record. */
  onNews?: () => void;
}

export interface RunningServer {
  url: string;
  log: FastifyInstance['log'];
  /** Finishes the requests under way. It leaves the organisation open. */
  close(): Promise<void>;
}

async function addRoutes(
  app: FastifyInstance,
  org: Organisation,
  hub: ChangeHub,
) {
  const service = createService(org);
  app.addHook('onRequest', (_request, reply, done) => {
    // Devices keep documents encrypted, so no plain copy may rest in an HTTP cache.
    reply.header('cache-control', 'no-store');
    done();
  });
  app.get(
    '/health',
    { schema: { summary: '200 while the database answers', security: [] } },
    async () => {
      await headOf(org.db);
      return { status: 'ok' };
    },
  );
  await app.register(authRoutes, { service });
  await app.register(async signedIn => {
    requireToken(signedIn, service);
    await signedIn.register(syncRoutes, { service, hub });
    await signedIn.register(textRoutes, { service });
    await signedIn.register(blobRoutes, { service });
  });
}

function createApp({ tls, trustProxy, log }: ServerOptions) {
  const app = Fastify({
    https: tls ?? null,
    trustProxy,
    logger: loggerFor(log),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.outboxItemBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  }) as unknown as FastifyInstance;
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas only describe the API: records were checked when they were stored.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Failure('not_found', 'There is nothing at this address');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  logRequests(app);
  return app;
}

async function stop(app: FastifyInstance) {
  // A connection that was busy when the stop began would otherwise be kept alive.
  const sweep = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_SWEEP_MS,
  );
  const deadline = setTimeout(() => {
    app.server.closeAllConnections();
    app.websocketServer.clients.forEach(socket => socket.terminate());
  }, GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(
  org: Organisation,
  options: ServerOptions,
): Promise<RunningServer> {
  const { host, port, tls, webRoot, onNews = () => {} } = options;
  await authorityOf(org.db, org.now());
  const app = createApp(options);
  const hub = new ChangeHub(org, onNews, err =>
    app.log.error({ err }, 'could not read the changes'),
  );
  await app.register(websocket, { options: { maxPayload: 1024 } });
  await app.register(compress, COMPRESSION);
  await describeApi(app);
  await app.register(api => addRoutes(api, org, hub));
  if (webRoot) {
    await app.register(webApp, { root: webRoot });
  }

  const stopHub = await hub.start();
  async function close() {
    await stop(app);
    await stopHub();
  }
  try {
    await app.listen({ host, port, backlog: 4096 });
  } catch (error) {
    await close();
    throw error;
  }
  const bound = (app.server.address() as AddressInfo).port;
  return {
    url: `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${bound}`,
    log: app.log,
    close,
  };
}
