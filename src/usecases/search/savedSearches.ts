import { v4 as uuid } from 'uuid';
import { settingsOf } from '../../domain/desk';
import type { SavedSearch } from '../../domain/records/settings';
import {
  criteriaSchema,
  isSameSearch,
  type SearchRequest,
} from '../../domain/search/criteria';
import { savePreferences } from '../savePreferences';
import type { Workspace } from '../Workspace';

export const MOST_SAVED = 50;

export const requestOf = ({ text, filters }: SavedSearch): SearchRequest => ({
  text,
  filters: criteriaSchema.parse(filters),
});

const savedBut = (workspace: Workspace, search: SearchRequest) =>
  (settingsOf(workspace.records, workspace.me().id).savedSearches ?? []).filter(
    saved => !isSameSearch(requestOf(saved), search),
  );

/** Saved searches follow the user to their other devices. */
export function saveSearch(workspace: Workspace, search: SearchRequest) {
  const filters = JSON.parse(
    JSON.stringify(search.filters),
  ) as SavedSearch['filters'];
  return savePreferences(workspace, {
    savedSearches: [
      { id: uuid(), text: search.text.trim(), filters },
      ...savedBut(workspace, search),
    ],
  });
}

export const unsaveSearch = (workspace: Workspace, search: SearchRequest) =>
  savePreferences(workspace, { savedSearches: savedBut(workspace, search) });
