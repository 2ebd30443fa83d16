import { useTranslation } from 'react-i18next';
import { naturalSort, type Sort } from '../../../domain/folders/sorting';
import { sortFieldSchema } from '../../../domain/records/folder';
import { Pill, PillRow, Section } from '../../ui';
import { SortDirection } from '../SortDirection';

interface Props {
  sort: Sort;
  onChange(sort: Sort): void;
}

export function SortChoice({ sort, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t('folders.sortBy')}>
      <PillRow>
        {sortFieldSchema.options.map(field => (
          <Pill
            key={field}
            label={t(`folders.field.${field}`)}
            selected={field === sort.sortField}
            onPress={() =>
              field !== sort.sortField && onChange(naturalSort(field))
            }
          />
        ))}
      </PillRow>
      <SortDirection
        sortField={sort.sortField}
        current={sort}
        onChange={onChange}
      />
    </Section>
  );
}
