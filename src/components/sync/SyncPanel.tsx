import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles } from '../../theme';
import { Button, Card, Row, Txt } from '../ui';
import { SyncBadge } from './SyncBadge';
import { SyncTrouble } from './SyncTrouble';

/** Home's card: the badge, how much opens offline, and below them `children`. */
export function SyncPanel({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sync, files } = useWorkspace();
  const { failed } = useSignal(sync.summary);
  const { ready, total } = useSignal(files.readiness);
  return (
    <Card style={styles.card}>
      <Row spread wrap style={styles.line}>
        <SyncBadge />
        {failed && (
          <Button
            variant="text"
            label={t('common.retry')}
            onPress={() => sync.flush()}
          />
        )}
        {total > 0 && (
          <Txt size="caption" tone="faint">
            {t('sync.ready', { ready, total })}
          </Txt>
        )}
      </Row>
      <SyncTrouble />
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { paddingVertical: space.gap, gap: space.gap },
  // The badge's touch target reaches into the card's padding.
  line: { marginVertical: -space.sm, rowGap: 0 },
}));
