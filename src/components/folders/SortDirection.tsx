import { useTranslation } from 'react-i18next';
import { naturalSort, type Sort } from '../../domain/folders/sorting';
import { Pill, PillRow } from '../ui';

interface Props {
  sort: Sort;
  onChange(sort: Sort): void;
}

/** The two directions, named by what they do for the chosen field. */
export function SortDirection({ sort, onChange }: Props) {
  const { t } = useTranslation();
  const { sortField } = sort;
  const directions =
    naturalSort(sortField).sortDir === 'asc'
      ? (['asc', 'desc'] as const)
      : (['desc', 'asc'] as const);
  return (
    <PillRow>
      {directions.map(sortDir => (
        <Pill
          key={sortDir}
          icon={sortDir === 'asc' ? 'arrow-up' : 'arrow-down'}
          label={t(`folders.direction.${sortField}.${sortDir}`)}
          selected={sort.sortDir === sortDir}
          onPress={() => onChange({ sortField, sortDir })}
        />
      ))}
    </PillRow>
  );
}
