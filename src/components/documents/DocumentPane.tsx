import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { keys } from '../../services/keyboard';
import { unlessHeld } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import { nextIn, previousIn } from '../../usecases/documents/followRun';
import { markOpened } from '../../usecases/documents/markOpened';
import { PinnedTemplates } from '../templates/PinnedTemplates';
import { IconButton, PillRow, READING_WIDTH, Screen, Tap } from '../ui';
import type { TopBarProps } from '../ui/TopBar';
import { ActionBar, type Steps } from './ActionBar';
import { useActionsHost } from './actionsHost';
import { Aside } from './Aside';
import { Guarded } from './Guarded';
import type { MenuItem } from './MenuSheet';
import { ShortcutsSheet } from './ShortcutsSheet';
import { useDocumentActions } from './useDocumentActions';
import type { Reading, ReadingControl } from './useReading';
import { useShortcuts } from './useShortcuts';
import { ViewerTitle } from './ViewerTitle';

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

export function DocumentPane({ document, reading, control, ...bar }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const workspace = useWorkspace();
  const focused = useIsFocused();
  const { present } = useActionsHost();
  const { id, note, status } = document;
  const actions = useDocumentActions(document, () => control.edit());
  const offered = useStillOffered(document);
  const next = useSlice(() => nextIn(workspace, reading));
  const previous = useSlice(() => previousIn(workspace, reading));
  const [, setFindingIn] = useState<string>();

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
    focused && !reading.editor,
  );

  return (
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
            onPress={() => actions.showMenu([], keys.available ? [help] : [])}
          />
        </>
      }
      footer={
        !reading.editor && (
          <View style={styles.footer}>
            {/* A tap on its way to this document's buttons must not reach the next one's. */}
            <Guarded key={id} style={styles.footer}>
              {note && offered ? (
                <Tap
                  aria-label={`${t('documents.viewer.noteFrom')}: ${note}`}
                  style={styles.note}
                  onPress={actions.details.run}
                >
                  <Aside icon="message-text-outline" lines={2}>
                    {note}
                  </Aside>
                </Tap>
              ) : null}
              {document.purpose === 'review' && status !== 'done' && (
                <PillRow scroll bleed>
                  <PinnedTemplates
                    documents={[document]}
                    onEdit={(_, templateId) => control.edit({ templateId })}
                  />
                </PillRow>
              )}
              <ActionBar
                document={document}
                actions={offered ? actions : undefined}
                steps={steps}
              />
            </Guarded>
          </View>
        )
      }
    ></Screen>
  );
}

const useStyles = makeStyles(({ space, target }) => ({
  footer: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    gap: space.sm,
  },
  note: { minHeight: target, justifyContent: 'center' },
}));
