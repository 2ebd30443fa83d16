import { View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useMe } from '../../hooks/useRecords';
import { makeStyles } from '../../theme';
import { DictateChip } from '../resolutions/DictateChip';
import { PinnedTemplates } from '../templates/PinnedTemplates';
import { PillRow, Row, useSideways } from '../ui';
import { ActionPills } from './ActionPills';
import type { DocumentActions } from './useDocumentActions';
import type { EditorStart } from './useReading';

interface Props {
  document: Doc;
  actions: DocumentActions;
  /** Holds the ways to a resolution: the editor, dictation and the pinned templates. */
  resolves: boolean;
  /** Holds the lesser actions. */
  lesser: boolean;
  onEdit(start: EditorStart): void;
  onDictate(): void;
}

/** The viewer's row of pills. */
export function QuickPills({
  document,
  actions,
  resolves,
  lesser,
  onEdit,
  onDictate,
}: Props) {
  const styles = useStyles();
  const sideways = useSideways();
  const { role } = useMe();
  const extras = lesser ? actions.extras : [];
  return (
    <Row style={styles.line}>
      <View style={[styles.strip, extras.length > 0 && styles.cut]}>
        <PillRow scroll={!sideways} bleed>
          {resolves && <ActionPills items={[actions.write]} />}
          {resolves && role === 'manager' && (
            <DictateChip onPress={onDictate} />
          )}
          {lesser && <ActionPills items={actions.others} />}
          {sideways && <ActionPills iconOnly items={extras} />}
          {resolves && (
            <PinnedTemplates
              documents={[document]}
              onEdit={(_, templateId) => onEdit({ templateId })}
            />
          )}
        </PillRow>
      </View>
      {!sideways && <ActionPills iconOnly items={extras} />}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { gap: space.xs },
  strip: { flex: 1 },
  // The pills scroll out of sight before they reach the buttons at the end.
  cut: { overflow: 'hidden', marginLeft: -space.md, paddingLeft: space.md },
}));
