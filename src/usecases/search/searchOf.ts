import { Indexer, type IndexState } from '../../projections/search/Indexer';
import { PageTexts } from '../../repositories/PageTexts';
import type { Signal } from '../../services/ports';
import { TextFetcher } from '../../sync/TextFetcher';
import type { Workspace } from '../Workspace';

export interface WorkspaceSearch {
  state: Signal<IndexState>;
  texts: PageTexts;
  /** Resolves once the index has all the records, and all the page text that can be had now. */
  catchUp(): Promise<void>;
}

function openSearch(workspace: Workspace): WorkspaceSearch {
  const { records, api, sync } = workspace;
  const { storage, clock } = workspace.ports;
  const texts = new PageTexts(storage.texts);
  const indexer = new Indexer({
    records,
    texts,
    clock,
    openStore: () => storage.openStore('search'),
    isFirstPullRunning() {
      const { loaded, online, pullProblem } = sync.summary.current();
      return !loaded && online && !pullProblem;
    },
  });
  const isOnline = () => sync.summary.current().online;
  const fetcher = new TextFetcher({
    api,
    records,
    texts,
    indexer,
    clock,
    isOnline,
  });
  const stops = [
    indexer.state.subscribe(({ failed }) => failed || fetcher.run()),
    sync.summary.subscribe(fetcher.run),
    () => indexer.stop(),
    () => fetcher.stop(),
  ];
  workspace.onClose(() => stops.forEach(stop => stop()));
  return { state: indexer.state, texts, catchUp: fetcher.run };
}

const opened = new WeakMap<Workspace, WorkspaceSearch>();

/** The workspace's search. The first call starts it indexing, until the workspace closes. */
export function searchOf(workspace: Workspace): WorkspaceSearch {
  const search = opened.get(workspace) ?? openSearch(workspace);
  opened.set(workspace, search);
  return search;
}
