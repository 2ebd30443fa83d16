import type {
  ByteSource,
  FromPage,
  ToPage,
} from '../../src/domain/viewerMessages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function tell(message: FromPage) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(text);
  } else {
    window.parent.postMessage(text, '*');
  }
}

const reads = new Map<number, (base64: string | null) => void>();
let lastRequest = 0;

export async function readBase64(source: ByteSource): Promise<string> {
  const request = ++lastRequest;
  const base64 = await new Promise<string | null>(resolve => {
    reads.set(request, resolve);
    tell({ type: 'read', request, source });
  });
  reads.delete(request);
  if (base64 === null) {
    throw new Error(`The app has no such ${source.kind}`);
  }
  return base64;
}

export async function readBytes(source: ByteSource): Promise<Uint8Array> {
  const binary = atob(await readBase64(source));
  const bytes = new Uint8Array(binary.length);
  for (let i = 0; i < bytes.length; i++) {
    bytes[i] = binary.charCodeAt(i);
  }
  return bytes;
}

export function listen(
  obey: (message: Exclude<ToPage, { type: 'bytes' }>) => void,
) {
  const receive = (event: MessageEvent<string>) => {
    // A WebView's messages have no source.
    if (event.source && event.source !== window.parent) {
      return;
    }
    const message = JSON.parse(event.data) as ToPage;
    if (message.type === 'bytes') {
      reads.get(message.request)?.(message.base64);
    } else {
      obey(message);
    }
  };
  // Android dispatches on the document, without bubbling, and iOS on the window: capture gets both.
  window.addEventListener('message', receive, true);
}
