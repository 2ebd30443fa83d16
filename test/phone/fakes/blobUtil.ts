import { Buffer } from 'node:buffer';

const AS_BASE64 = /;base64|^application\/octet/i;

/** As in the library, a body is text unless its type says base64, and any status resolves. */
async function send(
  method: string,
  url: string,
  { 'RNFB-Response': wanted, ...headers }: Record<string, string>,
  body?: string,
) {
  const type = headers['Content-Type'];
  const reply = await fetch(url, {
    method,
    headers: {
      ...headers,
      ...(type && { 'Content-Type': type.replace(/;base64/i, '') }),
    },
    body:
      body && Buffer.from(body, AS_BASE64.test(type ?? '') ? 'base64' : 'utf8'),
  });
  const bytes = Buffer.from(await reply.arrayBuffer());
  const delivered = wanted === 'base64' ? bytes : Buffer.from(bytes.toString());
  return {
    info: () => ({
      status: reply.status,
      // The names keep the case that the system gives them.
      headers: Object.fromEntries(
        [...reply.headers].map(([name, value]) => [
          name.replace(/\b\w/g, letter => letter.toUpperCase()),
          value,
        ]),
      ),
    }),
    base64: () => delivered.toString('base64'),
  };
}

export default { config: () => ({ fetch: send }) };
