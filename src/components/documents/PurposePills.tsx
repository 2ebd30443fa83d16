import { useTranslation } from 'react-i18next';
import { purposeSchema, type Purpose } from '../../domain/records/document';
import { totalOf, type ByPurpose } from '../../repositories/tally';
import { keys } from '../../services/keyboard';
import { Pill, PillRow, useWide } from '../ui';

interface Props {
  counts: ByPurpose;
  value: Purpose | null;
  onChange(purpose: Purpose | null): void;
}

/** A pill for each purpose that the list has. The chosen one stays even when it runs out. */
export function PurposePills({ counts, value, onChange }: Props) {
  const { t } = useTranslation();
  const wide = useWide();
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
              : `${t('common.all')} ${totalOf(counts)}`
          }
          selected={purpose === value}
          onPress={() => onChange(purpose)}
        />
      ))}
    </PillRow>
  );
}
