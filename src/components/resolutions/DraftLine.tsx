import { useTranslation } from 'react-i18next';
import { shorten } from '../../domain/characters';
import type { ResolutionDraft } from '../../domain/records/resolution';
import { useMe } from '../../hooks/useRecords';
import { Aside } from '../documents/Aside';
import { useGist } from './useGist';

/** A draft on a document's card. It names the executors, since one tap there issues it. */
export function DraftLine({ draft }: { draft: ResolutionDraft }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { what, who } = useGist()(draft);
  const own = role === 'assistant' ? 'ownLine' : 'line';
  return draft.status === 'returned' ? (
    <Aside icon="keyboard-return" lines={3}>
      {t('resolutions.draft.returnedLine', { gist: draft.remark ?? what })}
    </Aside>
  ) : (
    <Aside icon="account-edit-outline">
      {t(`resolutions.draft.${own}`, { gist: what })}
      {who && `\n${shorten(who, 120)}`}
    </Aside>
  );
}
