import { useTranslation } from 'react-i18next';
import { ResolutionEditor } from '../../components/resolutions/ResolutionEditor';
import { EmptyState, Screen } from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../screenSet';

export function ResolutionEditorScreen({
  navigation,
  route,
}: ScreenProps<'ResolutionEditor'>) {
  const { t } = useTranslation();
  const { documentId, ...start } = route.params;
  const document = useRecord('document', documentId);
  if (!document) {
    return (
      <Screen title={t('resolutions.title')} onClose={navigation.goBack}>
        <EmptyState
          icon="file-remove-outline"
          title={t('documents.viewer.gone')}
          hint={t('documents.viewer.goneHint')}
        />
      </Screen>
    );
  }
  return (
    <ResolutionEditor
      {...start}
      document={document}
      onClose={navigation.goBack}
    />
  );
}
