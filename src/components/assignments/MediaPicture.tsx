import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { AttachedFile } from '../../domain/records/assignment';
import { useMediaBytes } from '../../hooks/useMediaBytes';
import { toBase64 } from '../../services/base64';
import { makeStyles } from '../../theme';
import { Notice } from '../ui';

interface Props {
  file: Pick<AttachedFile, 'mediaKey' | 'name' | 'type'>;
  thumbnail?: boolean;
}

/** Shows a picture from memory, so that no plain copy is written to the device. */
export function MediaPicture({
  file: { mediaKey, name, type },
  thumbnail,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bytes = useMediaBytes(mediaKey);
  const uri = useMemo(
    () => bytes && `data:${type};base64,${toBase64(bytes)}`,
    [bytes, type],
  );
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setAspectRatio(width / height),
        () => {},
      );
    }
  }, [uri]);

  if (bytes === null && !thumbnail) {
    return (
      <Notice
        icon="cloud-off-outline"
        message={name}
        detail={t('assignments.pictureAway')}
      />
    );
  }
  const frame = [styles.frame, thumbnail ? styles.thumbnail : { aspectRatio }];
  return uri ? (
    <Image accessible aria-label={name} source={{ uri }} style={frame} />
  ) : (
    <View style={frame} />
  );
}

const useStyles = makeStyles(({ colours, radius, target }) => ({
  frame: {
    width: '100%',
    borderRadius: radius.control,
    backgroundColor: colours.field,
  },
  thumbnail: { width: target, height: target },
}));
