import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { minutesAndSeconds, peaksOf } from '../../domain/voice/clip';
import { makeStyles } from '../../theme';
import { Waveform } from './Waveform';

interface Props {
  peaks: readonly number[];
  ms: number;
  lengthMs: number;
  onSeek(ms: number): void;
}

const STEP_MS = 5000;
const STEPS: Record<string, number> = {
  increment: STEP_MS,
  decrement: -STEP_MS,
  ArrowRight: STEP_MS,
  ArrowLeft: -STEP_MS,
};

/** The waveform as a slider: touch it, drag along it, or step with a screen reader or the arrow keys. */
export function SeekBar({ peaks, ms, lengthMs, onSeek }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useRef(1);
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    onSeek((nativeEvent.locationX / width.current) * lengthMs);
  const step = (name: string) => STEPS[name] && onSeek(ms + STEPS[name]);
  const keys = Platform.OS === 'web' && {
    onKeyDown: ({ key }: { key: string }) => step(key),
  };
  return (
    <View
      accessible
      focusable
      role="slider"
      aria-label={t('resolutions.voice.position')}
      aria-valuemin={0}
      aria-valuemax={Math.floor(lengthMs / 1000)}
      aria-valuenow={Math.floor(ms / 1000)}
      aria-valuetext={t('resolutions.voice.positionValue', {
        at: minutesAndSeconds(ms),
        length: minutesAndSeconds(lengthMs),
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...(keys as object)}
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width || 1;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={styles.bar}
    >
      <Waveform
        levels={count => peaksOf(peaks, count)}
        lit={lengthMs ? ms / lengthMs : 0}
      />
    </View>
  );
}

const useStyles = makeStyles(({ target }) => ({
  bar: { flex: 1, minWidth: target, height: target, justifyContent: 'center' },
}));
