import type { Signal } from './ports';

/** A value whose listeners hear of each change. */
export function createSignal<T>(value: T): Signal<T> & { set(next: T): void } {
  const listeners = new Set<(next: T) => void>();
  return {
    current: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    set(next) {
      if (next !== value) {
        value = next;
        [...listeners].forEach(listener => listener(next));
      }
    },
  };
}
