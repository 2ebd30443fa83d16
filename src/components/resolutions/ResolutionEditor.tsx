import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { isBlank } from '../../domain/resolutions/form';
import { EMPTY_POINT } from '../../domain/templates/applyTemplate';
import { useMe, useRecord } from '../../hooks/useRecords';
import { makeStyles } from '../../theme';
import { AddPointButton } from '../templates/AddPointButton';
import { TemplateStrip } from '../templates/TemplateStrip';
import { useTemplating } from '../templates/useTemplating';
import {
  Button,
  Card,
  ConfirmDialog,
  IconButton,
  Notice,
  Row,
  Screen,
  Txt,
} from '../ui';
import { EditorNotices } from './EditorNotices';
import { InkField } from './InkField';
import { PointList } from './PointList';
import { SavedMark } from './SavedMark';
import { usePageScroll } from './usePageScroll';
import { useResolutionForm } from './useResolutionForm';
import { VoiceField } from './VoiceField';

interface Props {
  document: Doc;
  draftId?: string;
  templateId?: string;
  /** Also called after Save. */
  onClose(): void;
  /** Given where the document is not in view beside the editor. */
  onShowDocument?(): void;
}

/** How wide the editor is beside a document. */
export const EDITOR_WIDTH = 420;

export const ResolutionEditor = (props: Props) => (
  <Editor key={`${props.document.id}/${props.draftId}`} {...props} />
);

function Editor({
  document,
  draftId,
  templateId,
  onClose,
  onShowDocument,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { role } = useMe();
  const control = useResolutionForm({ document, draftId });
  const { form, change, status, saving, fault } = control;
  const { points } = form;
  const draft = useRecord('resolutionDraft', form.draftId);
  const page = usePageScroll();
  const [startingOver, setStartingOver] = useState(false);

  // An autosave may hold this template already, from when it was last opened.
  const [startWith] = useState(
    form.templateId === templateId && !isBlank(form) ? undefined : templateId,
  );
  const templating = useTemplating({
    kind: 'resolution',
    document,
    points,
    usedIds: form.usedIds,
    onChange: (next, usedIds) =>
      change({
        points: next,
        usedIds,
        templateId: templateId ?? form.templateId,
      }),
    startWith,
  });

  const [focus, setFocus] = useState<{ index: number }>();
  useEffect(() => {
    if (focus) {
      templating.inputs.get(focus.index)?.focus();
    }
  }, [focus, templating.inputs]);

  function addPoint() {
    void change({ points: [...points, EMPTY_POINT] });
    setFocus({ index: points.length });
  }

  async function save() {
    if (templating.stopAtBlank()) {
      return;
    }
    const outcome = await control.save();
    if (outcome === 'saved') {
      onClose();
    } else if (outcome && outcome.kind !== 'empty') {
      setFocus({ index: outcome.index });
    }
  }

  const nobody = points.every(point => point.executorIds.length === 0);
  return (
    <Screen
      pane
      title={t(
        role === 'manager'
          ? 'resolutions.title'
          : 'resolutions.editor.draftTitle',
      )}
      subtitle={onShowDocument && `${document.number} · ${document.title}`}
      onClose={onClose}
      actions={
        <>
          {status === 'saved' && <SavedMark />}
          {onShowDocument && (
            <IconButton
              icon="file-document-outline"
              label={t('resolutions.editor.showDocument')}
              onPress={onShowDocument}
            />
          )}
        </>
      }
      scrollProps={{ ...page.scrollProps, contentContainerStyle: styles.page }}
      footer={
        <>
          <EditorNotices
            document={document}
            control={control}
            onStartOver={() => setStartingOver(true)}
          />
          {/* The hand that writes rests about here. */}
          <Row wrap style={page.writing && styles.inert}>
            <AddPointButton points={points.length} onPress={addPoint} />
            <Button
              grow
              icon="check"
              label={t('common.save')}
              busy={saving}
              onPress={save}
            />
          </Row>
        </>
      }
    >
      {draft?.status === 'returned' && draft.remark ? (
        <Notice
          tone="warning"
          icon="keyboard-return"
          message={t('resolutions.draft.returned')}
          detail={draft.remark}
        />
      ) : null}
      <TemplateStrip templating={templating} />
      <PointList control={control} templating={templating} />
      <InkField control={control} {...page.pad} />
      <Card style={styles.voice}>
        <VoiceField control={control} />
      </Card>
      {!isBlank(form) && (
        <Row spread wrap>
          <Txt size="caption" tone="faint" style={styles.hint}>
            {nobody && !fault ? t('resolutions.editor.noExecutor') : ''}
          </Txt>
          <Button
            variant="text"
            tone="secondary"
            label={t('resolutions.editor.startOver')}
            onPress={() => setStartingOver(true)}
          />
        </Row>
      )}
      {control.studio}
      <ConfirmDialog
        danger
        visible={startingOver}
        title={t('resolutions.editor.startOverTitle')}
        message={t('resolutions.editor.startOverMessage')}
        confirmLabel={t('common.discard')}
        onCancel={() => setStartingOver(false)}
        onConfirm={() => {
          setStartingOver(false);
          templating.reset();
          void control.startOver();
        }}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  page: { gap: space.gap },
  voice: { padding: space.gap },
  hint: { flex: 1, minWidth: 120 },
  inert: { pointerEvents: 'none' },
}));
