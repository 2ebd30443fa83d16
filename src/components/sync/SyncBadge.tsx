import { useTranslation } from 'react-i18next';
import { useGo } from '../../hooks/useGo';
import { makeStyles } from '../../theme';
import { Icon, Tap, Txt } from '../ui';
import { useSyncStatus } from './useSyncStatus';

const LOOKS = {
  failed: { icon: 'cloud-alert-outline', tone: 'danger' },
  offlinePending: { icon: 'cloud-off-outline', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'faint' },
  pending: { icon: 'cloud-upload-outline', tone: 'brand' },
  online: { icon: 'cloud-check-outline', tone: 'brand' },
} as const;

/** Online, offline, pending or failed. It opens the list of what is waiting. */
export function SyncBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  const { state, status, pending, failed } = useSyncStatus();
  const { icon, tone } = LOOKS[state];
  return (
    <Tap
      aria-label={t(pending > 0 ? 'sync.badge.label' : 'sync.badge.idleLabel', {
        status,
      })}
      onPress={() => go.navigate('Waiting')}
      style={styles.badge}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Txt
        size="small"
        bold
        tone={failed ? 'danger' : 'text'}
        style={styles.status}
      >
        {status}
      </Txt>
      <Icon name="chevron-right" size={16} tone="faint" />
    </Tap>
  );
}

const useStyles = makeStyles(({ space, target }) => ({
  badge: {
    minHeight: target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  status: { flexShrink: 1, marginLeft: space.xs },
}));
