import { type ReactNode, useEffect, useEffectEvent, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles } from '../../theme';
import { choosePen, penChoices } from '../../usecases/ink/penChoices';
import type { PageLink } from '../viewer/PageLink';
import { DrawingLayer } from './DrawingLayer';
import { DrawingTool } from './DrawingTool';
import { MediaTool } from './MediaTool';
import { SelectedMark } from './SelectedMark';
import { SignatureTool } from './SignatureTool';
import { StampSheet } from './StampSheet';
import { ToolBar } from './ToolBar';
import { ToolPanel } from './ToolPanel';
import { type Marking, useMarking } from './useMarking';

interface Props {
  link: PageLink;
  documentId: string;
  isDrawn: boolean;
  /** Stands between the tools and the pages. */
  above?: ReactNode;
  onDrawingChange?(drawing: boolean): void;
  children: ReactNode;
}

function MarkInHand({ marking }: { marking: Marking }) {
  const { t } = useTranslation();
  const { mode, selected, select, setMode } = marking;
  const { tool } = mode;
  if (tool === 'signatureImage') {
    return <SignatureTool marking={marking} />;
  }
  if (tool === 'photo' || tool === 'audio') {
    return <MediaTool key={tool} marking={marking} />;
  }
  if (mode.placing || (mode.moving && selected)) {
    return (
      <ToolPanel
        unfinished
        hint={t('viewer.marks.placeHint')}
        onDone={() => select(selected?.id)}
      />
    );
  }
  if (tool === 'stamp') {
    return (
      <StampSheet
        onPick={figure => setMode({ tool, placing: { type: tool, figure } })}
        onClose={() => select()}
      />
    );
  }
  return (
    selected && (
      <ToolPanel>
        <SelectedMark key={selected.id} marking={marking} mark={selected} />
      </ToolPanel>
    )
  );
}

/** Puts the tools around the pages, and the marks on them. */
export function MarkedPages({
  link,
  documentId,
  isDrawn,
  above,
  onDrawingChange,
  children,
}: Props) {
  const styles = useStyles();
  const workspace = useWorkspace();
  const marking = useMarking(link, documentId, isDrawn);
  const [, rereadPen] = useReducer((count: number) => count + 1, 0);
  const { tool } = marking.mode;
  const drawing = tool === 'ink' || tool === 'highlight';
  const pen = drawing && penChoices(workspace);
  const tell = useEffectEvent(() => onDrawingChange?.(drawing));
  useEffect(() => tell(), [drawing]);

  return (
    <View style={styles.whole}>
      <ToolBar marking={marking} ready={isDrawn} />
      {above}
      <View style={styles.pages}>
        {children}
        {pen && (
          <DrawingLayer marking={marking} pen={pen} onStroke={rereadPen} />
        )}
      </View>
      {pen ? (
        <DrawingTool
          marking={marking}
          pen={pen}
          onChoose={changes => {
            choosePen(workspace, changes);
            rereadPen();
          }}
        />
      ) : (
        <MarkInHand key={documentId} marking={marking} />
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  whole: { flex: 1 },
  pages: { flex: 1, overflow: 'hidden' },
}));
