import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { createListMatcher } from '../../domain/text/listMatcher';
import { makeStyles } from '../../theme';
import { SearchField, Sheet } from '../ui';

interface Props<T> {
  title: string;
  searchLabel: string;
  items: readonly T[];
  /** What is searched, the weightiest first. Keep the function the same between renders. */
  wordsOf(item: T): readonly (string | null | undefined)[];
  renderItem(item: T): ReactElement;
  empty: ReactElement;
  footer?: ReactNode;
  onClose(): void;
}

/** A list to choose from, narrowed by the same forgiving matching as Search. */
export function SearchSheet<T extends { id: string }>({
  searchLabel,
  items,
  wordsOf,
  renderItem,
  empty,
  ...sheet
}: Props<T>) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const match = useMemo(
    () => createListMatcher(items, wordsOf),
    [items, wordsOf],
  );
  const found = useMemo(() => match(text), [match, text]);
  return (
    <Sheet {...sheet} scroll={false} flush>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={text} onChangeText={setText} />
      </View>
      <FlatList
        data={found}
        keyExtractor={item => item.id}
        renderItem={({ item }) => renderItem(item)}
        ListEmptyComponent={empty}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  search: { paddingHorizontal: space.md, paddingBottom: space.sm },
}));
