import { createSignal } from '../services/createSignal';

/** A signal that keeps its value, and so its identity, when given one that counts as the same. */
export function steadySignal<T>(value: T, isSame: (a: T, b: T) => boolean) {
  const signal = createSignal(value);
  return {
    ...signal,
    set(next: T) {
      if (!isSame(signal.current(), next)) {
        signal.set(next);
      }
    },
  };
}
