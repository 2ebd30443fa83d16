import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useMe } from '../../hooks/useRecords';
import { makeStyles } from '../../theme';
import { DictateChip } from '../resolutions/DictateChip';
import { DraftNotice } from '../resolutions/DraftNotice';
import { ResolutionSummary } from '../resolutions/ResolutionSummary';
import { PinnedTemplates } from '../templates/PinnedTemplates';
import { Pill, PillRow, Row, Tap } from '../ui';
import { Aside } from './Aside';
import { Guarded } from './Guarded';
import { MainAction, type Steps } from './MainAction';
import { OtherActions } from './OtherActions';
import type { DocumentActions } from './useDocumentActions';
import type { EditorStart } from './useReading';

/** With large text or a phone on its side, all but the main action scrolls, so that the page stays in view. */
const MOST_OF_WINDOW = 0.28;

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
  const { role } = useMe();
  const { id, note, status } = document;
  const open = status !== 'done';
  const others = actions && <OtherActions actions={actions} />;

  return (
    <Guarded style={styles.stack}>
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
        {!roomy && others}
      </ScrollView>
      <Row style={styles.line}>
        {roomy && <View style={styles.half}>{others}</View>}
        <View style={styles.half}>
          <MainAction document={document} main={actions?.main} steps={steps} />
        </View>
      </Row>
    </Guarded>
  );
}

const useStyles = makeStyles(({ space, target }) => ({
  stack: { gap: space.sm },
  line: { gap: space.lg },
  half: { flex: 1, gap: space.sm },
  upper: { flexGrow: 0, marginHorizontal: -space.md },
  content: { gap: space.sm, paddingHorizontal: space.md },
  note: { minHeight: target, justifyContent: 'center' },
}));
