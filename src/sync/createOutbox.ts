import { mediaKeysOf } from '../domain/media';
import { Refusal, type Processed } from '../domain/refusal';
import type { Entry } from '../repositories/outboxFile';
import { Overlay } from '../repositories/Overlay';
import {
  canUndo,
  enter,
  hasFailed,
  isStalled,
  overtakenBy,
  titleFor,
  withDependents,
  type Intent,
} from './entries';
import type { SyncParts } from './SyncParts';
import { HOLD_MS } from './timing';

/** What a user can do with the outbox. `wake` starts the sending. */
export function createOutbox(
  { queue, view, files, bookmark, ports }: SyncParts,
  wake: () => void,
) {
  function keepComment(intent: Intent, processed?: Processed) {
    queue.report(overtakenBy(intent, titleFor(view, intent), processed));
    void queue.saveIfPossible();
  }

  function tryOut(intents: readonly Intent[]) {
    const trial = new Overlay(view);
    const now = new Date(bookmark.now()).toISOString();
    const entries = intents.map(intent => {
      try {
        return enter(trial, view.me(), intent, now);
      } catch (error) {
        if (error instanceof Refusal && error.code === 'already_processed') {
          // A second tap on this device is no news.
          if (!closes(String(intent.payload.documentId))) {
            keepComment(intent, error.processed);
          }
        }
        throw error;
      }
    });
    return { entries, changes: [...trial.changes.values()] };
  }

  async function submit(
    intents: readonly Intent[],
    options: { hold?: boolean } = {},
  ): Promise<string[]> {
    let tried;
    try {
      tried = tryOut(intents);
    } catch (error) {
      const missing = error instanceof Refusal && error.code === 'not_found';
      if (!missing || view.isArchiveOpen()) {
        throw error;
      }
      await view.openArchive();
      return submit(intents, options);
    }
    const ids = new Set(tried.entries.map(({ id }) => id));
    // Nothing is sent before it is saved, and a hold runs from then, as its toast does.
    ids.forEach(id => queue.notBefore.set(id, Infinity));
    queue.append(tried.entries, tried.changes);
    await queue.save(() => queue.remove(({ id }) => ids.has(id)));
    const held = options.hold && ports.foreground.current();
    const due = held ? ports.clock.now() + HOLD_MS : 0;
    ids.forEach(id => queue.notBefore.has(id) && queue.notBefore.set(id, due));
    wake();
    return [...ids];
  }

  async function drop(gone: Set<Entry>) {
    const before = queue.entries;
    const known = new Set(before.map(({ id }) => id));
    queue.remove(entry => gone.has(entry));
    await queue.save(() =>
      queue.replace([
        ...before.flatMap(entry =>
          gone.has(entry) ? entry : (queue.find(entry.id) ?? []),
        ),
        ...queue.entries.filter(({ id }) => !known.has(id)),
      ]),
    );
    wake();
  }

  function closes(documentId: string) {
    return (
      queue.closed.has(documentId) ||
      queue.entries.some(entry => entry.closes === documentId)
    );
  }

  return {
    submit,
    closes,
    forwards: (documentId: string) =>
      queue.entries.some(
        ({ payload }) =>
          payload.id === documentId && payload.forwardedByAssistant === true,
      ),
    waiting: queue.waiting,
    overtaken: queue.overtaken,

    async undo(itemIds: readonly string[]) {
      const ids = new Set(itemIds);
      const gone = withDependents(queue.entries, ({ id }) => ids.has(id));
      const chosen = [...gone].filter(({ id }) => ids.has(id));
      if (ids.size === 0 || chosen.length < ids.size) {
        return false;
      }
      if (![...gone].every(canUndo)) {
        return false;
      }
      await drop(gone);
      return true;
    },

    retry(itemId: string) {
      queue.revive(entry => entry.id === itemId || isStalled(entry));
      wake();
    },

    async discard(itemId: string) {
      const gone = withDependents(
        queue.entries,
        entry => entry.id === itemId && hasFailed(entry),
      );
      await drop(gone);
      await files.release(
        [...gone].flatMap(({ payload }) => mediaKeysOf(payload)),
      );
    },

    markSeen() {
      queue.overtaken.set(
        queue.overtaken
          .current()
          .filter(({ comment }) => comment)
          .map(notice => ({ ...notice, seen: true })),
      );
      return queue.saveIfPossible();
    },

    forget(documentId: string) {
      queue.overtaken.set(
        queue.overtaken
          .current()
          .filter(notice => notice.documentId !== documentId),
      );
      return queue.saveIfPossible();
    },
  };
}
