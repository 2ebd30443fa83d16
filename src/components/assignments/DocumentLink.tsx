import { shownTo } from '../../domain/desk';
import { useArchivedRecord } from '../../hooks/useArchivedRecord';
import { useGo } from '../../hooks/useGo';
import { useMe, useSlice } from '../../hooks/useRecords';
import { ListRow, Section } from '../ui';

/** Leads to the document, if it is one that this user may see. */
export function DocumentLink({ documentId }: { documentId: string }) {
  const go = useGo();
  const me = useMe();
  const { record: document } = useArchivedRecord('document', documentId);
  const isShown = useSlice(
    records => !!document && shownTo(records, me)(document),
  );
  return document && isShown ? (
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
