import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView, type TextInput } from 'react-native';
import { AttachmentField } from '../../components/assignments/AttachmentField';
import { DuePicker } from '../../components/pickers/DuePicker';
import { ExecutorPicker } from '../../components/pickers/ExecutorPicker';
import { TemplateField } from '../../components/templates/TemplateField';
import { TemplateStrip } from '../../components/templates/TemplateStrip';
import { useTemplating } from '../../components/templates/useTemplating';
import {
  Button,
  DiscardGuard,
  Field,
  Notice,
  Screen,
  Section,
} from '../../components/ui';
import { faultyFields } from '../../domain/assignmentForm';
import { LIMITS } from '../../domain/limits';
import type { Point } from '../../domain/records/resolution';
import { EMPTY_POINT } from '../../domain/templates/applyTemplate';
import { useNames } from '../../hooks/useContacts';
import { useRecord } from '../../hooks/useRecords';
import { useUndoable } from '../../components/documents/useUndoable';
import { useWorkspace } from '../../hooks/useWorkspace';
import { issueAssignment } from '../../usecases/assignments/issueAssignment';
import type { ScreenProps } from '../screenSet';

export function NewAssignmentScreen({
  navigation,
  route,
}: ScreenProps<'NewAssignment'>) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const undoable = useUndoable();
  const names = useNames();
  const document = useRecord('document', route.params?.documentId);
  const undone = route.params?.undone;
  const [typedTitle, setTitle] = useState(undone?.title);
  const [point, setPoint] = useState<Point>(undone ?? EMPTY_POINT);
  const [usedIds, setUsedIds] = useState<readonly string[]>([]);
  const [attachments, setAttachments] = useState(undone?.attachments ?? []);
  const [tried, setTried] = useState(false);
  const leaving = useRef(false);
  const titleInput = useRef<TextInput>(null);
  const scroller = useRef<ScrollView>(null);
  const executorsAt = useRef(0);
  const templating = useTemplating({
    kind: 'assignment',
    document,
    points: [point],
    usedIds,
    onChange([first = point], used) {
      setPoint(first);
      setUsedIds(used);
    },
  });

  const title = typedTitle ?? templating.used[0]?.name ?? '';
  const form = {
    ...point,
    title,
    attachments,
    documentId: document?.id ?? null,
  };
  const faults = faultyFields(form);
  const faulty = (field: keyof typeof form) => tried && faults.has(field);

  async function save() {
    setTried(true);
    if (faults.has('title')) {
      titleInput.current?.focus();
    } else if (faults.has('text')) {
      templating.inputs.get(0)?.focus();
    } else if (templating.stopAtBlank()) {
      return;
    } else if (faults.has('executorIds')) {
      scroller.current?.scrollTo({ y: executorsAt.current });
    } else {
      const message = t('assignments.issuedTo', {
        names: names(point.executorIds),
      });
      const onUndone = () =>
        navigation.push('NewAssignment', { ...route.params, undone: form });
      const issue = () => issueAssignment(workspace, form);
      if (await undoable(issue, message, { onUndone })) {
        leaving.current = true;
        navigation.goBack();
      }
    }
  }

  return (
    <Screen
      title={t('assignments.new')}
      onClose={navigation.goBack}
      scrollProps={{ ref: scroller }}
      footer={<Button icon="check" label={t('common.save')} onPress={save} />}
    >
      <DiscardGuard
        dirty={!!title || !!point.text || attachments.length > 0}
        leaving={leaving}
      />
      {document && (
        <Notice
          icon="file-document-outline"
          message={document.title}
          detail={document.number}
        />
      )}
      <TemplateStrip templating={templating} />
      <Field
        ref={titleInput}
        label={t('assignments.titleField')}
        limit={LIMITS.assignmentTitle}
        value={title}
        error={
          faulty('title')
            ? t(
                title.trim()
                  ? 'assignments.problem.titleLong'
                  : 'assignments.problem.title',
              )
            : null
        }
        onChangeText={setTitle}
      />
      <TemplateField
        templating={templating}
        limit={LIMITS.text}
        error={faulty('text') ? t('assignments.problem.text') : null}
      />
      <View
        onLayout={({ nativeEvent }) => {
          executorsAt.current = nativeEvent.layout.y;
        }}
      >
        <Section title={t('pickers.executors')}>
          <ExecutorPicker
            value={point.executorIds}
            error={
              faulty('executorIds') ? t('assignments.problem.executors') : null
            }
            onChange={executorIds => setPoint({ ...point, executorIds })}
          />
        </Section>
      </View>
      <Section title={t('pickers.dueDate')}>
        <DuePicker
          value={point.dueAt}
          onChange={dueAt => setPoint({ ...point, dueAt })}
        />
      </Section>
      <AttachmentField value={attachments} onChange={setAttachments} />
    </Screen>
  );
}
