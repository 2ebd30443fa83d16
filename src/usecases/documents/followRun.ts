import { settingsOf, shownTo } from '../../domain/desk';
import type { Doc } from '../../domain/records/document';
import { awaits, neighbourIn } from '../../domain/run';
import type { Workspace } from '../Workspace';

/** A way through some documents, and the one that is open. With none open, the run is at its end. */
export interface Run {
  ids: readonly string[];
  at?: string;
}

/** The run's documents that still exist and show to this user. */
export function documentsIn(workspace: Workspace, ids: readonly string[]) {
  const { records } = workspace;
  return ids
    .flatMap(id => records.get('document', id) ?? [])
    .filter(shownTo(records, workspace.me()));
}

/** The run that opening one of `listed` starts: through those that wait, or none if it does not wait itself. */
export function runFrom(
  workspace: Workspace,
  listed: readonly string[],
  at: string,
): Run {
  const { role } = workspace.me();
  const ids = documentsIn(workspace, listed)
    .filter(each => awaits(each, role))
    .map(({ id }) => id);
  return { ids: ids.includes(at) ? ids : [at], at };
}

function nearest(
  workspace: Workspace,
  { ids, at }: Run,
  step: 1 | -1,
  passes: (document: Doc) => boolean,
): Doc | undefined {
  const found = neighbourIn(ids, at ?? '', step, id =>
    documentsIn(workspace, [id]).some(passes),
  );
  return found ? workspace.records.get('document', found) : undefined;
}

/** The next that still waits for the user. */
export const nextIn = (workspace: Workspace, run: Run) =>
  nearest(workspace, run, 1, each => awaits(each, workspace.me().role));

/** The one before, done or not, so that the user can see what they did. */
export const previousIn = (workspace: Workspace, run: Run) =>
  nearest(workspace, run, -1, () => true);

interface Follower {
  current(): Run;
  /** With no id, shows the summary. */
  show(id?: string): void;
  leave(): void;
}

/**
 * Moves a run on when its open document is dealt with on this device, by whatever means, and back
 * when that is undone. One that is closed or forwarded elsewhere stays open, for the viewer to say so.
 * Returns a function that stops following.
 */
export function followRun(workspace: Workspace, follower: Follower) {
  const { records, outbox } = workspace;
  const { role, id: userId } = workspace.me();
  const waits = (id: string) => {
    const document = records.get('document', id);
    return document && awaits(document, role);
  };
  const waiting = new Set(follower.current().ids.filter(waits));
  const passed = new Set<string>();

  return records.subscribe(changes => {
    const run = follower.current();
    let dealtWith = false;
    let undone: string | undefined;
    for (const { entity, id } of changes) {
      if (entity !== 'document') {
        continue;
      }
      if (waits(id)) {
        waiting.add(id);
        undone = passed.delete(id) ? id : undone;
      } else if (waiting.delete(id) && id === run.at) {
        const status = records.get('document', id)?.status;
        dealtWith = status === 'done' ? outbox.closes(id) : outbox.forwards(id);
      }
    }

    if (undone) {
      follower.show(undone);
    } else if (dealtWith && run.at) {
      passed.add(run.at);
      const stays =
        run.ids.length > 1 &&
        settingsOf(records, userId).afterAction !== 'list';
      if (stays) {
        follower.show(nextIn(workspace, run)?.id);
      } else {
        follower.leave();
      }
    }
  });
}
