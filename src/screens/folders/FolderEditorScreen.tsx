import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { sayMoved } from '../../components/documents/sayDone';
import { useBatch } from '../../components/documents/useBatch';
import { useUndoable } from '../../components/documents/useUndoable';
import { ColourChoice } from '../../components/folders/editor/ColourChoice';
import { DeleteFolderDialog } from '../../components/folders/editor/DeleteFolderDialog';
import { FolderPreview } from '../../components/folders/editor/FolderPreview';
import { IconChoice } from '../../components/folders/editor/IconChoice';
import { IntakeChoice } from '../../components/folders/editor/IntakeChoice';
import { NameChoice } from '../../components/folders/editor/NameChoice';
import { SortChoice } from '../../components/folders/editor/SortChoice';
import { useFolderForm } from '../../components/folders/editor/useFolderForm';
import { Button, DiscardGuard, Notice, Row, Screen } from '../../components/ui';
import { useSaving } from '../../components/ui/useSaving';
import { shorten } from '../../domain/characters';
import { NO_COUNTS } from '../../domain/folders/counts';
import {
  changesBetween,
  withDefaultName,
  type FolderDraft,
} from '../../domain/folders/draft';
import { tidyName } from '../../domain/folders/names';
import { LIMITS } from '../../domain/limits';
import { useFolderSummaries, useSystemNames } from '../../hooks/useFolders';
import { useUserSettings } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { changeFolder } from '../../usecases/folders/changeFolder';
import { createFolders } from '../../usecases/folders/createFolders';
import { deleteFolder } from '../../usecases/folders/deleteFolder';
import { moveToNewFolder } from '../../usecases/folders/moveToNewFolder';
import type { ScreenProps } from '../screenSet';

export function FolderEditorScreen({
  navigation,
  route,
}: ScreenProps<'FolderEditor'>) {
  const { folderId, moving } = route.params;
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const undoable = useUndoable();
  const batch = useBatch();
  const names = useSystemNames();
  const { folderLayout = 'tiles' } = useUserSettings();
  const summaries = useFolderSummaries();
  const place = summaries.findIndex(each => each.folder.id === folderId);
  const summary = summaries[place];
  const folder = summary?.folder;
  const system = folder?.system ?? 'none';
  const form = useFolderForm(folder);
  const { draft, errors } = form;
  const scroller = useRef<ScrollView>(null);
  const leaving = useRef(false);
  const { saving, attempt } = useSaving();
  const [deleting, setDeleting] = useState(false);

  // The view shows a write before the screen has gone, and the form must not react to its own work.
  const [editing, setEditing] = useState(true);

  async function leaveAfter(write: () => Promise<boolean>) {
    if (leaving.current) {
      return;
    }
    leaving.current = true;
    setEditing(false);
    if (await write()) {
      navigation.goBack();
    } else {
      leaving.current = false;
      setEditing(true);
    }
  }

  function store(done: FolderDraft) {
    if (moving) {
      return batch(
        () => moveToNewFolder(workspace, done, moving),
        moved => sayMoved(tidyName(done.name), moved, t),
      );
    }
    const changes = changesBetween(form.initial, done);
    return attempt(() =>
      folder
        ? changeFolder(
            workspace,
            folder.id,
            withDefaultName(changes, folder, names),
          )
        : createFolders(workspace, [done]),
    );
  }

  function save() {
    const done = form.finish();
    if (done === 'sender') {
      scroller.current?.scrollToEnd({ animated: false });
    } else if (typeof done === 'string') {
      scroller.current?.scrollTo({ y: 0, animated: false });
    } else {
      void leaveAfter(() => store(done));
    }
  }

  return (
    <Screen
      title={t(folderId ? 'folders.editFolder' : 'folders.newFolder')}
      subtitle={moving && t('folders.editor.moving', { count: moving.length })}
      onClose={navigation.goBack}
      maxWidth={600}
      scrollProps={{ ref: scroller }}
      footer={
        <Row wrap>
          {folder?.system === 'none' && (
            <Button
              grow
              variant="outline"
              icon="trash-can-outline"
              label={t('common.delete')}
              onPress={() => setDeleting(true)}
            />
          )}
          <Button
            grow
            icon="check"
            label={t('common.save')}
            busy={saving}
            onPress={save}
          />
        </Row>
      }
    >
      {folderId && !folder && editing && (
        <Notice tone="warning" message={t('folders.editor.gone')} />
      )}
      <FolderPreview
        folder={{ ...draft, system }}
        name={
          shorten(tidyName(draft.name), LIMITS.folderName) ||
          t('folders.newFolder')
        }
        counts={summary?.counts ?? NO_COUNTS}
        layout={folderLayout}
      />
      <NameChoice
        system={system}
        value={draft.name}
        error={editing ? errors.name : undefined}
        autoFocus={!folderId}
        onChange={form.setName}
      />
      <ColourChoice
        value={draft.colour}
        typed={form.hex}
        error={errors.hex}
        onChange={form.setColour}
        onType={form.typeHex}
      />
      <IconChoice
        name={draft.name}
        value={draft.icon}
        colour={draft.colour}
        onChange={form.setIcon}
      />
      <SortChoice sort={draft} onChange={form.change} />
      {system === 'none' && (
        <IntakeChoice
          intake={draft.intake}
          earlier={(editing ? summaries : [])
            .slice(0, summary ? place : undefined)
            .map(each => each.folder)}
          typed={form.sender}
          error={errors.sender}
          onChange={intake => form.change({ intake })}
          onType={form.setSender}
          onAddSender={form.addSender}
        />
      )}
      {deleting && summary && (
        <DeleteFolderDialog
          summary={summary}
          onCancel={() => setDeleting(false)}
          onConfirm={() => {
            setDeleting(false);
            void leaveAfter(() =>
              undoable(
                () => deleteFolder(workspace, summary.folder.id),
                t('folders.remove.done', { name: summary.name }),
              ),
            );
          }}
        />
      )}
      <DiscardGuard dirty={form.dirty} leaving={leaving} />
    </Screen>
  );
}
