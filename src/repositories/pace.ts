import type { Clock } from '../services/ports';

/** How long background work may keep the screen waiting at a stretch. */
const SLICE_MS = 8;

/** Long work asks `isDue` between small steps, and then awaits `rest`. */
export interface Pace {
  isDue(): boolean;
  rest(): Promise<void>;
}

/** Once `isWanted` turns false, `rest` rejects, which ends the work. */
export function createPace(
  clock: Clock,
  isWanted: () => boolean = () => true,
): Pace {
  let since = clock.now();
  return {
    isDue: () => Math.abs(clock.now() - since) >= SLICE_MS,
    async rest() {
      await new Promise<void>(resolve => clock.after(0, resolve));
      if (!isWanted()) {
        throw new Error('The work is no longer wanted');
      }
      since = clock.now();
    },
  };
}
