import { useSyncExternalStore } from 'react';
import type { Signal } from '../services/ports';

export const useSignal = <T>(signal: Signal<T>): T =>
  useSyncExternalStore(signal.subscribe, signal.current);
