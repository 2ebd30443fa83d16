import { shownTo } from '../../src/domain/desk';
import type { Criteria } from '../../src/domain/search/criteria';
import { assignmentIdIn } from '../../src/projections/search/entries';
import { createFinder } from '../../src/usecases/search/createFinder';
import { searchOf } from '../../src/usecases/search/searchOf';
import type { Workspace } from '../../src/usecases/Workspace';

/** Searches as the screen does, once the index has caught up. `names` are numbers, or assignments' titles. */
export async function searchIn(
  { workspace }: { workspace: Workspace },
  text: string,
  filters: Criteria = {},
) {
  const { records, me, now } = workspace;
  const search = searchOf(workspace);
  await search.catchUp();
  const find = createFinder(filters, {
    isShown: shownTo(records, me()),
    now: now(),
  });
  const results = find(search.state.current().index!, text, 1000);
  const names = results.ids.map(
    id =>
      records.get('document', id)?.number ??
      records.get('assignment', assignmentIdIn(id) ?? '')?.title,
  );
  return { ...results, names };
}
