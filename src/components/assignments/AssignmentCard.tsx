import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../domain/records/assignment';
import { useNames } from '../../hooks/useContacts';
import { useGo } from '../../hooks/useGo';
import { useMe } from '../../hooks/useRecords';
import { makeStyles, useLook } from '../../theme';
import { Aside } from '../documents/Aside';
import { Card, Icon, Row, Tap, Txt } from '../ui';
import { AssignmentHeading } from './AssignmentHeading';
import { STATUS_TONE } from './status';

function AssignmentCardBody({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { colours } = useLook();
  const styles = useStyles();
  const go = useGo();
  const me = useMe();
  const names = useNames();
  const {
    id,
    authorId,
    executorIds,
    status,
    inkKey,
    audioKey,
    attachments,
    comment,
    transcript,
  } = assignment;
  const others = executorIds.filter(executorId => executorId !== me.id);
  const people = [
    authorId !== me.id &&
      t('assignments.fromName', { name: names([authorId]) }),
    others.length > 0 && t('assignments.toNames', { names: names(others) }),
  ];
  return (
    <Tap
      style={styles.row}
      onPress={() => go.navigate('AssignmentDetail', { assignmentId: id })}
    >
      <Card edge={colours[STATUS_TONE[status]]}>
        <AssignmentHeading assignment={assignment} />
        {transcript ? (
          <Txt size="small" numberOfLines={2}>
            {transcript}
          </Txt>
        ) : null}
        <Row>
          <Txt size="small" tone="faint" style={styles.people}>
            {people.filter(Boolean).join(' · ')}
          </Txt>
          {inkKey && <Icon name="draw" size={18} tone="faint" />}
          {audioKey && (
            <Icon name="microphone-outline" size={18} tone="faint" />
          )}
          {attachments?.length ? (
            <Icon name="paperclip" size={18} tone="faint" />
          ) : null}
        </Row>
        {comment ? (
          <Aside icon="comment-text-outline" lines={2}>
            {comment}
          </Aside>
        ) : null}
      </Card>
    </Tap>
  );
}

export const AssignmentCard = memo(AssignmentCardBody);

const useStyles = makeStyles(({ space }) => ({
  row: { marginBottom: space.gap },
  people: { flex: 1 },
}));
