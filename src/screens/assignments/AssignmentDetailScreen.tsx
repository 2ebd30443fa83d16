import { useTranslation } from 'react-i18next';
import { AssignmentDetail } from '../../components/assignments/AssignmentDetail';
import { EmptyState, Screen } from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../screenSet';

export function AssignmentDetailScreen({
  navigation,
  route,
}: ScreenProps<'AssignmentDetail'>) {
  const { t } = useTranslation();
  const assignment = useRecord('assignment', route.params.assignmentId);
  return assignment ? (
    <AssignmentDetail assignment={assignment} />
  ) : (
    <Screen title={t('assignments.one')} onBack={navigation.goBack}>
      <EmptyState
        icon="clipboard-remove-outline"
        title={t('assignments.gone')}
      />
    </Screen>
  );
}
