import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { minutesAndSeconds } from '../../domain/voice/clip';
import { useSignal } from '../../hooks/useSignal';
import { makeStyles } from '../../theme';
import type { Dictation } from '../../usecases/voice/Dictation';
import { IconButton, Row, Txt } from '../ui';
import { Waveform } from './Waveform';

const COUNTDOWN_MS = 30_000;

/** A recording under way: its live waveform, its time and its controls. */
export function RecordingBar({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phase, ms, levels } = useSignal(dictation.state);
  const paused = phase === 'paused';
  const left = LIMITS.audioMs - ms;
  const ending = left <= COUNTDOWN_MS;
  return (
    <Row>
      <IconButton
        icon="delete-outline"
        tone="secondary"
        label={t('resolutions.voice.cancel')}
        onPress={dictation.discard}
      />
      <View style={styles.middle}>
        <Waveform
          tone={paused ? 'faint' : 'danger'}
          levels={count =>
            Array.from(
              { length: count },
              (_, bar) => levels[levels.length - count + bar] ?? 0,
            )
          }
        />
        <Row spread wrap>
          <Txt aria-live="polite" size="caption" tone="faint">
            {t(
              `resolutions.voice.${phase === 'starting' || paused ? phase : 'recording'}`,
            )}
          </Txt>
          <Txt
            role="timer"
            size="caption"
            bold
            tone={ending ? 'danger' : 'text'}
            style={styles.time}
          >
            {ending
              ? t('resolutions.voice.left', {
                  time: minutesAndSeconds(left + 999),
                })
              : minutesAndSeconds(ms)}
          </Txt>
        </Row>
      </View>
      <IconButton
        variant="round"
        icon={paused ? 'microphone' : 'pause'}
        label={t(`resolutions.voice.${paused ? 'resume' : 'pause'}`)}
        onPress={paused ? dictation.resume : dictation.pause}
      />
      <IconButton
        variant="round"
        icon="stop"
        tone="danger"
        label={t('resolutions.voice.stop')}
        onPress={dictation.stop}
      />
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  middle: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
