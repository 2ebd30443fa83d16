import type { Query, Term } from '../../domain/text/query';
import { findInPages, type Snippet } from '../../projections/search/explain';
import { createPace } from '../../repositories/pace';
import type { Workspace } from '../Workspace';
import { searchOf } from './searchOf';

/** Where in a document's pages the wanted terms are. It gives up once `isWanted` turns false. */
export async function findPageSnippet(
  workspace: Workspace,
  documentId: string,
  query: Query,
  wanted: readonly Term[],
  isWanted: () => boolean = () => true,
): Promise<Snippet | undefined> {
  const pages = await searchOf(workspace).texts.read(documentId);
  const pace = createPace(workspace.ports.clock, isWanted);
  return pages && isWanted()
    ? findInPages(pages, query, wanted, pace).catch(error => {
        if (isWanted()) {
          throw error;
        }
        return undefined;
      })
    : undefined;
}
