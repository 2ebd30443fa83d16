import { useTranslation } from 'react-i18next';
import { useGo } from '../../hooks/useGo';
import { useMe } from '../../hooks/useRecords';
import { Card, ListRow } from '../ui';
import { useToTranscribe } from './useToTranscribe';

/** The assistant's way from home to the resolutions that wait to be typed out. */
export function ToTranscribeTile() {
  const { t } = useTranslation();
  const go = useGo();
  const { role } = useMe();
  const count = useToTranscribe().length;
  return role === 'assistant' && count > 0 ? (
    <Card flush>
      <ListRow
        chevron
        icon="keyboard-outline"
        title={t('resolutions.transcript.title')}
        subtitle={t('resolutions.transcript.waiting', { count })}
        onPress={() => go.navigate('ToTranscribe')}
      />
    </Card>
  ) : null;
}
