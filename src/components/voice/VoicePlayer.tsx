import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { minutesAndSeconds, type PlayableClip } from '../../domain/voice/clip';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { playSound } from '../../services/audio/playSound';
import { makeStyles } from '../../theme';
import { Listening } from '../../usecases/voice/Listening';
import { IconButton, Row, Tap, Txt } from '../ui';
import { SeekBar } from './SeekBar';

interface Props {
  clip: PlayableClip;
  /** Tells it from another player on the screen. */
  label?: string;
}

export const VoicePlayer = (props: Props) => (
  <ClipPlayer key={props.clip.audioKey} {...props} />
);

function ClipPlayer({ clip, label }: Props) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const workspace = useWorkspace();
  const [listening] = useState(() => new Listening(workspace, playSound, clip));
  useEffect(
    () => () => {
      void listening.pause();
    },
    [listening],
  );

  const { phase, ms, lengthMs, speed, problem } = useSignal(listening.state);
  const stopped = phase === 'stopped';
  const rate = speed.toLocaleString(i18n.language);
  return (
    <View role="group" aria-label={label ?? t('resolutions.voice.title')}>
      <Row>
        <IconButton
          variant="filled"
          icon={stopped ? 'play' : 'pause'}
          label={t(`resolutions.voice.${stopped ? 'play' : 'pausePlaying'}`)}
          aria-busy={phase === 'loading'}
          onPress={stopped ? listening.play : listening.pause}
        />
        <SeekBar
          peaks={clip.audioInfo?.peaks ?? []}
          ms={ms}
          lengthMs={lengthMs}
          onSeek={listening.seek}
        />
        <Txt size="small" tone="faint" style={styles.time}>
          {minutesAndSeconds(stopped && ms === 0 ? lengthMs + 500 : ms)}
        </Txt>
        <Tap
          aria-label={t('resolutions.voice.speed', { speed: rate })}
          onPress={listening.nextSpeed}
          style={styles.speed}
        >
          <Txt size="small" bold tone={speed === 1 ? 'secondary' : 'brand'}>
            {`${rate}×`}
          </Txt>
        </Tap>
      </Row>
      {problem && (
        <Txt role="alert" size="small" tone="warning" style={styles.problem}>
          {t(`resolutions.voice.${problem}`)}
        </Txt>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space, target }) => ({
  time: { fontVariant: ['tabular-nums'] },
  speed: {
    minWidth: target,
    minHeight: target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  problem: { marginTop: space.xs },
}));
