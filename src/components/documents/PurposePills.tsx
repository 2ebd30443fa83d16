import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  purposeSchema,
  type Doc,
  type Purpose,
} from '../../domain/records/document';
import { keys } from '../../services/keyboard';
import { Pill, PillRow, useWide } from '../ui';

interface Props {
  documents: readonly Doc[];
  value: Purpose | null;
  onChange(purpose: Purpose | null): void;
}

/** A pill for each purpose that the list has. The chosen one stays even when it runs out. */
export function PurposePills({ documents, value, onChange }: Props) {
  const { t } = useTranslation();
  const wide = useWide();
  const counts = useMemo(() => {
    const found = { familiarise: 0, review: 0, approve: 0, sign: 0 };
    documents.forEach(({ purpose }) => found[purpose]++);
    return found;
  }, [documents]);
  const purposes = purposeSchema.options.filter(
    purpose => counts[purpose] > 0 || purpose === value,
  );
  return (
    <PillRow
      // A mouse cannot drag a row sideways.
      scroll={!(wide && keys.available)}
      bleed
      role="radiogroup"
      aria-label={t('documents.list.filter')}
    >
      {[null, ...purposes].map(purpose => (
        <Pill
          key={purpose ?? 'all'}
          role="radio"
          label={
            purpose
              ? `${t(`common.purpose.${purpose}`)} ${counts[purpose]}`
              : `${t('common.all')} ${documents.length}`
          }
          selected={purpose === value}
          onPress={() => onChange(purpose)}
        />
      ))}
    </PillRow>
  );
}
