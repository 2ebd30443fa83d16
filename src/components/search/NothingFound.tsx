import { useTranslation } from 'react-i18next';
import { withoutCriteria, type Criteria } from '../../domain/search/criteria';
import type { WayOut } from '../../usecases/search/createFinder';
import { Button, EmptyState } from '../ui';
import { useFilterNames } from './useFilterNames';

interface Props {
  filters: Criteria;
  hasWords: boolean;
  waysOut: readonly WayOut[];
  onChange(filters: Criteria): void;
}

export function NothingFound({ filters, hasWords, waysOut, onChange }: Props) {
  const { t } = useTranslation();
  const names = useFilterNames().namesOf(filters);
  if (waysOut.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('search.none.title')}
        hint={t(hasWords ? 'search.none.hint' : 'documents.list.emptyHint')}
      />
    );
  }
  return (
    <EmptyState icon="filter-remove-outline" title={t('search.none.filtered')}>
      {waysOut.map(({ drop, count }) => (
        <Button
          key={drop.join()}
          variant="outline"
          label={t(
            drop.length === 1 ? 'search.none.drop' : 'search.none.dropAll',
            { filter: names[drop[0]!], count },
          )}
          onPress={() => onChange(withoutCriteria(filters, drop))}
        />
      ))}
    </EmptyState>
  );
}
