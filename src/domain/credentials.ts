export const PIN_DIGITS = { min: 4, max: 8 } as const;

export const isPin = (text: string) =>
  /^\d+$/.test(text) &&
  text.length >= PIN_DIGITS.min &&
  text.length <= PIN_DIGITS.max;

// React Native's URL class parses too loosely to judge a host by.
const ADDRESS =
  /^(https?):\/\/(\[[\da-f:]+\]|[\p{L}\d](?:[\p{L}\d.-]*[\p{L}\d])?)(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/?$/iu;

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** An address with no scheme means HTTPS. Plain HTTP is allowed only on this device. */
export function readServerAddress(
  typed: string,
): { address: string } | { problem: 'address' | 'insecure' } {
  const text = typed.trim();
  const parts = ADDRESS.exec(text.includes('://') ? text : `https://${text}`);
  const [, scheme = '', host = '', port, path] = parts ?? [];
  if (!parts || Number(port) > 65535) {
    return { problem: 'address' };
  }
  const origin = `${scheme}://${host}`.toLowerCase();
  if (origin.startsWith('http:') && !LOOPBACK.includes(host.toLowerCase())) {
    return { problem: 'insecure' };
  }
  return { address: `${origin}${port ? `:${port}` : ''}${path}` };
}
