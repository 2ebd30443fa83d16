import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SearchRequest } from '../../domain/search/criteria';
import { useSearch } from '../../hooks/useSearch';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { assignmentIdIn } from '../../projections/search/entries';
import { makeStyles } from '../../theme';
import { Notice, Skeleton, Txt, useWide } from '../ui';
import { DISMISS_ON_DRAG } from './dismissOnDrag';
import { NothingFound } from './NothingFound';
import { ResultRow } from './ResultRow';
import { ResultsHeading } from './ResultsHeading';

interface Props {
  search: SearchRequest;
  onChange(search: SearchRequest): void;
  onOpen(): void;
}

const PAGE = 50;
/** Room for the toast that follows an action on the last card. */
const FOOT = 72;

/** A `FlatList`, since recycled cells would be read out in the wrong order as results are reshuffled. */
export function ResultList({ search, onChange, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { sync } = useWorkspace();
  const { online, loaded } = useSignal(sync.summary);
  const list = useRef<FlatList<string>>(null);
  const [more, setMore] = useState({ search, limit: PAGE });
  const limit = more.search === search ? more.limit : PAGE;
  const { results, behind, failed, retry } = useSearch(search, limit);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const wide = useWide();
  const run = useCallback(
    () => (wide ? results?.ids.filter(id => !assignmentIdIn(id)) : undefined),
    [results, wide],
  );

  const isFilling = !failed && (behind || (!loaded && online));
  const header = (
    <View style={styles.notices}>
      {failed && (
        <Notice
          tone="warning"
          message={t('search.failed')}
          detail={t('search.failedHint')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {isFilling && <Notice icon="timer-sand" message={t('search.behind')} />}
      {results && <ResultsHeading typed={search.text} results={results} />}
    </View>
  );
  const footer = results && results.withoutText > 0 && (
    <Txt size="caption" tone="faint" centred style={styles.footnote}>
      {t('search.withoutText', { count: results.withoutText })}
      {online ? '' : ` ${t('search.withoutTextOffline')}`}
    </Txt>
  );

  return (
    <FlatList
      ref={list}
      data={results?.ids}
      extraData={results?.query}
      keyExtractor={id => id}
      renderItem={({ item }) => (
        <ResultRow
          entryId={item}
          query={results!.query}
          onOpen={onOpen}
          run={run}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={[styles.list, { paddingBottom: bottom + FOOT }]}
      onEndReachedThreshold={2}
      onEndReached={() =>
        results?.ids.length === limit &&
        setMore({ search, limit: limit + PAGE })
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer || null}
      ListEmptyComponent={
        isFilling ? (
          <Skeleton />
        ) : (
          results && (
            <NothingFound
              search={search}
              results={results}
              onChange={onChange}
            />
          )
        )
      }
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { flexGrow: 1, paddingHorizontal: space.md },
  notices: { gap: space.sm },
  footnote: { paddingHorizontal: space.md },
}));
