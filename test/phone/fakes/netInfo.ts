type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let shouldProbe = () => true;
let isConnected = true;

export function setConnected(connected: boolean) {
  isConnected = connected;
  listeners.forEach(listener => listener({ isConnected }));
}

export default {
  configure({ reachabilityShouldRun = () => true as boolean }) {
    shouldProbe = reachabilityShouldRun;
  },
  addEventListener(listener: Listener) {
    if (shouldProbe()) {
      throw new Error('NetInfo would now probe an outside address');
    }
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
