import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useMe } from '../../hooks/useRecords';
import { makeStyles } from '../../theme';
import { DictateChip } from '../resolutions/DictateChip';
import { DraftNotice } from '../resolutions/DraftNotice';
import { ResolutionSummary } from '../resolutions/ResolutionSummary';
import { PinnedTemplates } from '../templates/PinnedTemplates';
import { Pill, PillRow, Row, Tap, useTextScale } from '../ui';
import { Aside } from './Aside';
import { Guarded } from './Guarded';
import { MainAction, type Steps } from './MainAction';
import { OtherActions } from './OtherActions';
import type { DocumentActions } from './useDocumentActions';
import type { EditorStart } from './useReading';

/** The note, draft and chips scroll past this share of the window, so that the page stays in view. */
const MOST_OF_WINDOW = 0.3;
/** In a lower window, or with larger text, the lesser actions scroll with them. */
const FIXED_FROM = 560;

interface Props {
  document: Doc;
  /** Absent for a document that is known to be done. */
  actions?: DocumentActions;
  steps?: Steps;
  /** There is room for all the actions in one line. */
  roomy: boolean;
  onEdit(start: EditorStart): void;
  onDictate(): void;
}

export function ViewerFooter({
  document,
  actions,
  steps,
  roomy,
  onEdit,
  onDictate,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const cramped = height < FIXED_FROM * useTextScale();
  const { role } = useMe();
  const { id, note, status } = document;
  const open = status !== 'done';
  const others = actions && <OtherActions actions={actions} />;

  return (
    <Guarded>
      <ScrollView
        style={[styles.upper, { maxHeight: height * MOST_OF_WINDOW }]}
        contentContainerStyle={styles.content}
      >
        <ResolutionSummary documentId={id} />
        {note && actions ? (
          <Tap
            aria-label={`${t('documents.viewer.noteFrom')}: ${note}`}
            style={styles.note}
            onPress={actions.details.run}
          >
            <Aside icon="message-text-outline" lines={2}>
              {note}
            </Aside>
          </Tap>
        ) : null}
        {open && (
          <DraftNotice
            document={document}
            onEdit={draftId => onEdit({ draftId })}
          />
        )}
        {open && actions?.resolves && (
          <PillRow scroll bleed>
            {actions.write && (
              <Pill
                icon={actions.write.icon}
                label={actions.write.label}
                onPress={actions.write.run}
              />
            )}
            {role === 'manager' && <DictateChip onPress={onDictate} />}
            <PinnedTemplates
              documents={[document]}
              onEdit={(_, templateId) => onEdit({ templateId })}
            />
          </PillRow>
        )}
        {!roomy && cramped && others}
        {/* Leaves a gap above the main action only if there is something to part it from. */}
        <View />
      </ScrollView>
      <Row style={styles.line}>
        {roomy && <View style={styles.half}>{others}</View>}
        <View style={styles.half}>
          {!roomy && !cramped && others}
          <MainAction document={document} main={actions?.main} steps={steps} />
        </View>
      </Row>
    </Guarded>
  );
}

const useStyles = makeStyles(({ space, target }) => ({
  line: { gap: space.lg },
  half: { flex: 1, gap: space.sm },
  upper: { flexGrow: 0, marginHorizontal: -space.md },
  content: { gap: space.sm, paddingHorizontal: space.md },
  note: { minHeight: target, justifyContent: 'center' },
}));
