import { useTranslation } from 'react-i18next';
import {
  isByWords,
  naturalSort,
  type Sort,
} from '../../domain/folders/sorting';
import type { SortField } from '../../domain/records/folder';
import { Pill, PillRow } from '../ui';

interface Props {
  sortField: SortField;
  current: Sort;
  onChange(sort: Sort): void;
}

/** A field's two directions, named by what they do. */
export function SortDirection({ sortField, current, onChange }: Props) {
  const { t } = useTranslation();
  const directions =
    naturalSort(sortField).sortDir === 'asc'
      ? (['asc', 'desc'] as const)
      : (['desc', 'asc'] as const);
  return (
    <PillRow>
      {directions.map(sortDir => {
        const label = t(`folders.direction.${sortField}.${sortDir}`);
        return (
          <Pill
            key={sortDir}
            icon={sortDir === 'asc' ? 'arrow-up' : 'arrow-down'}
            label={label}
            // Titles and senders both go from A to Z.
            aria-label={
              isByWords(sortField)
                ? `${t(`folders.field.${sortField}`)}, ${label}`
                : label
            }
            selected={
              current.sortField === sortField && current.sortDir === sortDir
            }
            onPress={() => onChange({ sortField, sortDir })}
          />
        );
      })}
    </PillRow>
  );
}
