import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Session, SessionState } from '../usecases/session/Session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('No session has been provided');
  }
  return session;
}

export const useSessionState = <Name extends keyof SessionState>(name: Name) =>
  useStore(useSession().state, state => state[name]);
