import { useTranslation } from 'react-i18next';
import type { Intake } from '../../domain/records/folder';

/** Gives an intake's purposes and senders as one list of words. */
export function useIntakeText(): (intake: Intake) => string {
  const { t } = useTranslation();
  return ({ purposes, senders }) =>
    [...purposes.map(each => t(`common.purpose.${each}`)), ...senders].join(
      ', ',
    );
}
