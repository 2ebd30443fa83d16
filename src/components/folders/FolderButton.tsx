import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme';
import { Tap } from '../ui';
import { FolderFace, type FolderFaceProps } from './FolderFace';
import { useCountsText } from './useCountsText';

interface Props extends FolderFaceProps {
  onOpen(): void;
  onEdit(): void;
}

export function FolderButton({ onOpen, onEdit, ...face }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spoken } = useCountsText(face.folder, face.counts);
  return (
    <Tap
      aria-label={`${face.name}, ${spoken}`}
      accessibilityActions={[{ name: 'edit', label: t('folders.editFolder') }]}
      onAccessibilityAction={onEdit}
      onPress={onOpen}
      onLongPress={onEdit}
      style={styles.button}
    >
      <FolderFace {...face} />
    </Tap>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  button: { flexGrow: 1, borderRadius: radius.card },
}));
