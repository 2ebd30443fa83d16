import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import type { Query } from '../../domain/text/query';
import { useGo } from '../../hooks/useGo';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useDates } from '../../i18n';
import { explain, type Snippet } from '../../projections/search/explain';
import { documentPassages } from '../../projections/search/passages';
import { findPageSnippet } from '../../usecases/search/findPageSnippet';
import { DocumentCard } from '../documents/DocumentCard';
import { FolderTitle } from '../folders/FolderTitle';
import { Txt } from '../ui';
import { Marked } from './Marked';
import { SnippetText } from './SnippetText';

interface Props {
  document: Doc;
  query: Query;
  onOpen(): void;
  /** The documents to list beside this one. */
  run(): string[] | undefined;
}

export function DocumentResult({ document, query, onOpen, run }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const go = useGo();
  const workspace = useWorkspace();
  const { id } = document;
  const why = useMemo(
    () =>
      explain(
        document,
        () => documentPassages(workspace.records, document),
        query,
      ),
    [document, query, workspace],
  );
  const isInPages = why.inPages.length > 0;
  const [read, setRead] = useState<{
    id: string;
    query: Query;
    snippet?: Snippet;
  }>();

  useEffect(() => {
    let isWanted = why.inPages.length > 0;
    if (isWanted) {
      void findPageSnippet(
        workspace,
        id,
        query,
        why.inPages,
        () => isWanted,
      ).then(snippet => isWanted && setRead({ id, query, snippet }));
    }
    return () => {
      isWanted = false;
    };
  }, [id, query, why, workspace]);

  // The last keystroke's snippet stays until the next is found, so that the card keeps its height.
  const snippet = isInPages
    ? read?.id === id
      ? read.snippet
      : undefined
    : why.snippet;

  async function open() {
    onOpen();
    const isStale = isInPages && !(read?.id === id && read.query === query);
    const page = (
      isStale
        ? await findPageSnippet(workspace, id, query, why.inPages)
        : snippet
    )?.page;
    const find = isInPages
      ? query.terms.map(({ word }) => word.folded)
      : undefined;
    go.navigate('DocumentViewer', { documentId: id, page, find, run: run() });
  }

  return (
    <DocumentCard
      document={document}
      onOpen={open}
      marked={{
        number: <Marked {...why.number} />,
        title: <Marked {...why.title} />,
        sender: <Marked {...why.sender} />,
      }}
      place={
        <>
          <FolderTitle small folderId={document.folderId} />
          <Txt size="small" tone="faint">
            {dates.day(document.receivedAt)}
          </Txt>
        </>
      }
      snippet={
        snippet ? (
          <SnippetText snippet={snippet} />
        ) : (
          isInPages && t('search.source.inText')
        )
      }
    />
  );
}
