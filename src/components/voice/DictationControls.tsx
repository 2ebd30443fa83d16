import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { microphone } from '../../services/audio/microphone';
import { makeStyles } from '../../theme';
import type { Dictation } from '../../usecases/voice/Dictation';
import { Button, Notice } from '../ui';
import { MicrophoneDenied } from './MicrophoneDenied';
import { RecordingBar } from './RecordingBar';
import { useDenied } from './useDenied';

interface Props {
  dictation: Dictation;
  /** Shown between recordings, in place of the record button. */
  atRest?(denied: boolean): ReactNode;
}

/** Everything that a recorder shows: at rest, while recording, and when something went wrong. */
export function DictationControls({ dictation, atRest }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { subscribe, current } = dictation.state;
  const idle = useSyncExternalStore(
    subscribe,
    () => current().phase === 'idle',
  );
  const note = useSyncExternalStore(subscribe, () => current().note);
  const denied = useDenied(microphone.isDenied, note);

  if (!idle) {
    return <RecordingBar dictation={dictation} />;
  }
  return (
    <View style={styles.rest}>
      {denied && <MicrophoneDenied />}
      {note === 'notSaved' ? (
        <Notice
          tone="danger"
          message={t('resolutions.voice.notSaved')}
          action={{ label: t('common.retry'), onPress: dictation.stop }}
        />
      ) : note && note !== 'denied' ? (
        <Notice
          tone={note === 'failed' ? 'danger' : 'faint'}
          message={t(`resolutions.voice.${note}`)}
        />
      ) : null}
      {atRest?.(denied) ?? (
        <Button
          variant="text"
          icon="microphone-outline"
          label={t('resolutions.voice.record')}
          disabled={denied}
          onPress={dictation.start}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ rest: { gap: space.sm } }));
