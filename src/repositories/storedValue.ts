import type { TextStore } from '../services/ports';

const FORMAT = 1;

/** Reads what `writeValue` wrote. Data of another format is refused, so that it is never overwritten. */
export function readValue<T>(store: TextStore, key: string): T | undefined {
  const text = store.get(key);
  if (text === undefined) {
    return undefined;
  }
  const { format, value } = JSON.parse(text) as { format: number; value: T };
  if (format !== FORMAT) {
    throw new Error('The data on this device needs a newer version of the app');
  }
  return value;
}

export const writeValue = <T>(store: TextStore, key: string, value: T) =>
  store.set(key, JSON.stringify({ format: FORMAT, value }));
