import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFromDesk, isOpenAssignment } from '../../domain/assignments';
import { fitsIn } from '../../domain/characters';
import { LIMITS } from '../../domain/limits';
import type {
  Assignment,
  AssignmentStatus,
} from '../../domain/records/assignment';
import { useNames } from '../../hooks/useContacts';
import { useGo } from '../../hooks/useGo';
import { useMe } from '../../hooks/useRecords';
import { useSaving } from '../ui/useSaving';
import { useUndoable } from '../documents/useUndoable';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useDates } from '../../i18n';
import { updateAssignment } from '../../usecases/assignments/updateAssignment';
import { DuePicker } from '../pickers/DuePicker';
import { InkAndVoice } from '../resolutions/InkAndVoice';
import { SaveAsTemplateButton } from '../templates/SaveAsTemplateButton';
import { Button, Card, DiscardGuard, Field, Screen, Section, Txt } from '../ui';
import { AssignmentControls } from './AssignmentControls';
import { AssignmentHeading } from './AssignmentHeading';
import { DocumentLink } from './DocumentLink';
import { MediaPicture } from './MediaPicture';

export function AssignmentDetail({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const go = useGo();
  const me = useMe();
  const names = useNames();
  const dates = useDates();
  const undoable = useUndoable();
  const { attempt } = useSaving();
  const leaving = useRef(false);
  const [typed, setTyped] = useState<string>();
  const {
    id,
    title,
    text,
    authorId,
    executorIds,
    responsibleId,
    documentId,
    attachments = [],
    status,
  } = assignment;

  const comment = typed ?? assignment.comment ?? '';
  const unsaved = comment.trim() !== (assignment.comment ?? '').trim();
  const tooLong = !fitsIn(comment.trim(), LIMITS.comment);

  async function saveComment(): Promise<boolean> {
    const saved =
      !tooLong &&
      (await attempt(() =>
        updateAssignment(workspace, id, { comment: comment.trim() || null }),
      ));
    if (saved) {
      setTyped(undefined);
    }
    return saved;
  }

  // The comment is its own item, so that undoing the status keeps it.
  async function setStatus(next: AssignmentStatus) {
    if (!unsaved || (await saveComment())) {
      await undoable(
        () => updateAssignment(workspace, id, { status: next }),
        `${t(`assignments.status.${next}`)} · ${title}`,
      );
    }
  }

  const setDue = (dueAt: string | null) =>
    undoable(
      () => updateAssignment(workspace, id, { dueAt }),
      dueAt
        ? t('assignments.due', { date: dates.weekday(dueAt) })
        : t('assignments.noDue'),
    );

  return (
    <Screen
      title={t('assignments.one')}
      onBack={go.goBack}
      actions={<SaveAsTemplateButton from={{ entity: 'assignment', id }} />}
      footer={
        status !== 'cancelled' && (
          <AssignmentControls
            assignment={assignment}
            asExecutor={executorIds.includes(me.id)}
            onStatus={setStatus}
          />
        )
      }
    >
      <DiscardGuard dirty={unsaved} leaving={leaving} />
      <Card>
        <AssignmentHeading assignment={assignment} />
        {text.trim() && text.trim() !== title ? (
          <Txt selectable>{text}</Txt>
        ) : null}
        <Txt size="small" tone="faint">
          {[
            t('assignments.fromName', { name: names([authorId]) }),
            t('assignments.toNames', { names: names(executorIds) }),
            ...(responsibleId && responsibleId !== executorIds[0]
              ? [`${t('pickers.responsible')}: ${names([responsibleId])}`]
              : []),
          ].join('\n')}
        </Txt>
      </Card>
      <InkAndVoice record={assignment} />
      {documentId && isFromDesk(me, assignment) && (
        <DocumentLink documentId={documentId} />
      )}
      {attachments.length > 0 && (
        <Section title={t('assignments.attachments')}>
          {attachments.map(file => (
            <MediaPicture key={file.mediaKey} file={file} />
          ))}
        </Section>
      )}
      {isFromDesk(me, assignment) && isOpenAssignment(assignment) && (
        <Section title={t('pickers.dueDate')}>
          <DuePicker value={assignment.dueAt} onChange={setDue} />
        </Section>
      )}
      <Field
        multiline
        label={t('assignments.comment')}
        value={comment}
        error={tooLong ? t('assignments.problem.comment') : null}
        onChangeText={setTyped}
      />
      {unsaved && (
        <Button
          variant="outline"
          label={t('assignments.saveComment')}
          onPress={saveComment}
        />
      )}
    </Screen>
  );
}
