import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles, useLook } from '../../theme';
import { Button, Card, Icon, LockedContext, Row, Txt } from '../ui';
import { OvertakenLines } from './OvertakenLines';

/** Leaves the screen's own bar, and so Back, within reach. */
const BAR_HEIGHT = 64;

/** Tells of decisions that came second, over whichever screen is open by then. */
export function OvertakenBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours } = useLook();
  const insets = useSafeAreaInsets();
  const locked = useContext(LockedContext);
  const { outbox } = useWorkspace();
  const news = useSignal(outbox.overtaken).filter(({ seen }) => !seen);
  const latest = locked ? undefined : news[news.length - 1];
  const title = t('sync.processed.title');

  useEffect(() => {
    // iOS has no live regions.
    if (latest && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [latest, title]);

  return latest ? (
    <View
      pointerEvents="box-none"
      style={[styles.dock, { top: insets.top + BAR_HEIGHT }]}
    >
      <Card
        role="alert"
        aria-live="assertive"
        edge={colours.danger}
        style={styles.card}
      >
        <Row>
          <Icon name="alert-circle-outline" size={20} tone="danger" />
          <Txt bold style={styles.title}>
            {title}
          </Txt>
        </Row>
        <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
          {news.map(notice => (
            <OvertakenLines key={notice.documentId} notice={notice} />
          ))}
          {news.some(({ comment }) => comment) && (
            <Txt size="caption" tone="faint">
              {t('sync.processed.kept')}
            </Txt>
          )}
        </ScrollView>
        <Button
          variant="outline"
          label={t('sync.processed.dismiss')}
          onPress={() => outbox.markSeen()}
        />
      </Card>
    </View>
  ) : null;
}

const useStyles = makeStyles(({ space, floating }) => ({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    height: '60%',
    alignItems: 'center',
  },
  card: { width: '100%', maxWidth: 480, flexShrink: 1, ...floating },
  title: { flex: 1 },
  list: { gap: space.gap },
}));
