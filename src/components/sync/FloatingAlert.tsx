import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useLook } from '../../theme';
import { Button, Card, Icon, LockedContext, Row, Txt, useSpoken } from '../ui';

/** Leaves the screen's own bar, and so Back, within reach. */
const BAR_HEIGHT = 64;

interface Props {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/** News that lies over whichever screen is open, until the user dismisses it. */
export function FloatingAlert({ title, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours } = useLook();
  const insets = useSafeAreaInsets();
  const locked = useContext(LockedContext);
  useSpoken(title);

  return locked ? null : (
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
          {children}
        </ScrollView>
        <Button
          variant="outline"
          label={t('sync.dismiss')}
          onPress={() => onDismiss()}
        />
      </Card>
    </View>
  );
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
