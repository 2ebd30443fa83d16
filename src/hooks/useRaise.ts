import { useCallback, useState } from 'react';

/** Passes a background failure to the screen's error boundary and its Retry. */
export function useRaise(): (error: unknown) => void {
  const [, setState] = useState();
  return useCallback(
    error =>
      setState(() => {
        throw error;
      }),
    [],
  );
}
