import BlobUtil from 'react-native-blob-util';
import { fromBase64, toBase64 } from './base64';
import type { SendBytes } from './ports';

const SILENCE_MS = 60_000;

const lowerCased = (headers: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );

/** Bytes cross the bridge as base64 both ways, so no plain copy is ever written to disk. */
export const sendBytes: SendBytes = async ({ method, url, headers, body }) => {
  const { 'content-type': type = 'application/octet-stream', ...others } =
    lowerCased(headers);
  const reply = await BlobUtil.config({
    timeout: SILENCE_MS,
    followRedirect: false,
  }).fetch(
    method,
    url,
    {
      ...others,
      'RNFB-Response': 'base64',
      // The library decodes the body when it sees this suffix, and sends the type without it.
      ...(body && { 'Content-Type': `${type};BASE64` }),
    },
    body && toBase64(body),
  );
  const info = reply.info();
  return {
    status: info.status,
    headers: lowerCased(info.headers),
    body: fromBase64(await reply.base64()),
  };
};
