import { deskOf, shownTo } from '../../domain/desk';
import type { Doc } from '../../domain/records/document';
import { awaits, byUrgency } from '../../domain/run';
import type { Workspace } from '../Workspace';

/** Everything that waits for the user, in all folders. */
export function pileOf(workspace: Workspace): Doc[] {
  const { records } = workspace;
  const me = workspace.me();
  return records
    .children('folder', deskOf(me))
    .filter(folder => folder.system !== 'archive')
    .flatMap(folder => records.children('document', folder.id))
    .filter(shownTo(records, me))
    .filter(document => awaits(document, me.role));
}

/** The ids of the pile, the most urgent first. */
export const planRun = (workspace: Workspace): string[] =>
  pileOf(workspace)
    .sort(byUrgency)
    .map(document => document.id);
