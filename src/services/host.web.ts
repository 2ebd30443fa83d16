import { createSignal } from './createSignal';
import type { Host, Preferences } from './DeviceServices';

const PREFIX = 'execdocs.1.';
const STORAGE_LOCK = 'execdocs.storage';

const preferences: Preferences = {
  get: name => localStorage.getItem(PREFIX + name) ?? undefined,
  set: (name, value) => localStorage.setItem(PREFIX + name, value),
  remove: name => localStorage.removeItem(PREFIX + name),
};

let claim: Promise<void> | undefined;

/** Two tabs would overwrite each other's outbox, and each would have three attempts at the PIN. */
function claimStorage(onWait: () => void) {
  return (claim ??= new Promise<void>(resolve => {
    const holdUntilClosed = () => new Promise<never>(() => resolve());
    void navigator.locks.request(STORAGE_LOCK, { ifAvailable: true }, lock => {
      if (lock) {
        return holdUntilClosed();
      }
      onWait();
      return navigator.locks.request(STORAGE_LOCK, holdUntilClosed);
    });
  }));
}

export function createHost(): Host {
  const connected = createSignal(navigator.onLine);
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => connected.set(navigator.onLine));
  }

  return {
    connected,
    preferences,
    server: { address: location.origin, fixed: true },
    async identify() {
      const id = preferences.get('deviceId') ?? crypto.randomUUID();
      preferences.set('deviceId', id);
      return { id, name: `Browser on ${navigator.platform}` };
    },
    claimStorage,
  };
}
