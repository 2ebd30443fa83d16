import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { LOOKS, type Scheme } from './tokens';

export type LookMode = Scheme | 'system';

const LookContext = createContext(LOOKS.light);

export const useLook = () => useContext(LookContext);

interface Props {
  mode: LookMode;
  children: ReactNode;
}

export function LookProvider({ mode, children }: Props) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <LookContext value={LOOKS[mode === 'system' ? system : mode]}>
      {children}
    </LookContext>
  );
}
