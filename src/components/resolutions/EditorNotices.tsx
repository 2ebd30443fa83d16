import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { isBehind } from '../../domain/resolutions/form';
import { useMe, useRecord } from '../../hooks/useRecords';
import { Notice } from '../ui';
import type { FormControl } from './useResolutionForm';

interface Props {
  document: Doc;
  control: FormControl;
  onStartOver(): void;
}

/** Whatever can come or go during writing. It belongs in the footer, where it cannot move the paper. */
export function EditorNotices({ document, control, onStartOver }: Props) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { form, status, saving, fault } = control;
  const draft = useRecord('resolutionDraft', form.draftId);
  return (
    <>
      {status === 'failed' && (
        <Notice tone="danger" message={t('resolutions.editor.notSaved')} />
      )}
      {fault && fault.kind !== 'tooLong' && (
        <Notice tone="danger" message={fault.message} />
      )}
      {draft && !saving && isBehind(form, draft) && (
        <Notice
          tone="warning"
          message={t('resolutions.draft.changed')}
          action={{
            label: t('resolutions.draft.takeNew'),
            onPress: onStartOver,
          }}
        />
      )}
      {document.status === 'done' && !saving && (
        <Notice
          message={t(
            role === 'manager'
              ? 'resolutions.editor.alreadyDone'
              : 'resolutions.draft.tooLate',
          )}
        />
      )}
    </>
  );
}
