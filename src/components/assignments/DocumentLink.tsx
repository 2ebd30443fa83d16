import { useEffect } from 'react';
import { shownTo } from '../../domain/desk';
import { useGo } from '../../hooks/useGo';
import { useMe, useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { ListRow, Section } from '../ui';

/** Leads to the document, if it is one that this user may see. */
export function DocumentLink({ documentId }: { documentId: string }) {
  const go = useGo();
  const me = useMe();
  const { records } = useWorkspace();
  const document = useSlice(view => {
    const found = view.get('document', documentId);
    return found && shownTo(view, me)(found) ? found : undefined;
  });
  useEffect(() => {
    if (!records.get('document', documentId)) {
      void records.openArchive();
    }
  }, [documentId, records]);
  return document ? (
    <Section rows>
      <ListRow
        chevron
        icon="file-document-outline"
        title={document.title}
        subtitle={`${document.number} · ${document.sender}`}
        onPress={() => go.push('DocumentViewer', { documentId })}
      />
    </Section>
  ) : null;
}
