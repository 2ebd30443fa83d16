import type { SendBytes } from './ports';

const PATIENCE_MS = 60_000;
/** An upload is also allowed the time that it takes on a line of about 100 kbit/s. */
const SLOW_BYTES_PER_MS = 12;

export const sendBytes: SendBytes = async ({ method, url, headers, body }) => {
  const reply = await fetch(url, {
    method,
    headers,
    body: body && new Uint8Array(body),
    cache: 'no-store',
    redirect: 'error',
    signal: AbortSignal.timeout(
      PATIENCE_MS + Math.ceil((body?.length ?? 0) / SLOW_BYTES_PER_MS),
    ),
  });
  return {
    status: reply.status,
    headers: Object.fromEntries(reply.headers),
    body: new Uint8Array(await reply.arrayBuffer()),
  };
};
