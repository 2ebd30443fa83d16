import { createStore } from 'zustand/vanilla';
import { PIN_ATTEMPTS } from '../domain/records/people';
import { createVault } from '../repositories/vault';
import { createTurns } from '../services/inTurn';
import { readPreferences } from '../usecases/session/preferences';
import type {
  Session,
  SessionParts,
  SessionState,
} from '../usecases/session/Session';

/** OWASP's figure for PBKDF2 with SHA-256. */
const PIN_ROUNDS = 600_000;

export function createSession(
  parts: SessionParts,
  pinRounds = PIN_ROUNDS,
): Session {
  const { keychain, preferences, server } = parts.device;
  return {
    ...parts,
    vault: createVault(keychain, pinRounds),
    inTurn: createTurns(),
    held: {},
    state: createStore<SessionState>(() => ({
      ...readPreferences(preferences),
      phase: 'starting',
      server: (!server.fixed && preferences.get('server')) || server.address,
      attemptsLeft: PIN_ATTEMPTS,
      faceUnlock: false,
    })),
  };
}
