import { useEffect, useState } from 'react';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Asks again on each return to the app, as from the system's settings, and whenever `cue` changes. */
export function useDenied(isDenied: () => Promise<boolean>, cue: unknown) {
  const inFront = useSignal(useWorkspace().ports.foreground);
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    isDenied().then(setDenied, () => setDenied(false));
  }, [isDenied, inFront, cue]);
  return denied;
}
