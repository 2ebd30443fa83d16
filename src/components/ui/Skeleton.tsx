import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Card } from './Card';

/** Grey cards that hold a list's place while it loads. */
export function Skeleton({ cards = 3 }: { cards?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={[styles.bar, styles.short]} />
          <View style={styles.bar} />
          <View style={[styles.bar, styles.medium]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space, radius }) => ({
  list: { gap: space.gap },
  bar: {
    height: 14,
    borderRadius: radius.round,
    backgroundColor: colours.line,
  },
  short: { width: '30%' },
  medium: { width: '60%' },
}));
