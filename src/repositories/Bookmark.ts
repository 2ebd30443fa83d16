import type { Clock, TextStore } from '../services/ports';
import { isAlike } from './change';
import { readValue, writeValue } from './storedValue';

interface Place {
  cursor: string | null;
  /** Whether a pull has ever reached its last page. */
  loaded: boolean;
  /** The server's clock less the device's. */
  clockOffset: number;
  /** Documents that a restored server lacks, kept for as long as an item waits on them. */
  strays: readonly string[];
}

/** How far this device has got with the server. */
export class Bookmark {
  place: Place;
  private saved: Place;

  constructor(
    private readonly store: TextStore,
    private readonly clock: Clock,
  ) {
    this.place = this.saved = readValue<Place>(store, 'bookmark') ?? {
      cursor: null,
      loaded: false,
      clockOffset: 0,
      strays: [],
    };
  }

  /** The time by the server's clock. */
  now() {
    return this.clock.now() + this.place.clockOffset;
  }

  async move(to: Partial<Place>) {
    const place = (this.place = { ...this.place, ...to });
    if (!isAlike(place, this.saved)) {
      await writeValue(this.store, 'bookmark', place);
      this.saved = place;
    }
  }
}
