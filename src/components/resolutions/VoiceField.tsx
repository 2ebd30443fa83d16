import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme';
import { Button, ConfirmDialog, IconButton, Row, Txt } from '../ui';
import { DictationControls } from '../voice/DictationControls';
import { VoicePlayer } from '../voice/VoicePlayer';
import type { FormControl } from './useResolutionForm';

/** The form's recording. A new one replaces the old only when it is kept, or saved. */
export function VoiceField({ control }: { control: FormControl }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [removing, setRemoving] = useState(false);
  const { form, change, dictation } = control;
  const { clip, retake } = form;

  const choice = () =>
    (
      [
        { take: clip, name: 'earlier', keep: 'keepEarlier' },
        { take: retake, name: 'newer', keep: 'keepNewer' },
      ] as const
    ).map(
      ({ take, name, keep }) =>
        take && (
          <Fragment key={name}>
            <Row spread wrap style={styles.caption}>
              <Txt size="small" bold>
                {t(`resolutions.voice.${name}`)}
              </Txt>
              <Button
                variant="text"
                label={t(`resolutions.voice.${keep}`)}
                onPress={() => change({ clip: take, retake: null })}
              />
            </Row>
            <VoicePlayer clip={take} label={t(`resolutions.voice.${name}`)} />
          </Fragment>
        ),
    );

  const single = (denied: boolean) =>
    clip && (
      <>
        <VoicePlayer clip={clip} />
        <Row spread style={styles.actions}>
          <Button
            variant="text"
            icon="microphone-outline"
            label={t('resolutions.voice.again')}
            disabled={denied}
            style={styles.shrink}
            onPress={dictation.start}
          />
          <IconButton
            icon="delete-outline"
            size={22}
            tone="secondary"
            label={t('resolutions.voice.remove')}
            onPress={() => setRemoving(true)}
          />
        </Row>
      </>
    );

  return (
    <>
      <DictationControls
        dictation={dictation}
        atRest={retake ? choice : single}
      />
      <ConfirmDialog
        danger
        visible={removing}
        title={t('resolutions.voice.removeTitle')}
        confirmLabel={t('common.delete')}
        onCancel={() => setRemoving(false)}
        onConfirm={() => {
          setRemoving(false);
          void change({ clip: null });
        }}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  caption: { marginBottom: -space.sm },
  actions: { marginVertical: -space.xs },
  shrink: { flexShrink: 1 },
}));
