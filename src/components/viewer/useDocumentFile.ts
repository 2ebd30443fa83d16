import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import type { Doc } from '../../domain/records/document';
import { useWorkspace } from '../../hooks/useWorkspace';

/** The size of a document's file once it is on the device. Until then, keeps asking for it. */
export function useDocumentFile(document: Doc | undefined) {
  const { files, sync } = useWorkspace();
  const size = useSyncExternalStore(
    files.subscribe,
    () => document && files.documentSize(document),
  );
  const online = useSyncExternalStore(
    sync.summary.subscribe,
    () => sync.summary.current().online,
  );
  const [failedId, setFailedId] = useState<string>();
  const [attempt, setAttempt] = useState(0);

  const missingId = size === undefined ? document?.id : undefined;
  const fetchFile = useEffectEvent(async () => {
    setFailedId(undefined);
    if (document && !(await files.fetchDocument(document).catch(() => false))) {
      setFailedId(document.id);
    }
  });
  useEffect(() => {
    if (missingId) {
      void fetchFile();
    }
  }, [missingId, online, attempt]);

  return {
    size,
    outOfReach: missingId !== undefined && (!online || failedId === missingId),
    retry: () => setAttempt(count => count + 1),
  };
}
export type DocumentFile = ReturnType<typeof useDocumentFile>;
