import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../../domain/refusal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { holdTapsDuring } from '../../store/tapGuard';
import { HOLD_MS } from '../../sync/timing';
import { useToast } from '../ui';
import { useActionsHost } from './actionsHost';
import { describeFailure } from './describeFailure';

/** Takes back held items, and says so if they have already left. Resolves to whether it did. */
export function useUndo() {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const toast = useToast();
  return useCallback(
    (itemIds: readonly string[]) =>
      holdTapsDuring(() => outbox.undo(itemIds)).then(
        undone => {
          if (!undone) {
            toast(t('documents.tooLate'));
          }
          return undone;
        },
        error => {
          toast(describeFailure(error, t));
          return false;
        },
      ),
    [outbox, t, toast],
  );
}

export interface Outcomes {
  /** Is told why the work failed, in place of a toast, which a sheet would cover. */
  onFailure?(why: string): void;
  /** Runs after Undo, to give back what was typed. */
  onUndone?(): void;
}

/**
 * Runs a use case that resolves to the ids of held items, and shows `message` with Undo for as
 * long as they are held. It guards against a double tap, so call it straight from `onPress`.
 * Resolves to whether the work was saved.
 */
export function useUndoable() {
  const { t } = useTranslation();
  const toast = useToast();
  const undo = useUndo();
  const { latestUndo, dismiss } = useActionsHost();
  const saving = useRef(false);

  return useCallback(
    async (
      work: () => Promise<readonly string[]>,
      message: string | (() => string),
      { onFailure = toast, onUndone }: Outcomes = {},
    ): Promise<boolean> => {
      if (saving.current) {
        return false;
      }
      saving.current = true;
      try {
        const itemIds = await holdTapsDuring(work);
        if (itemIds.length > 0) {
          const onPress = () => {
            latestUndo.current = undefined;
            hide();
            void undo(itemIds).then(undone => undone && onUndone?.());
          };
          const hide = toast({
            message: typeof message === 'string' ? message : message(),
            action: { label: t('common.undo'), onPress },
            ms: HOLD_MS,
          });
          const until = Date.now() + HOLD_MS;
          latestUndo.current = () => Date.now() < until && onPress();
        }
        return true;
      } catch (error) {
        if (error instanceof Refusal && error.code === 'already_processed') {
          // The outbox keeps the comment and shows its own notice, which a sheet would cover.
          dismiss();
        } else {
          onFailure(describeFailure(error, t));
        }
        return false;
      } finally {
        saving.current = false;
      }
    },
    [dismiss, latestUndo, t, toast, undo],
  );
}
