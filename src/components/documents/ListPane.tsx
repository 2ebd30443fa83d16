import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Doc, Purpose } from '../../domain/records/document';
import type { FolderList } from '../../hooks/useFolderList';
import { totalOf } from '../../repositories/tally';
import { makeStyles } from '../../theme';
import { FolderTitle } from '../folders/FolderTitle';
import { SortSheet } from '../folders/SortSheet';
import { OfflineNotice } from '../sync/OfflineNotice';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  useSideways,
  useTextScale,
} from '../ui';
import { DocumentList } from './DocumentList';
import { LARGE_TEXT } from './looks';
import { NoDocuments } from './NoDocuments';
import { PurposePills } from './PurposePills';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './useSelection';

interface Props {
  list: FolderList;
  purpose: Purpose | null;
  onPurposeChange(purpose: Purpose | null): void;
  /** The document that is open beside the list. */
  currentId?: string;
  onOpen(document: Doc): void;
  onResolve(document: Doc): void;
  onBack(): void;
}

export function ListPane({ list, purpose, onPurposeChange, ...props }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { folder, counts, documents, rows, loading, more } = list;
  const selection = useSelection(documents, folder?.id);
  const largeText = useTextScale() > LARGE_TEXT;
  const [sorting, setSorting] = useState(false);
  const sideways = useSideways();

  if (!folder) {
    return (
      <Screen pane onBack={props.onBack}>
        <EmptyState
          icon="folder-remove-outline"
          title={t('documents.list.gone')}
          hint={t('documents.list.goneHint')}
        />
      </Screen>
    );
  }

  const selectable = folder.system !== 'archive' && documents.length > 0;
  const count = selection.picked.length;
  const everything = count > 0 && count === documents.length;
  const selectAll = {
    label: t(`documents.selection.${everything ? 'none' : 'all'}`),
    onPress: () => selection.pick(everything ? [] : documents),
  };
  const frame = selection.ids
    ? {
        title: t('documents.selection.count', { count }),
        onClose: selection.end,
        actions: largeText ? (
          <IconButton
            icon={everything ? 'select-off' : 'select-all'}
            {...selectAll}
          />
        ) : (
          <Button variant="text" {...selectAll} />
        ),
        footer: (
          <SelectionBar documents={selection.picked} onDone={selection.end} />
        ),
      }
    : {
        title: <FolderTitle folderId={folder.id} />,
        onBack: props.onBack,
        actions: (
          <>
            <IconButton
              icon="sort"
              label={t('documents.list.sort')}
              onPress={() => setSorting(true)}
            />
            {selectable && (
              <IconButton
                icon="checkbox-multiple-outline"
                label={t('documents.selection.start')}
                onPress={() => selection.pick([])}
              />
            )}
          </>
        ),
      };

  const filled = totalOf(counts) > 0;
  const pills = filled && (
    <PurposePills counts={counts} value={purpose} onChange={onPurposeChange} />
  );
  // A phone that is held sideways has width to spare and no height.
  const pillsInBar = sideways && !largeText;

  return (
    <Screen
      pane
      scroll={false}
      {...frame}
      actions={
        <>
          {pillsInBar && <View style={styles.inBar}>{pills}</View>}
          {frame.actions}
        </>
      }
    >
      <View style={[styles.head, pillsInBar && styles.bare]}>
        <OfflineNotice />
        {!pillsInBar && pills}
      </View>
      <DocumentList
        key={`${purpose} ${folder.sortField} ${folder.sortDir}`}
        rows={rows}
        datedBy={t(
          `documents.list.${folder.sortField === 'dueAt' ? 'byDue' : 'byReceived'}`,
        )}
        loading={loading}
        onEndReached={more}
        checkedIds={selection.ids}
        currentId={props.currentId}
        onOpen={selection.ids ? selection.toggle : props.onOpen}
        onLongPress={selectable ? selection.toggle : undefined}
        onResolve={props.onResolve}
        empty={
          <NoDocuments
            folder={folder}
            loading={loading}
            onShowAll={filled ? () => onPurposeChange(null) : undefined}
          />
        }
      />
      {sorting && (
        <SortSheet folderId={folder.id} onClose={() => setSorting(false)} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  head: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
  },
  bare: { paddingVertical: space.xs },
  inBar: { flex: 2.4, paddingHorizontal: space.md },
}));
