import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { annotationTypeSchema } from '../../domain/records/annotation';
import { useChildren, useUserSettings } from '../../hooks/useRecords';
import { useSignal } from '../../hooks/useSignal';
import { microphone } from '../../services/audio/microphone';
import { isCameraDenied } from '../../services/camera';
import { makeStyles } from '../../theme';
import { IconButton, Sheet, useTextScale, useToast } from '../ui';
import { MicrophoneDenied } from '../voice/MicrophoneDenied';
import { useDenied } from '../voice/useDenied';
import { CameraDenied } from './CameraDenied';
import { MarkListSheet } from './MarkListSheet';
import { ToolButton } from './ToolButton';
import type { Marking } from './useMarking';

/** From this width there is room for the tools' names. */
const NAMED_FROM = 800;

export function ToolBar({
  marking,
  ready,
}: {
  marking: Marking;
  ready: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const { documentId, history, mode, setMode } = marking;
  const { hiddenButtons } = useUserSettings();
  const marks = useChildren('annotation', documentId);
  const canUndo = useSignal(history.canUndo);
  const denied = {
    photo: useDenied(isCameraDenied, mode.tool),
    audio: useDenied(microphone.isDenied, mode.tool),
  };
  const [width, setWidth] = useState(0);
  const named = width / useTextScale() >= NAMED_FROM;
  const [sheet, setSheet] = useState<'list' | 'denied'>();

  const tools = annotationTypeSchema.options.filter(
    tool => !hiddenButtons.includes(tool),
  );
  if (tools.length === 0 && marks.length === 0 && !canUndo) {
    return null;
  }
  const isDenied = (tool: string) =>
    (tool === 'photo' || tool === 'audio') && denied[tool];
  const undo = async () =>
    (await history.undo()) || toast(t('viewer.marks.cannotUndo'));

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
        role="toolbar"
        aria-label={t('viewer.marks.tools')}
        style={styles.bar}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {tools.map(tool => (
          <ToolButton
            key={tool}
            tool={tool}
            named={named}
            selected={mode.tool === tool}
            disabled={!ready || isDenied(tool)}
            onPress={() => setMode(mode.tool === tool ? {} : { tool })}
          />
        ))}
        {tools.some(isDenied) && (
          <IconButton
            icon="alert-circle-outline"
            tone="warning"
            label={t('viewer.marks.whyOff')}
            onPress={() => setSheet('denied')}
          />
        )}
        <IconButton
          icon="undo"
          tone="secondary"
          label={t('viewer.marks.undo')}
          disabled={!canUndo}
          onPress={() => marking.showFailure(undo())}
        />
        <IconButton
          icon="comment-text-multiple-outline"
          size={22}
          tone="secondary"
          label={t('viewer.marks.listed', { total: marks.length })}
          disabled={!ready || marks.length === 0}
          onPress={() => setSheet('list')}
        />
      </ScrollView>
      {sheet === 'list' && (
        <MarkListSheet
          marks={marks}
          onPick={marking.select}
          onClose={() => setSheet(undefined)}
        />
      )}
      <Sheet
        visible={sheet === 'denied' && tools.some(isDenied)}
        title={t('viewer.marks.whyOff')}
        onClose={() => setSheet(undefined)}
      >
        {denied.photo && <CameraDenied />}
        {denied.audio && <MicrophoneDenied />}
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: { flexGrow: 1, justifyContent: 'space-evenly', paddingVertical: 2 },
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
    backgroundColor: colours.page,
  },
}));
