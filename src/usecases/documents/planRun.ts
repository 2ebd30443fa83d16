import { deskOf, shownTo } from '../../domain/desk';
import { awaits, byUrgency } from '../../domain/run';
import type { Workspace } from '../Workspace';

/** Everything that waits for the user, in all folders, the most urgent first. */
export function planRun(workspace: Workspace): string[] {
  const { records } = workspace;
  const me = workspace.me();
  return records
    .children('folder', deskOf(me))
    .filter(folder => folder.system !== 'archive')
    .flatMap(folder => records.children('document', folder.id))
    .filter(shownTo(records, me))
    .filter(document => awaits(document, me.role))
    .sort(byUrgency)
    .map(document => document.id);
}
