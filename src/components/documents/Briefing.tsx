import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { holdTaps } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import { DraftNotice } from '../resolutions/DraftNotice';
import { ResolutionSummary } from '../resolutions/ResolutionSummary';
import { Icon, IconButton, Row, Tap, Txt } from '../ui';
import type { EditorStart } from './useReading';

interface Props {
  document: Doc;
  /** The note and the draft fit side by side. */
  roomy: boolean;
  /** The note gets one line. */
  terse: boolean;
  /** Absent once the note no longer matters. */
  onReadNote?(): void;
  onEdit(start: EditorStart): void;
}

/** What has been written about the open document: a resolution, or the assistant's note and draft. */
export function Briefing({
  document,
  roomy,
  terse,
  onReadNote,
  onEdit,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [putAway, setPutAway] = useState<string>();
  const { id, note, status } = document;

  const noted = note && note !== putAway && onReadNote && (
    <Row style={[styles.note, roomy && styles.beside]}>
      <Tap
        aria-label={`${t('documents.viewer.noteFrom')}: ${note}`}
        style={styles.opener}
        onPress={onReadNote}
      >
        <Icon name="message-text-outline" size={16} tone="secondary" />
        <Txt
          size="small"
          tone="secondary"
          numberOfLines={terse ? 1 : 2}
          style={styles.words}
        >
          {note}
        </Txt>
      </Tap>
      <IconButton
        icon="close"
        size={18}
        tone="faint"
        label={t('documents.viewer.hideNote')}
        onPress={() => {
          holdTaps();
          setPutAway(note);
        }}
      />
    </Row>
  );
  const draft = status !== 'done' && (
    <DraftNotice document={document} onEdit={draftId => onEdit({ draftId })} />
  );

  return (
    <>
      <ResolutionSummary documentId={id} />
      {roomy && noted ? (
        <Row>
          {noted}
          <View style={styles.draft}>{draft}</View>
        </Row>
      ) : (
        <>
          {noted || null}
          {draft}
        </>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours, space, radius, target }) => ({
  note: {
    gap: 0,
    borderRadius: radius.control,
    backgroundColor: colours.field,
  },
  beside: { flex: 1, alignSelf: 'stretch' },
  draft: { maxWidth: '60%' },
  opener: {
    flex: 1,
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 2,
    paddingLeft: space.gap,
  },
  words: { flex: 1 },
}));
