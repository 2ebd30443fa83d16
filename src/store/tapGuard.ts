import { create } from 'zustand';

/** Longer than a double tap on either platform, shorter than a glance at what comes next. */
export const SETTLE_MS = 450;

/** Counts the reasons to ignore taps. A device has one screen and one finger, so it has one guard. */
const useHolds = create(() => ({ count: 0 }));

const change = (by: number) =>
  useHolds.setState(({ count }) => ({ count: count + by }));

const releaseWhenSettled = () => setTimeout(() => change(-1), SETTLE_MS);

export const useTapsHeld = () => useHolds(({ count }) => count > 0);

/** Runs `act` unless taps are held: for input that `Guarded` cannot stop, such as keys. */
export function unlessHeld(act: () => void): void {
  if (useHolds.getState().count === 0) {
    act();
  }
}

/** Ignores taps for a moment, because something new has just come under the finger. */
export function holdTaps(): void {
  change(1);
  releaseWhenSettled();
}

/** Ignores taps for as long as `work` runs, and for a moment after. */
export async function holdTapsDuring<T>(work: () => Promise<T>): Promise<T> {
  change(1);
  try {
    return await work();
  } finally {
    releaseWhenSettled();
  }
}
