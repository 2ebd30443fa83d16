import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { causeOf } from '../causeOf';
import { TextQueue } from '../documents/TextQueue';
import { startServer } from '../http/startServer';
import type { Organisation } from '../organisation';
import { TextReader } from '../text/TextReader';
import { stopSignal } from './stopSignal';

export interface ServeOptions {
  host: string;
  port: number;
  tlsCert?: string;
  tlsKey?: string;
  trustProxy?: string;
  logLevel: string;
  ocrData?: string;
}

async function readTls({ tlsCert, tlsKey }: ServeOptions) {
  if (tlsCert && tlsKey) {
    const tls = { cert: await readFile(tlsCert), key: await readFile(tlsKey) };
    try {
      createSecureContext(tls);
    } catch (error) {
      throw new Error(
        `--tls-cert and --tls-key must be a PEM certificate and its key (${causeOf(error)})`,
      );
    }
    return tls;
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
  const { host, port, trustProxy, logLevel, ocrData } = options;
  if (ocrData) {
    await readdir(ocrData);
  }
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  let texts: TextQueue | undefined;
  const server = await startServer(org, {
    host,
    port,
    trustProxy,
    tls: await readTls(options),
    webRoot: existsSync(webRoot) ? webRoot : undefined,
    log: { level: logLevel, stream: process.stderr },
    onNews: () => texts?.wake(),
  });
  const { log } = server;
  const reader = new TextReader({
    ocrFolder: ocrData && resolve(ocrData),
    onSkipped: (page, err) => log.warn({ page, err }, "skipped a page's text"),
  });
  texts = new TextQueue(org, reader.read.bind(reader), err =>
    log.warn({ err }, "could not read a file's text"),
  );
  void texts.wake();

  const stopped = once(stopSignal(), 'abort');
  onReady(server.url);
  await stopped;
  log.info('stopping');
  await Promise.all([server.close(), texts.stop()]);
  reader.close();
}
