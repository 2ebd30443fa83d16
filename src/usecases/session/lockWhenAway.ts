import type { Session } from './Session';
import { findSensor } from './startSession';

export const LOCK_AFTER_MS = 60_000;

function lock({ state, held }: Session) {
  const { phase } = state.getState();
  if (phase === 'open') {
    state.setState({ phase: 'locked' });
  } else if (phase === 'settingPin') {
    // Otherwise whoever finds the device could choose the PIN.
    held.signedIn = undefined;
    state.setState({ phase: 'signedOut' });
  }
}

/** Locks after a minute in the background. Returns a function that stops watching. */
export function lockWhenAway(session: Session): () => void {
  const { clock, foreground, uptime } = session.device;
  let away: { since: number; sinceUptime: number; cancel(): void } | undefined;

  const stop = foreground.subscribe(inFront => {
    if (!inFront) {
      away = {
        since: clock.now(),
        sinceUptime: uptime(),
        cancel: clock.after(LOCK_AFTER_MS, () => lock(session)),
      };
    } else if (away) {
      // A phone stops timers in the background, and its clock can be set back meanwhile.
      const elapsed = clock.now() - away.since;
      const awake = uptime() - away.sinceUptime;
      if (Math.max(elapsed, awake) >= LOCK_AFTER_MS || elapsed < 0) {
        lock(session);
      }
      away.cancel();
      away = undefined;
      void findSensor(session);
    }
  });

  return () => {
    stop();
    away?.cancel();
  };
}
