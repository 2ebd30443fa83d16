type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let shouldProbe = () => true;
let isConnected = true;

const announce = () => listeners.forEach(listener => listener({ isConnected }));

/** A change in the background goes unannounced until the app asks. */
export function setConnected(connected: boolean, { unannounced = false } = {}) {
  isConnected = connected;
  if (!unannounced) {
    announce();
  }
}

export default {
  configure({ reachabilityShouldRun = () => true as boolean }) {
    shouldProbe = reachabilityShouldRun;
  },
  refresh: async () => announce(),
  addEventListener(listener: Listener) {
    if (shouldProbe()) {
      throw new Error('NetInfo would now probe an outside address');
    }
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
