import { useTranslation } from 'react-i18next';
import type {
  Assignment,
  AssignmentStatus,
} from '../../domain/records/assignment';
import { Button, Row } from '../ui';

interface Props {
  assignment: Assignment;
  asExecutor: boolean;
  onStatus(status: AssignmentStatus): void;
}

/** An executor reports progress. Otherwise the desk cancels, or closes for someone with no account. */
export function AssignmentControls({
  assignment: { status },
  asExecutor,
  onStatus,
}: Props) {
  const { t } = useTranslation();
  if (status === 'done') {
    return (
      <Button
        variant="outline"
        icon="restore"
        label={t('assignments.reopen')}
        onPress={() => onStatus('inProgress')}
      />
    );
  }
  return (
    <Row wrap>
      {!asExecutor ? (
        <Button
          grow
          variant="outline"
          tone="danger"
          label={t('assignments.cancel')}
          onPress={() => onStatus('cancelled')}
        />
      ) : status === 'issued' ? (
        <Button
          grow
          variant="outline"
          icon="progress-clock"
          label={t('assignments.status.inProgress')}
          onPress={() => onStatus('inProgress')}
        />
      ) : null}
      <Button
        grow
        icon="check"
        label={t(asExecutor ? 'assignments.status.done' : 'assignments.close')}
        onPress={() => onStatus('done')}
      />
    </Row>
  );
}
