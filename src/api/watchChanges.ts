const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

interface ChangeSocket {
  addEventListener(type: 'message' | 'close' | 'error', call: () => void): void;
  close(): void;
}

export type OpenSocket = (url: string, protocols: string[]) => ChangeSocket;

/** Keeps a socket open, and calls back on each message, until the returned function is called. */
export function watchChanges(
  open: () => ChangeSocket,
  onChange: () => void,
): () => void {
  let socket: ChangeSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pause = FIRST_PAUSE_MS;
  let stopped = false;

  function connect() {
    socket = open();
    socket.addEventListener('message', () => {
      pause = FIRST_PAUSE_MS;
      if (!stopped) {
        onChange();
      }
    });
    // An error is always followed by a close.
    socket.addEventListener('error', () => {});
    socket.addEventListener('close', () => {
      if (stopped) {
        return;
      }
      // The pull finds out why: an expired token, a revoked device, or no server.
      onChange();
      // Spread out, so that a restarted server is not met by every device at once.
      timer = setTimeout(connect, pause * (0.5 + Math.random()));
      pause = Math.min(pause * 2, LONGEST_PAUSE_MS);
    });
  }

  connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    socket.close();
  };
}
