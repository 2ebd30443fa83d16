import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles } from '../../theme';
import { withdrawDraft } from '../../usecases/resolutions/drafts';
import { useActionsHost } from '../documents/actionsHost';
import { useUndoable } from '../documents/useUndoable';
import { Button, IconButton, Notice, Row, Sheet } from '../ui';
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

/** The assistant's draft in the viewer: to read in full, to edit, and to return or withdraw. With none, the user's own unfinished one. */
export function DraftNotice({ document, onEdit }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const workspace = useWorkspace();
  const undoable = useUndoable();
  const { present } = useActionsHost();
  const gist = useGist();
  const { draft, issue } = useDraft(document);
  const [reading, setReading] = useState(false);
  if (!draft) {
    return (
      <UnfinishedNotice documentId={document.id} onEdit={() => onEdit()} />
    );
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
        {...gist(draft)}
        {...(returned && draft.remark ? { what: draft.remark, who: '' } : {})}
        onPress={() => setReading(true)}
      />
      <View style={styles.beside}>
        <IconButton size={22} {...edit} />
        <IconButton size={22} {...refuse} />
      </View>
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
