import { useTranslation } from 'react-i18next';
import { Card, Notice } from '../ui';
import { InkView } from './InkView';
import { useStoredInk } from './useStoredInk';

export function StoredInkView({ inkKey }: { inkKey: string }) {
  const { t } = useTranslation();
  const ink = useStoredInk(inkKey);
  if (typeof ink === 'string') {
    return (
      <Notice
        icon={ink === 'away' ? 'cloud-off-outline' : 'draw'}
        message={t(
          ink === 'loading' ? 'common.loading' : `resolutions.ink.${ink}`,
        )}
      />
    );
  }
  return (
    <Card flush>
      <InkView strokes={ink} label={t('resolutions.ink.title')} />
    </Card>
  );
}
