import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shorten } from '../../domain/characters';
import {
  hasWords,
  withoutCriteria,
  type SearchRequest,
} from '../../domain/search/criteria';
import type { Results } from '../../usecases/search/createFinder';
import { Button, EmptyState } from '../ui';
import { useFilterNames } from './useFilterNames';

interface Props {
  search: SearchRequest;
  results: Results;
  onChange(search: SearchRequest): void;
}

export function NothingFound({ search, results, onChange }: Props) {
  const { t } = useTranslation();
  const { text, filters } = search;
  const { waysOut } = results;
  const fewer = useMemo(
    () => (results.waysOut.length === 0 ? results.fewer() : undefined),
    [results],
  );
  const names = useFilterNames().namesOf(filters);
  if (waysOut.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('search.none.title')}
        hint={t(
          hasWords(text) ? 'search.none.hint' : 'documents.list.emptyHint',
        )}
        action={
          fewer && {
            label: t('search.none.fewer', {
              text: shorten(fewer.text, 60),
              count: fewer.count,
            }),
            onPress: () => onChange({ text: fewer.text, filters }),
          }
        }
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
          onPress={() =>
            onChange({ text, filters: withoutCriteria(filters, drop) })
          }
        />
      ))}
    </EmptyState>
  );
}
