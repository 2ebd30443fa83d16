const SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Aborts at Ctrl-C or SIGTERM. A second one finds no handler, and ends the process at once. */
export function stopSignal(): AbortSignal {
  const stopping = new AbortController();
  function stop() {
    SIGNALS.forEach(signal => process.off(signal, stop));
    stopping.abort();
  }
  SIGNALS.forEach(signal => process.on(signal, stop));
  return stopping.signal;
}
