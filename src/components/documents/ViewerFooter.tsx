import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useMe } from '../../hooks/useRecords';
import { makeStyles } from '../../theme';
import { DictateChip } from '../resolutions/DictateChip';
import { PinnedTemplates } from '../templates/PinnedTemplates';
import { PillRow, Row, useLow, useSideways, useTextScale } from '../ui';
import { ActionPills } from './ActionPills';
import { Briefing } from './Briefing';
import { Guarded } from './Guarded';
import { LARGE_TEXT } from './looks';
import { MainAction, type Steps } from './MainAction';
import { NoActionsNotice } from './NoActionsNotice';
import { OtherActions } from './OtherActions';
import type { DocumentActions } from './useDocumentActions';
import { useHoldOnChange } from './useHoldOnChange';
import type { EditorStart } from './useReading';

/** What stands above the buttons scrolls past this share of the window, so that the page stays in view. */
const MOST_OF_WINDOW = 0.3;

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

/** What to do with the open document: below its pages, or beside them on a phone that is held sideways. */
export function ViewerFooter({
  document,
  actions,
  steps,
  roomy,
  onEdit,
  onDictate,
}: Props) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const sideways = useSideways();
  const low = useLow();
  const largeText = useTextScale() > LARGE_TEXT;
  const { role } = useMe();
  // A draft that arrives, changes or is withdrawn changes what the main action sends.
  useHoldOnChange(actions?.draft?.updatedAt);
  const resolves = document.status !== 'done' && actions?.resolves;
  // The lesser actions join the pills where a row of their own would cost too much of the page.
  const asPills =
    !roomy &&
    ((low && largeText) || (resolves && (low || Boolean(actions.draft))));
  const others = actions && !asPills && <OtherActions actions={actions} />;

  return (
    <Guarded style={sideways && styles.column}>
      <ScrollView
        style={[
          styles.upper,
          !sideways && { maxHeight: height * MOST_OF_WINDOW },
        ]}
        contentContainerStyle={styles.content}
      >
        <Briefing
          document={document}
          roomy={roomy}
          onReadNote={actions?.details.run}
          onEdit={onEdit}
        />
        {actions && <NoActionsNotice actions={actions} />}
        {actions && (resolves || asPills) && (
          <PillRow scroll={!sideways} bleed>
            {resolves && <ActionPills items={[actions.write]} />}
            {resolves && role === 'manager' && (
              <DictateChip onPress={onDictate} />
            )}
            {asPills && <ActionPills items={actions.others} />}
            {asPills && <ActionPills iconOnly items={actions.extras} />}
            {resolves && (
              <PinnedTemplates
                documents={[document]}
                onEdit={(_, templateId) => onEdit({ templateId })}
              />
            )}
          </PillRow>
        )}
        {/* Leaves a gap above the buttons only if there is something to part them from. */}
        <View />
      </ScrollView>
      <Row style={styles.line}>
        {roomy && <View style={styles.half}>{others}</View>}
        <View style={styles.half}>
          {!roomy && others}
          <MainAction document={document} main={actions?.main} steps={steps} />
        </View>
      </Row>
    </Guarded>
  );
}

const useStyles = makeStyles(({ space }) => ({
  column: { flex: 1, justifyContent: 'space-between' },
  line: { gap: space.lg },
  half: { flex: 1, gap: space.sm },
  upper: { flexGrow: 0, marginHorizontal: -space.md },
  content: { gap: space.sm, paddingHorizontal: space.md },
}));
