import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useWorkspace } from './useWorkspace';

const MINUTE = 60_000;

/** The corrected time, renewed each minute and on return to the app, so that things fall overdue on screen. */
export function useNow(): Date {
  const workspace = useWorkspace();
  const [now, setNow] = useState(() => workspace.now());
  useEffect(() => {
    const renew = () => setNow(workspace.now());
    const timer = setInterval(renew, MINUTE);
    const listener = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      listener?.remove();
    };
  }, [workspace]);
  return now;
}
