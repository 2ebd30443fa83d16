import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FolderRow } from '../../hooks/useFolderList';
import { useWorkspace } from '../../hooks/useWorkspace';
import { holdTaps } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import { DateHeading } from '../folders/DateHeading';
import type { DocumentCardProps } from './DocumentCard';
import { DocumentRow } from './DocumentRow';

/** Lets the last card scroll clear of a toast. */
const TOAST_ROOM = 72;

interface Props extends Pick<
  DocumentCardProps,
  'onOpen' | 'onLongPress' | 'onResolve'
> {
  rows: readonly FolderRow[];
  /** Present while a selection is being made. */
  checkedIds?: ReadonlySet<string>;
  currentId?: string;
  empty: ReactElement;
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

export function DocumentList({
  rows,
  checkedIds,
  currentId,
  empty,
  ...handlers
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sync } = useWorkspace();
  const list = useRef<FlashListRef<FolderRow>>(null);
  const [syncing, setSyncing] = useState(false);
  useHoldOnShift(rows);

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
      refreshing={syncing}
      onRefresh={() => {
        setSyncing(true);
        void sync.run().then(() => setSyncing(false));
      }}
      ListEmptyComponent={<View style={styles.row}>{empty}</View>}
      contentContainerStyle={{ paddingBottom: insets.bottom + TOAST_ROOM }}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <View style={styles.heading}>
            <DateHeading label={item.label} overdue={item.overdue} />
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
