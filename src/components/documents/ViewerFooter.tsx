import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useMe } from '../../hooks/useRecords';
import { makeStyles } from '../../theme';
import { DictateChip } from '../resolutions/DictateChip';
import { DraftNotice } from '../resolutions/DraftNotice';
import { ResolutionSummary } from '../resolutions/ResolutionSummary';
import { PinnedTemplates } from '../templates/PinnedTemplates';
import { PillRow, Tap } from '../ui';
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
  onEdit(start: EditorStart): void;
  onDictate(): void;
}

export function ViewerFooter({
  document,
  actions,
  steps,
  onEdit,
  onDictate,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { role } = useMe();
  const { id, note, status } = document;
  const open = status !== 'done';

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
            {role === 'manager' && <DictateChip onPress={onDictate} />}
            <PinnedTemplates
              documents={[document]}
              onEdit={(_, templateId) => onEdit({ templateId })}
            />
          </PillRow>
        )}
        {actions && <OtherActions actions={actions} />}
      </ScrollView>
      <MainAction document={document} main={actions?.main} steps={steps} />
    </Guarded>
  );
}

const useStyles = makeStyles(({ space, target }) => ({
  stack: { gap: space.sm },
  upper: { flexGrow: 0, marginHorizontal: -space.md },
  content: { gap: space.sm, paddingHorizontal: space.md },
  note: { minHeight: target, justifyContent: 'center' },
}));
