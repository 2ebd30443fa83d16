import { View, type ViewProps } from 'react-native';
import { useTapsHeld } from '../../store/tapGuard';

/**
 * Holds controls that can arrive under a finger, and lets the second tap of a double tap fall
 * through them. Nothing dims, and whatever lies beneath still scrolls.
 */
export function Guarded(props: ViewProps) {
  return <View {...props} pointerEvents={useTapsHeld() ? 'none' : 'auto'} />;
}
