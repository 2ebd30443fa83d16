import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ListPane } from '../../components/documents/ListPane';
import { Pane, Panes } from '../../components/documents/Panes';
import { ReadingPanes } from '../../components/documents/ReadingPanes';
import { useReading } from '../../components/documents/useReading';
import { useShortcuts } from '../../components/documents/useShortcuts';
import { EmptyState, IconButton, Screen, useWide } from '../../components/ui';
import type { Doc, Purpose } from '../../domain/records/document';
import { awaits } from '../../domain/run';
import { useFolderList } from '../../hooks/useFolderList';
import { useMe } from '../../hooks/useRecords';
import type { ScreenProps } from '../screenSet';

const LIST_WIDTH = 360;
/** Room for the list, a readable page and the editor. */
const THREE_PANES_FROM = 1200;

export function DocumentListScreen({
  navigation,
  route,
}: ScreenProps<'DocumentList'>) {
  const { t } = useTranslation();
  const wide = useWide();
  const { width } = useWindowDimensions();
  const { role } = useMe();
  const [purpose, setPurpose] = useState<Purpose | null>(null);
  const [folded, setFolded] = useState(false);
  const list = useFolderList(route.params.folderId, purpose);
  const control = useReading();
  const reading = control.reading?.left ? undefined : control.reading;

  const runFrom = (document: Doc) =>
    awaits(document, role)
      ? list.documents.filter(each => awaits(each, role)).map(({ id }) => id)
      : [document.id];
  const open = (document: Doc) =>
    wide
      ? control.start({ ids: runFrom(document), at: document.id })
      : navigation.navigate('DocumentViewer', {
          documentId: document.id,
          run: runFrom(document),
        });
  const resolve = (document: Doc) =>
    wide
      ? control.start({ ids: runFrom(document), at: document.id, editor: {} })
      : navigation.navigate('ResolutionEditor', { documentId: document.id });

  const [first] = list.documents;
  const openFirst = first && (() => open(first));
  useShortcuts({ KeyJ: openFirst }, useIsFocused() && !reading);

  // A tablet that is turned upright keeps the document, and Back then uncovers the list.
  const listHidden =
    reading &&
    (!wide || folded || (Boolean(reading.editor) && width < THREE_PANES_FROM));

  return (
    <Panes>
      <Pane width={wide ? LIST_WIDTH : undefined} hidden={listHidden}>
        <ListPane
          list={list}
          purpose={purpose}
          onPurposeChange={setPurpose}
          currentId={reading?.at}
          onOpen={open}
          onResolve={resolve}
          onBack={navigation.goBack}
        />
      </Pane>
      {reading ? (
        <ReadingPanes
          reading={reading}
          control={control}
          onBack={wide ? undefined : control.leave}
          leading={
            wide && (
              <IconButton
                icon="dock-left"
                label={t(`documents.list.${listHidden ? 'show' : 'hide'}`)}
                onPress={() => {
                  setFolded(!listHidden);
                  if (listHidden && width < THREE_PANES_FROM) {
                    control.closeEditor();
                  }
                }}
              />
            )
          }
        />
      ) : (
        wide && (
          <Pane>
            <Screen pane>
              {openFirst && (
                <EmptyState
                  icon="file-document-outline"
                  title={t('documents.list.choose')}
                  hint={t('documents.list.chooseHint')}
                  action={{
                    label: t('documents.list.start'),
                    onPress: openFirst,
                  }}
                />
              )}
            </Screen>
          </Pane>
        )
      )}
    </Panes>
  );
}
