import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../components/search/FilterBar';
import { PastSearches } from '../../components/search/PastSearches';
import { ResultList } from '../../components/search/ResultList';
import { SaveSearchButton } from '../../components/search/SaveSearchButton';
import { Screen, SearchField, useToast } from '../../components/ui';
import {
  isBlank,
  type Criteria,
  type SearchRequest,
} from '../../domain/search/criteria';
import { cutQuery, LONGEST_QUERY } from '../../domain/text/query';
import { useWarmIndex } from '../../hooks/useSearch';
import { useWorkspace } from '../../hooks/useWorkspace';
import { rememberSearch } from '../../usecases/search/recentSearches';
import type { ScreenProps } from '../screenSet';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const workspace = useWorkspace();
  const [search, setSearch] = useState<SearchRequest>({
    text: '',
    filters: {},
  });
  // The field never waits for the cards to be drawn.
  const shown = useDeferredValue(search);
  useWarmIndex();

  const latest = useRef(search);
  useEffect(() => {
    latest.current = search;
  }, [search]);
  const remember = useCallback(() => {
    // Not worth interrupting the user for: the search itself has worked.
    rememberSearch(workspace, latest.current).catch(() => {});
  }, [workspace]);

  function type(text: string) {
    if (text.trim().length > LONGEST_QUERY) {
      toast(t('search.tooLong', { max: LONGEST_QUERY }));
    }
    setSearch(now => ({
      ...now,
      text: text.length > LONGEST_QUERY ? cutQuery(text) : text,
    }));
  }
  const filter = (filters: Criteria) => setSearch(now => ({ ...now, filters }));

  return (
    <Screen
      scroll={false}
      onBack={navigation.goBack}
      title={
        <SearchField
          autoFocus
          label={t('common.search')}
          placeholder={t('search.placeholder')}
          value={search.text}
          onChangeText={type}
          onSubmitEditing={remember}
        />
      }
      actions={!isBlank(search) && <SaveSearchButton search={search} />}
    >
      <FilterBar filters={search.filters} onChange={filter} />
      {isBlank(shown) ? (
        <PastSearches onChoose={setSearch} />
      ) : (
        <ResultList search={shown} onChange={setSearch} onOpen={remember} />
      )}
    </Screen>
  );
}
