import { isForwarded } from '../../domain/desk';
import { sortDocuments, type Sort } from '../../domain/folders/sorting';
import type { Doc } from '../../domain/records/document';

const lists = new WeakMap<readonly Doc[], { key: string; sorted: Doc[] }>();

/** A folder's documents as its list shows them. The result is kept until the folder's contents change. */
export function listedDocuments(
  contents: readonly Doc[],
  sort: Sort,
  onlyForwarded: boolean,
): readonly Doc[] {
  const key = `${sort.sortField} ${sort.sortDir} ${onlyForwarded}`;
  let list = lists.get(contents);
  if (list?.key !== key) {
    const shown = onlyForwarded ? contents.filter(isForwarded) : contents;
    list = { key, sorted: sortDocuments(shown, sort) };
    lists.set(contents, list);
  }
  return list.sorted;
}
