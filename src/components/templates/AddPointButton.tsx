import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { makeStyles } from '../../theme';
import { Button, IconButton, useTextScale } from '../ui';

interface Props {
  points: number;
  onPress(): void;
}

const WORDS_FROM = 360;

/** Stands beside Save. Where its words would need a line of their own above the keyboard, it is an icon. */
export function AddPointButton({ points, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const room = useWindowDimensions().width / useTextScale();
  const button = {
    icon: 'playlist-plus',
    label: t('resolutions.editor.addPoint'),
    disabled: points >= LIMITS.points,
    onPress,
  } as const;
  return room < WORDS_FROM ? (
    <IconButton {...button} style={styles.icon} />
  ) : (
    <Button grow variant="outline" {...button} />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  icon: { width: 56, backgroundColor: colours.field },
}));
