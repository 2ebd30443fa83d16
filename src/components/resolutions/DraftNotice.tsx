import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles } from '../../theme';
import { withdrawDraft } from '../../usecases/resolutions/drafts';
import { useActionsHost } from '../documents/actionsHost';
import { useUndoable } from '../documents/useUndoable';
import { Button, IconButton, Notice, Row, Sheet, useLow } from '../ui';
import { Digest } from './Digest';
import { InstructionView } from './InstructionView';
import { ReturnDraftSheet } from './ReturnDraftSheet';
import { UnfinishedNotice } from './UnfinishedNotice';
import { useDraft } from './useDraft';
import { useGist } from './useGist';

interface Props {
  document: Doc;
  onEdit(draftId?: string): void;
}

/** In a smaller window the draft's buttons are only in its sheet. */
const ROOM = { width: 360, height: 500 };
/** In a lower window the page cannot spare a second line for the draft. */
const LINES_FROM = 600;

/** What is under way on a document: the user's own unfinished work, and the assistant's draft. */
export const DraftNotice = (props: Props) => (
  <>
    <UnfinishedNotice documentId={props.document.id} onEdit={props.onEdit} />
    <Draft {...props} />
  </>
);

/** To read in full, to edit, and to return or withdraw. */
function Draft({ document, onEdit }: Props) {
  const { width, height } = useWindowDimensions();
  const { t } = useTranslation();
  const styles = useStyles();
  const workspace = useWorkspace();
  const undoable = useUndoable();
  const { present } = useActionsHost();
  const low = useLow();
  const gist = useGist();
  const { draft, issue } = useDraft(document);
  const [reading, setReading] = useState(false);
  if (!draft) {
    return null;
  }

  const returned = draft.status === 'returned';
  const own = returned ? 'returned' : 'waiting';
  const heading = t(`resolutions.draft.${issue ? 'fromAssistant' : own}`);
  const closing = (run: () => unknown) => () => {
    setReading(false);
    run();
  };
  const edit = {
    icon: 'pencil-outline',
    label: t('resolutions.draft.edit'),
    onPress: closing(() => onEdit(draft.id)),
  } as const;
  const refuse = issue
    ? ({
        icon: 'keyboard-return',
        label: t('resolutions.draft.giveBack'),
        onPress: closing(() => present(<ReturnDraftSheet draft={draft} />)),
      } as const)
    : ({
        icon: 'delete-outline',
        label: t('resolutions.draft.withdraw'),
        onPress: closing(() =>
          undoable(
            () => withdrawDraft(workspace, draft.id),
            t('resolutions.draft.withdrawn'),
          ),
        ),
      } as const);

  return (
    <Row>
      <Digest
        icon={returned ? 'keyboard-return' : 'account-edit-outline'}
        tone={returned ? 'warning' : 'faint'}
        heading={heading}
        kind={t(`resolutions.draft.${returned ? 'returnedShort' : 'short'}`)}
        {...gist(draft)}
        {...(returned && draft.remark ? { what: draft.remark, who: '' } : {})}
        // One tap issues it, so the manager must be able to read it here.
        lines={!issue || height < LINES_FROM ? 1 : low ? 2 : 3}
        onPress={() => setReading(true)}
      />
      {width >= ROOM.width && height >= ROOM.height && (
        <View style={styles.beside}>
          <IconButton size={22} {...edit} />
          <IconButton size={22} {...refuse} />
        </View>
      )}
      <Sheet
        visible={reading}
        title={heading}
        onClose={() => setReading(false)}
        footer={
          <>
            <Row wrap>
              <Button grow variant="outline" {...refuse} />
              <Button grow variant="outline" {...edit} />
            </Row>
            {issue && (
              <Button
                icon={issue.icon}
                label={issue.label}
                onPress={closing(issue.run)}
              />
            )}
          </>
        }
      >
        {returned && draft.remark ? (
          <Notice
            tone="warning"
            icon="keyboard-return"
            message={draft.remark}
          />
        ) : null}
        <InstructionView record={draft} />
      </Sheet>
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  beside: { flexDirection: 'row', marginLeft: -space.xs },
}));
