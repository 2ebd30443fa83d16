import { useEffect, useState } from 'react';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { microphone } from '../../services/audio/microphone';

/** Looks again on each return to the app, as from the system's settings, and whenever `cue` changes. */
export function useMicrophone(cue?: unknown): { denied: boolean } {
  const inFront = useSignal(useWorkspace().ports.foreground);
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    microphone.isDenied().then(setDenied, () => setDenied(false));
  }, [inFront, cue]);
  return { denied };
}
