import {
  isBlank,
  isSameSearch,
  type SearchRequest,
} from '../../domain/search/criteria';
import { readValue, writeValue } from '../../repositories/storedValue';
import type { Workspace } from '../Workspace';

const KEY = 'recentSearches';
const KEPT = 8;

/** The latest first. They stay on this device. */
export const recentSearches = ({ local }: Workspace): SearchRequest[] =>
  readValue<SearchRequest[]>(local, KEY) ?? [];

export const keepRecentSearches = (
  { local }: Workspace,
  searches: readonly SearchRequest[],
) => writeValue(local, KEY, searches.slice(0, KEPT));

export async function rememberSearch(
  workspace: Workspace,
  { text, filters }: SearchRequest,
): Promise<void> {
  const search = { text: text.trim(), filters };
  if (!isBlank(search)) {
    const others = recentSearches(workspace).filter(
      each => !isSameSearch(each, search),
    );
    await keepRecentSearches(workspace, [search, ...others]);
  }
}
