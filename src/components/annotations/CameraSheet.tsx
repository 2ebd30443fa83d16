import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { toBase64 } from '../../services/base64';
import { type Photo, PHOTO_TYPE } from '../../services/photo';
import { makeStyles } from '../../theme';
import { Button, Notice, Row, Sheet } from '../ui';
import { CameraDenied } from './CameraDenied';
import { useSheetWork } from './useSheetWork';
import { Viewfinder } from './Viewfinder';
import type { CameraState, ViewfinderHandle } from './viewfinderProps';

interface Props {
  onUse(photo: Photo): Promise<unknown>;
  onClose(): void;
}

export function CameraSheet({ onUse, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [state, setState] = useState<CameraState>('starting');
  const [photo, setPhoto] = useState<Photo>();
  const { busy, failure, run } = useSheetWork();
  const uri = useMemo(
    () => photo && `data:${PHOTO_TYPE};base64,${toBase64(photo.bytes)}`,
    [photo],
  );

  const take = () =>
    run(
      async () => setPhoto(await viewfinder.current?.take()),
      t('viewer.camera.failed'),
    );
  const footer = photo ? (
    <Row wrap>
      <Button
        grow
        variant="outline"
        label={t('viewer.camera.retake')}
        onPress={() => setPhoto(undefined)}
      />
      <Button
        grow
        label={t('viewer.camera.use')}
        busy={busy}
        onPress={() => run(() => onUse(photo))}
      />
    </Row>
  ) : (
    <Button
      icon="camera"
      label={t('viewer.camera.take')}
      disabled={state !== 'ready'}
      busy={busy}
      onPress={take}
    />
  );

  return (
    <Sheet
      sticky={!!photo}
      title={t('viewer.camera.title')}
      scroll={false}
      onClose={onClose}
      footer={footer}
    >
      {state === 'denied' && <CameraDenied />}
      {(state === 'missing' || state === 'failed') && (
        <Notice tone="danger" message={t(`viewer.camera.${state}`)} />
      )}
      {failure && <Notice tone="danger" message={failure} />}
      <View style={styles.picture}>
        <Viewfinder ref={viewfinder} onState={setState} />
        {uri && (
          <Image
            accessible
            aria-label={t('viewer.camera.taken')}
            source={{ uri }}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.picture]}
          />
        )}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  picture: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colours.scrim,
  },
}));
