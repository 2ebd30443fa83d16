import { useCallback } from 'react';
import type { Doc } from '../../domain/records/document';
import type { BatchReport } from '../../usecases/documents/batch';
import { useActionsHost } from './actionsHost';
import { ReportSheet } from './ReportSheet';
import { useUndoable, type Outcomes } from './useUndoable';

/**
 * As `useUndoable`, for an action on several documents: one Undo for them all, and a report in
 * place of the toast when any were left out. A sheet that called it closes once it is saved.
 */
export function useBatch() {
  const undoable = useUndoable();
  const { present, dismiss } = useActionsHost();
  return useCallback(
    (
      work: () => Promise<BatchReport>,
      say: (done: readonly Doc[]) => string,
      outcomes?: Outcomes,
    ): Promise<boolean> => {
      let message = '';
      const reported = async () => {
        const report = await work();
        message = say(report.done);
        if (report.leftOut.length > 0) {
          present(<ReportSheet report={report} message={message} />);
          return [];
        }
        dismiss();
        return report.itemIds;
      };
      return undoable(reported, () => message, outcomes);
    },
    [dismiss, present, undoable],
  );
}
