import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { keys } from '../../services/keyboard';
import { unlessHeld } from '../../store/tapGuard';
import { nextIn, previousIn } from '../../usecases/documents/followRun';
import { markOpened } from '../../usecases/documents/markOpened';
import {
  rememberedPage,
  rememberPage,
} from '../../usecases/documents/readingPlaces';
import { ShareSheet } from '../annotations/ShareSheet';
import { DictatePanel } from '../resolutions/DictatePanel';
import { ProcessedNotice } from '../sync/ProcessedNotice';
import { IconButton, Screen, useTextScale } from '../ui';
import type { TopBarProps } from '../ui/TopBar';
import { DocumentPages } from '../viewer/DocumentPages';
import { ActionsDock } from './ActionsDock';
import { useActionsHost } from './actionsHost';
import type { Steps } from './MainAction';
import type { MenuItem } from './MenuSheet';
import { ShortcutsSheet } from './ShortcutsSheet';
import { useDocumentActions } from './useDocumentActions';
import { useHoldOnChange } from './useHoldOnChange';
import type { Reading, ReadingControl } from './useReading';
import { useShortcuts } from './useShortcuts';
import { ViewerFooter } from './ViewerFooter';
import { ViewerTitle } from './ViewerTitle';

const ONE_LINE_FROM = 730;

/** Where a search found its words. */
export interface Hit {
  page?: number;
  find?: string[];
}

interface Props extends Pick<TopBarProps, 'onBack' | 'leading'> {
  document: Doc;
  reading: Reading;
  control: ReadingControl;
  hit?: Hit;
}

/** A document closed elsewhere while it is open here keeps its buttons, which then say so. */
function useStillOffered({ id, status }: Doc): boolean {
  const { outbox } = useWorkspace();
  const [seenOpen, setSeenOpen] = useState<string>();
  if (status !== 'done' && seenOpen !== id) {
    setSeenOpen(id);
  }
  return status !== 'done' || (seenOpen === id && !outbox.closes(id));
}

export function DocumentPane({
  document,
  reading,
  control,
  hit,
  ...bar
}: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const focused = useIsFocused();
  const { present, dismiss } = useActionsHost();
  const { id } = document;
  const actions = useDocumentActions(document, () => control.edit());
  const offered = useStillOffered(document);
  const next = useSlice(() => nextIn(workspace, reading));
  const previous = useSlice(() => previousIn(workspace, reading));
  const textScale = useTextScale();
  const [width, setWidth] = useState(0);
  const [findingIn, setFindingIn] = useState<string>();
  const [dictatingOn, setDictatingOn] = useState<string>();
  if (dictatingOn && (dictatingOn !== id || reading.editor)) {
    // Coming back to the document must not turn the microphone on by itself.
    setDictatingOn(undefined);
  }
  const dictating = dictatingOn === id;
  const page = useMemo(
    () => hit?.page ?? rememberedPage(workspace, id),
    [hit?.page, id, workspace],
  );

  useEffect(() => {
    if (focused) {
      // If this cannot be saved the document stays unread, which is no reason to interrupt.
      markOpened(workspace, id).catch(() => {});
    }
  }, [focused, id, workspace]);

  const steps: Steps | undefined =
    reading.ids.length > 1
      ? {
          previous: previous && (() => control.show(previous.id)),
          skip: () => control.show(next?.id),
        }
      : undefined;
  const find = () => setFindingIn(id);
  const share: MenuItem = {
    label: t('common.share'),
    icon: 'share-variant-outline',
    run: () => present(<ShareSheet document={document} onClose={dismiss} />),
  };
  const help: MenuItem = {
    label: t('documents.menu.shortcuts'),
    icon: 'keyboard-outline',
    run: () => present(<ShortcutsSheet />),
  };

  const act = (item?: MenuItem) =>
    offered && item ? () => unlessHeld(item.run) : undefined;
  useShortcuts(
    {
      KeyA: act(actions.main),
      KeyE: act(actions.offered('endorse')),
      KeyR: act(actions.offered('reject')),
      KeyC: act(actions.comment),
      KeyM: act(actions.move),
      KeyI: actions.details.run,
      KeyF: find,
      KeyJ: steps?.skip,
      ArrowRight: steps?.skip,
      KeyK: steps?.previous,
      ArrowLeft: steps?.previous,
      Slash: help.run,
    },
    focused && !reading.editor && !dictating,
  );

  // The buttons would lie under the writing hand, and they come back under the tools' Done.
  const [drawing, setDrawing] = useState(false);
  useHoldOnChange(drawing);
  const buttons = !reading.editor && (dictating || !drawing) && (
    <>
      <ProcessedNotice document={document} />
      {dictating ? (
        <DictatePanel
          key={id}
          document={document}
          onClose={() => setDictatingOn(undefined)}
          onEdit={() => control.edit()}
        />
      ) : (
        // A tap on its way to this document's buttons must not reach the next one's.
        <ViewerFooter
          key={id}
          document={document}
          actions={offered ? actions : undefined}
          steps={steps}
          roomy={width >= ONE_LINE_FROM * textScale}
          onEdit={control.edit}
          onDictate={() => setDictatingOn(id)}
        />
      )}
    </>
  );

  return (
    <ActionsDock actions={buttons} onWidth={setWidth}>
      <Screen
        pane
        scroll={false}
        maxWidth="none"
        {...bar}
        title={<ViewerTitle document={document} ids={reading.ids} />}
        actions={
          <>
            <IconButton
              icon="magnify"
              label={t('documents.viewer.find')}
              onPress={find}
            />
            <IconButton
              icon="dots-vertical"
              label={t('common.more')}
              onPress={() =>
                actions.showMenu([], keys.available ? [share, help] : [share])
              }
            />
          </>
        }
      >
        <DocumentPages
          document={document}
          next={next}
          page={page}
          find={hit?.find}
          finding={findingIn === id}
          onDrawingChange={setDrawing}
          onFindClose={() => setFindingIn(undefined)}
          onPageChange={shown => {
            void rememberPage(workspace, id, shown);
          }}
        />
      </Screen>
    </ActionsDock>
  );
}
