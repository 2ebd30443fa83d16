import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { makeStyles } from '../../theme';
import { Row, useLow, useSideways, useTextScale } from '../ui';
import { Briefing } from './Briefing';
import { Guarded } from './Guarded';
import { LARGE_TEXT } from './looks';
import { MainAction, type Steps } from './MainAction';
import { NoActionsNotice } from './NoActionsNotice';
import { OtherActions } from './OtherActions';
import { QuickPills } from './QuickPills';
import type { DocumentActions } from './useDocumentActions';
import { useHoldOnChange } from './useHoldOnChange';
import type { EditorStart } from './useReading';

/** The note and the draft scroll past this share of the window, so that the page stays in view. */
const MOST_OF_WINDOW = 0.24;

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
  // A draft that arrives, changes or is withdrawn changes what the main action sends.
  useHoldOnChange(actions?.draft?.updatedAt);
  const resolves = document.status !== 'done' && Boolean(actions?.resolves);
  // The lesser actions join the pills where a row of their own would cost too much of the page.
  const asPills = !roomy && low && (largeText || resolves);
  const others = actions && !asPills && <OtherActions actions={actions} />;
  const pills = actions && (resolves || asPills) && (
    <QuickPills
      document={document}
      actions={actions}
      resolves={resolves}
      lesser={asPills}
      onEdit={onEdit}
      onDictate={onDictate}
    />
  );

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
          terse={low && largeText}
          onReadNote={actions?.details.run}
          onEdit={onEdit}
        />
        {actions && <NoActionsNotice actions={actions} />}
        {sideways && pills}
        {/* Leaves a gap above the buttons only if there is something to part them from. */}
        <View />
      </ScrollView>
      {!sideways && pills && <View style={styles.pills}>{pills}</View>}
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
  column: { flex: 1, gap: space.xs, justifyContent: 'space-between' },
  pills: { marginBottom: space.sm },
  line: { gap: space.lg },
  half: { flex: 1, gap: space.sm },
  upper: { flexGrow: 0, marginHorizontal: -space.md },
  content: { gap: space.sm, paddingHorizontal: space.md },
}));
