import type { TextStore } from '../services/ports';
import type { Entry } from './outboxFile';
import { readValue, writeValue } from './storedValue';

const KEY = 'erasures';
const MOST = 1000;

export type Erasure = Pick<Entry, 'entity' | 'payload' | 'at'>;

/** The latest deletes that the server took from this device. A restore from backup would undo them. */
export class Erasures {
  constructor(private readonly store: TextStore) {}

  all(): Erasure[] {
    return readValue(this.store, KEY) ?? [];
  }

  add({ entity, payload, at }: Entry) {
    const others = this.all().filter(each => each.payload.id !== payload.id);
    const all = [...others, { entity, payload, at }];
    return writeValue<Erasure[]>(this.store, KEY, all.slice(-MOST));
  }
}
