import { Buffer } from 'node:buffer';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const AS_BASE64 = /;base64|^application\/octet/i;

type Headers = Record<string, string>;

/** As in the library, a body is text unless its type says base64, and any status is a reply. */
async function send(
  method: string,
  url: string,
  given: Headers,
  body?: string,
) {
  const { 'RNFB-Response': wanted, ...headers } = given;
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
  const format = wanted === 'base64' ? 'base64' : 'utf8';
  return {
    format,
    data: Buffer.from(await reply.arrayBuffer()).toString(format),
    info: {
      status: reply.status,
      // The names keep the case that the system gives them.
      headers: Object.fromEntries(
        [...reply.headers].map(([name, value]) => [
          name.replace(/\b\w/g, letter => letter.toUpperCase()),
          value,
        ]),
      ),
    },
  };
}

function fetchBlob(
  _options: object,
  taskId: string,
  method: string,
  url: string,
  headers: Headers,
  body: string | undefined,
  finish: (error: string | null, ...reply: unknown[]) => void,
) {
  send(method, url, headers, body).then(
    ({ format, data, info }) => {
      const state = { ...info, taskId };
      DeviceEventEmitter.emit(
        'ReactNativeBlobUtilState',
        Platform.OS === 'ios' ? JSON.stringify(state) : state,
      );
      finish(null, format, data, info);
    },
    (error: Error) => finish(error.message),
  );
}

/** Stands in for the native module only: the library's own JavaScript, as patched, runs on top. */
export function installBlobUtil() {
  NativeModules.ReactNativeBlobUtil = {
    fetchBlob,
    fetchBlobForm: jest.fn(),
    getConstants: () => ({}),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}
