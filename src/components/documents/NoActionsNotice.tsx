import { useTranslation } from 'react-i18next';
import { useGo } from '../../hooks/useGo';
import { useMe } from '../../hooks/useRecords';
import { Notice } from '../ui';
import type { DocumentActions } from './useDocumentActions';

/** Shows only when Settings hides every action for the document. */
export function NoActionsNotice({ actions }: { actions: DocumentActions }) {
  const { t } = useTranslation();
  const go = useGo();
  const { role } = useMe();
  return (
    role === 'manager' &&
    !actions.main &&
    actions.others.length === 0 && (
      <Notice
        icon="eye-off-outline"
        message={t('documents.viewer.allHidden')}
        action={{
          label: t('documents.viewer.openSettings'),
          onPress: () => go.navigate('ButtonSettings'),
        }}
      />
    )
  );
}
