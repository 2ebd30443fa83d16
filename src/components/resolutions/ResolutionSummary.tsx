import { useTranslation } from 'react-i18next';
import { useGo } from '../../hooks/useGo';
import { useChildren } from '../../hooks/useRecords';
import { useDates } from '../../i18n';
import { Digest } from './Digest';
import { useGist } from './useGist';

/** A line for each of a document's resolutions, which opens it. */
export function ResolutionSummary({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const dates = useDates();
  const gist = useGist();
  const resolutions = [...useChildren('resolution', documentId)].sort((a, b) =>
    a.createdAt < b.createdAt ? -1 : 1,
  );
  return resolutions.map(resolution => (
    <Digest
      key={resolution.id}
      icon={resolution.differsFromId ? 'alert-outline' : 'pencil-outline'}
      tone={resolution.differsFromId ? 'warning' : 'faint'}
      heading={
        resolution.differsFromId
          ? t('resolutions.detail.second')
          : `${t('resolutions.title')} · ${dates.dayAndTime(resolution.createdAt)}`
      }
      kind={t(
        resolution.differsFromId
          ? 'resolutions.detail.secondShort'
          : 'resolutions.title',
      )}
      chevron
      {...gist(resolution)}
      onPress={() =>
        go.navigate('ResolutionDetail', { resolutionId: resolution.id })
      }
    />
  ));
}
