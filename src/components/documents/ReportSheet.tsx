import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HOLD_MS } from '../../sync/timing';
import type { BatchReport } from '../../usecases/documents/batch';
import { Button, Notice, Row, Sheet } from '../ui';
import { useActionsHost } from './actionsHost';
import { Guarded } from './Guarded';
import { LeftOutList } from './LeftOutList';
import { useUndo } from './useUndoable';

interface Props {
  report: BatchReport;
  /** What was done to the others. */
  message: string;
}

/** Says which documents an action left out and why. It covers the toast, so it offers Undo itself. */
export function ReportSheet({ report, message }: Props) {
  const { t } = useTranslation();
  const { dismiss } = useActionsHost();
  const undo = useUndo();
  const [held, setHeld] = useState(report.itemIds.length > 0);
  useEffect(() => {
    const timer = setTimeout(() => setHeld(false), HOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Sheet
      title={t('documents.report.title', { count: report.leftOut.length })}
      onClose={dismiss}
      footer={
        <Guarded>
          <Row>
            {held && (
              <Button
                grow
                variant="outline"
                label={t('common.undo')}
                onPress={() => {
                  dismiss();
                  void undo(report.itemIds);
                }}
              />
            )}
            <Button grow label={t('common.done')} onPress={dismiss} />
          </Row>
        </Guarded>
      }
    >
      {report.done.length > 0 && (
        <Notice tone="brand" icon="check-circle" message={message} />
      )}
      <LeftOutList leftOut={report.leftOut} />
    </Sheet>
  );
}
