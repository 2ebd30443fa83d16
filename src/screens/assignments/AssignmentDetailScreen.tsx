import { useTranslation } from 'react-i18next';
import { AssignmentDetail } from '../../components/assignments/AssignmentDetail';
import { EmptyState, Screen, Skeleton } from '../../components/ui';
import { useArchivedRecord } from '../../hooks/useArchivedRecord';
import type { ScreenProps } from '../screenSet';

export function AssignmentDetailScreen({
  navigation,
  route,
}: ScreenProps<'AssignmentDetail'>) {
  const { t } = useTranslation();
  const { record: assignment, loading } = useArchivedRecord(
    'assignment',
    route.params.assignmentId,
  );
  return assignment ? (
    <AssignmentDetail key={assignment.id} assignment={assignment} />
  ) : (
    <Screen title={t('assignments.one')} onBack={navigation.goBack}>
      {loading ? (
        <Skeleton cards={2} />
      ) : (
        <EmptyState
          icon="clipboard-remove-outline"
          title={t('assignments.gone')}
        />
      )}
    </Screen>
  );
}
