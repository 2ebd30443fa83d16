import { useEffect, useState } from 'react';
import type { Entity } from '../domain/entities';
import { useRaise } from './useRaise';
import { useRecord, useSlice } from './useRecords';
import { useWorkspace } from './useWorkspace';

/**
 * A document, or a record that hangs from one, even among the older archived ones. Those are loaded
 * on their own, and a failure to read one goes to the screen's error boundary.
 */
export function useArchivedRecord<E extends Entity>(
  entity: E,
  id: string | null | undefined,
) {
  const { records } = useWorkspace();
  const raise = useRaise();
  const record = useRecord(entity, id);
  const isOpen = useSlice(view => view.isArchiveOpen());
  const [sought, setSought] = useState<string>();
  const loading = !!id && !record && !isOpen && sought !== id;
  useEffect(() => {
    if (loading) {
      records.loadDocuments([id]).then(() => setSought(id), raise);
    }
  }, [id, loading, raise, records]);
  return { record, loading };
}
