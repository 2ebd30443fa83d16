import type { TFunction } from 'i18next';
import { Refusal } from '../../domain/refusal';
import { DiskFullError } from '../../services/ports';

/** Why an action was not saved, in the user's language. */
export function describeFailure(error: unknown, t: TFunction): string {
  if (error instanceof Refusal && error.code === 'already_processed') {
    return t('documents.report.reason.processed');
  }
  if (error instanceof Refusal && error.code === 'not_found') {
    return t('documents.vanished');
  }
  return error instanceof DiskFullError
    ? `${t('sync.diskFull')}. ${t('common.saveFailed')}`
    : t('common.saveFailed');
}
