import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { startServer } from '../http/startServer';
import type { Organisation } from '../organisation';

export interface ServeOptions {
  host: string;
  port: number;
  tlsCert?: string;
  tlsKey?: string;
  trustProxy?: string;
  logLevel: string;
}

const SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Resolves at the first signal. A second one finds no handler, and ends the process at once. */
const stopRequested = () =>
  new Promise<void>(resolve => {
    function stop() {
      SIGNALS.forEach(signal => process.off(signal, stop));
      resolve();
    }
    SIGNALS.forEach(signal => process.on(signal, stop));
  });

async function readTls({ tlsCert, tlsKey }: ServeOptions) {
  if (tlsCert && tlsKey) {
    return { cert: await readFile(tlsCert), key: await readFile(tlsKey) };
  }
  if (tlsCert || tlsKey) {
    throw new Error('--tls-cert and --tls-key must be given together');
  }
  return undefined;
}

/** Serves until it is asked to stop, then finishes what is under way. */
export async function serve(
  org: Organisation,
  options: ServeOptions,
  onReady: (url: string) => void,
): Promise<void> {
  const { host, port, trustProxy, logLevel } = options;
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const server = await startServer(org, {
    host,
    port,
    trustProxy,
    tls: await readTls(options),
    webRoot: existsSync(webRoot) ? webRoot : undefined,
    log: { level: logLevel, stream: process.stderr },
  });
  const stopped = stopRequested();
  onReady(server.url);
  await stopped;
  server.log.info('stopping');
  await server.close();
}
