import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { makeStyles } from '../../../theme';
import { Icon } from '../../ui';

interface Props {
  /** Each is given the finger's height in the window. */
  onBegin(y: number): void;
  onMove(y: number): void;
  onEnd(cancelled: boolean): void;
}

/** Hidden from screen readers, which reorder by buttons. */
export function DragHandle({ onBegin, onMove, onEnd }: Props) {
  const styles = useStyles();
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 1,
    onActivate: event => onBegin(event.absoluteY),
    onUpdate: event => onMove(event.absoluteY),
    onDeactivate: event => onEnd(event.canceled),
  });
  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden testID="drag-handle" style={styles.handle}>
        <Icon name="drag-horizontal-variant" tone="faint" />
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ target }) => ({
  handle: {
    width: target,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
