import { hearRevocation } from './hearRevocation';
import { lockWhenAway } from './lockWhenAway';
import type { Session } from './Session';
import { startSession } from './startSession';
import { stopSession } from './stopSession';

/** Starts the session and keeps watch over it, until the returned function is called. */
export function runSession(session: Session): () => Promise<void> {
  const stops = [lockWhenAway(session), hearRevocation(session)];
  void startSession(session);
  return () => {
    stops.forEach(stop => stop());
    return stopSession(session);
  };
}
