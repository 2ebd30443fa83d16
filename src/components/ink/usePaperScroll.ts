import { useRef, useState } from 'react';

/** How far down the sheet a window has been moved, from 0 to `limit`, in the sheet's units. */
export function usePaperScroll(limit: number) {
  const [wanted, setWanted] = useState(0);
  const latest = useRef(0);
  const within = (top: number) => Math.max(0, Math.min(limit, top));

  function scrollTo(top: number) {
    latest.current = within(top);
    setWanted(latest.current);
  }

  return {
    top: within(wanted),
    scrollTo,
    /** Returns the part of the distance that lay beyond the paper's end. */
    scrollBy(distance: number): number {
      const top = within(latest.current) + distance;
      scrollTo(top);
      return top - latest.current;
    },
  };
}
