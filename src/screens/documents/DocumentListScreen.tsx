import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListAndReading } from '../../components/documents/ListAndReading';
import { ListPane } from '../../components/documents/ListPane';
import { useReading } from '../../components/documents/useReading';
import { useShortcuts } from '../../components/documents/useShortcuts';
import { EmptyState, Screen, useWide } from '../../components/ui';
import type { Doc, Purpose } from '../../domain/records/document';
import { useFolderList } from '../../hooks/useFolderList';
import { useWorkspace } from '../../hooks/useWorkspace';
import { runFrom } from '../../usecases/documents/followRun';
import type { ScreenProps } from '../screenSet';

export function DocumentListScreen({
  navigation,
  route,
}: ScreenProps<'DocumentList'>) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const wide = useWide();
  const [purpose, setPurpose] = useState<Purpose | null>(null);
  const list = useFolderList(route.params.folderId, purpose);
  const control = useReading();
  const reading = control.reading?.left ? undefined : control.reading;

  const runAt = ({ id }: Doc) =>
    runFrom(
      workspace,
      list.folder?.system === 'archive'
        ? []
        : list.documents.map(each => each.id),
      id,
    );
  const open = (document: Doc) =>
    wide
      ? control.start(runAt(document))
      : navigation.navigate('DocumentViewer', {
          documentId: document.id,
          run: [...runAt(document).ids],
        });
  const resolve = (document: Doc) =>
    wide
      ? control.start({ ...runAt(document), editor: {} })
      : navigation.navigate('ResolutionEditor', { documentId: document.id });

  const [first] = list.documents;
  const openFirst = first && (() => open(first));
  useShortcuts({ KeyJ: openFirst }, useIsFocused() && !reading);
  // A tablet that is turned upright keeps the document, and the system's Back then uncovers the list.
  usePreventRemove(Boolean(reading) && !wide, control.leave);

  return (
    <ListAndReading
      list={
        <ListPane
          list={list}
          purpose={purpose}
          onPurposeChange={setPurpose}
          currentId={reading?.at}
          onOpen={open}
          onResolve={resolve}
          onBack={navigation.goBack}
        />
      }
      reading={reading}
      control={control}
      onBack={control.leave}
      idle={
        <Screen pane>
          {openFirst && (
            <EmptyState
              icon="file-document-outline"
              title={t('documents.list.choose')}
              hint={t('documents.list.chooseHint')}
              action={{ label: t('documents.list.start'), onPress: openFirst }}
            />
          )}
        </Screen>
      }
    />
  );
}
