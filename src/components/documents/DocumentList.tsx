import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Doc } from '../../domain/records/document';
import type { FolderRow } from '../../hooks/useFolderList';
import { holdTaps } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import { DateHeading } from '../folders/DateHeading';
import { Skeleton } from '../ui';
import { DocumentRow } from './DocumentRow';
import { PullToSync } from './PullToSync';

/** Lets the last card scroll clear of a toast. */
const TOAST_ROOM = 72;

interface Props {
  rows: readonly FolderRow[];
  /** Present while a selection is being made. */
  checkedIds?: ReadonlySet<string>;
  currentId?: string;
  /** Says which date the headings go by. */
  datedBy?: string;
  empty?: ReactElement;
  /** More rows are on their way. */
  loading?: boolean;
  onEndReached?(): void;
  onOpen(document: Doc): void;
  onResolve(document: Doc): void;
  onLongPress?(document: Doc): void;
}

/** Cards also shift when another device sends or closes a document, just as a finger comes down. */
function useHoldOnShift(rows: readonly FolderRow[]) {
  const focused = useIsFocused();
  const before = useRef(rows);
  useLayoutEffect(() => {
    const shifted = before.current.some(
      ({ key }, index) => rows[index]?.key !== key,
    );
    before.current = rows;
    if (shifted && focused) {
      holdTaps();
    }
  }, [focused, rows]);
}

/** Keeps one identity for a handler, so that memoised rows are not redrawn for it. */
function useSteady(handler: (document: Doc) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((document: Doc) => latest.current(document), []);
}

export function DocumentList({
  rows,
  checkedIds,
  currentId,
  datedBy,
  empty,
  loading,
  onEndReached,
  ...given
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const list = useRef<FlashListRef<FolderRow>>(null);
  useHoldOnShift(rows);
  const handlers = {
    onOpen: useSteady(given.onOpen),
    onResolve: useSteady(given.onResolve),
    onLongPress: given.onLongPress,
  };

  const revealCurrent = useEffectEvent(() => {
    const index = rows.findIndex(({ key }) => key === currentId);
    const visible = index >= 0 && list.current?.computeVisibleIndices();
    if (visible && (index < visible.startIndex || index > visible.endIndex)) {
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  });
  useEffect(() => revealCurrent(), [currentId]);

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      // Undo puts a card back at the top, where it must be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToSync />}
      ListEmptyComponent={<View style={styles.row}>{empty}</View>}
      ListFooterComponent={
        loading && rows.length > 0 ? (
          <View style={styles.row}>
            <Skeleton cards={1} />
          </View>
        ) : null
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingBottom: insets.bottom + TOAST_ROOM }}
      renderItem={({ item, index }) =>
        item.type === 'heading' ? (
          <View style={styles.heading}>
            <DateHeading
              label={item.label}
              overdue={item.overdue}
              field={index === 0 ? datedBy : undefined}
            />
          </View>
        ) : (
          <View style={styles.row}>
            <DocumentRow
              document={item.document}
              checked={checkedIds?.has(item.key)}
              current={item.key === currentId}
              {...handlers}
            />
          </View>
        )
      }
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { paddingHorizontal: space.md },
  row: { paddingHorizontal: space.md, paddingBottom: space.gap },
}));
