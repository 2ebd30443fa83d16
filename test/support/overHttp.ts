import { WebSocket } from 'ws';
import { createHttpApi } from '../../src/api/httpApi';
import type { Tokens } from '../../src/domain/wire';
import type { Clock } from '../../src/services/ports';
import { sendBytes } from '../../src/services/sendBytes.web';

export const realClock: Clock = {
  now: Date.now,
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};

/** The app's HTTP client under Node, with its tokens in memory. */
export function httpApiAt(baseUrl: string, signedIn?: Tokens) {
  let tokens = signedIn;
  return createHttpApi({
    baseUrl,
    sendBytes,
    tokens: {
      read: () => tokens,
      write: async fresh => {
        tokens = fresh;
      },
    },
    openSocket: (url, protocols) => new WebSocket(url, protocols),
  });
}
