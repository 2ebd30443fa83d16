import { StyleSheet } from 'react-native';
import { useLook } from './LookProvider';
import type { Look, Scheme } from './tokens';

/** Turns a function of the look into a hook. Each scheme's sheet is built once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (look: Look) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const look = useLook();
    return (sheets[look.scheme] ??= StyleSheet.create(build(look)));
  };
}
