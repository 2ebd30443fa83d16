import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Pane, Panes } from '../../components/documents/Panes';
import {
  EDITOR_WIDTH,
  ResolutionEditor,
} from '../../components/resolutions/ResolutionEditor';
import { Button, EmptyState, Screen, useTablet } from '../../components/ui';
import { DocumentPages } from '../../components/viewer/DocumentPages';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../screenSet';

/** The editor with its document: beside it where there is room, and one tap away where there is not. */
export function ResolutionEditorScreen({
  navigation,
  route,
}: ScreenProps<'ResolutionEditor'>) {
  const { t } = useTranslation();
  const beside = useTablet();
  const { documentId, ...start } = route.params;
  const document = useRecord('document', documentId);
  // The pages are opened when first asked for, and then keep their place.
  const [asked, setAsked] = useState<'now' | 'before'>();
  const reading = !beside && asked === 'now' && !!document;
  const backToEditor = () => setAsked('before');
  usePreventRemove(reading, backToEditor);

  if (!document) {
    return (
      <Screen title={t('resolutions.title')} onClose={navigation.goBack}>
        <EmptyState
          icon="file-remove-outline"
          title={t('documents.viewer.gone')}
          hint={t('documents.viewer.goneHint')}
        />
      </Screen>
    );
  }

  function showDocument() {
    Keyboard.dismiss();
    setAsked('now');
  }

  return (
    <Panes>
      {(beside || asked) && (
        <Pane hidden={!beside && !reading}>
          <Screen
            pane
            scroll={false}
            maxWidth="none"
            title={document.number}
            subtitle={document.title}
            onBack={reading ? backToEditor : undefined}
            footer={
              reading && (
                <Button
                  icon="pencil-outline"
                  label={t('resolutions.editor.backToEditor')}
                  onPress={backToEditor}
                />
              )
            }
          >
            <DocumentPages document={document} />
          </Screen>
        </Pane>
      )}
      <Pane width={beside ? EDITOR_WIDTH : undefined} hidden={reading}>
        <ResolutionEditor
          {...start}
          document={document}
          onClose={navigation.goBack}
          onShowDocument={beside ? undefined : showDocument}
        />
      </Pane>
    </Panes>
  );
}
