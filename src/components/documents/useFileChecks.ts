import { useEffect, useState } from 'react';
import type { Doc } from '../../domain/records/document';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { checkFile, type FileCheck } from '../../usecases/documents/checkFile';

/** Hashes each file in turn, by document id, and again when the network comes or goes. */
export function useFileChecks(documents: readonly Doc[]) {
  const workspace = useWorkspace();
  const { online } = useSignal(workspace.sync.summary);
  const [checks, setChecks] = useState<Partial<Record<string, FileCheck>>>({});
  useEffect(() => {
    let wanted = true;
    void (async () => {
      for (const document of documents) {
        const check = await checkFile(workspace, document);
        if (!wanted) {
          return;
        }
        setChecks(before => ({ ...before, [document.id]: check }));
      }
    })();
    return () => {
      wanted = false;
    };
  }, [documents, online, workspace]);
  return checks;
}
