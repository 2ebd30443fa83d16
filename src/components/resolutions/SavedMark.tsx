import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon, Txt, useTextScale } from '../ui';

/** Says that the autosave is up to date. With large text or a small phone it is a tick, which leaves the title its room. */
export function SavedMark() {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = t('resolutions.editor.saved');
  const room = useWindowDimensions().width / useTextScale();
  return room < 350 ? (
    <View accessible role="img" aria-label={words}>
      <Icon name="check" size={16} tone="faint" />
    </View>
  ) : (
    <Txt size="caption" tone="faint" style={styles.words}>
      {words}
    </Txt>
  );
}

const useStyles = makeStyles(({ space }) => ({
  words: { marginRight: space.sm },
}));
