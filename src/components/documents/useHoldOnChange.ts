import { useLayoutEffect, useRef } from 'react';
import { holdTaps } from '../../store/tapGuard';

/** Holds taps when `value` changes, since what a finger was aiming at is then something else. */
export function useHoldOnChange(value: unknown): void {
  const before = useRef(value);
  useLayoutEffect(() => {
    if (before.current !== value) {
      before.current = value;
      holdTaps();
    }
  }, [value]);
}
