import { useTranslation } from 'react-i18next';
import { useGo } from '../../hooks/useGo';
import { useWorkspace } from '../../hooks/useWorkspace';
import { holdTaps } from '../../store/tapGuard';
import { planRun } from '../../usecases/documents/planRun';
import { useToast } from '../ui';

/** Starts a run through all that waits for the user, the most urgent first. */
export function useStartRun(): () => void {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const go = useGo();
  const toast = useToast();
  return () => {
    const run = planRun(workspace);
    const [documentId] = run;
    if (documentId) {
      holdTaps();
      go.navigate('DocumentViewer', { documentId, run });
    } else {
      toast(t('documents.run.nothing'));
    }
  };
}
