import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shorten } from '../../domain/characters';
import type { SearchRequest } from '../../domain/search/criteria';
import { useUserSettings } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles, useLook } from '../../theme';
import {
  keepRecentSearches,
  recentSearches,
} from '../../usecases/search/recentSearches';
import {
  requestOf,
  saveSearch,
  unsaveSearch,
} from '../../usecases/search/savedSearches';
import { EmptyState, IconButton, ListRow, Section, useToast } from '../ui';
import { useSaving } from '../ui/useSaving';
import { DISMISS_ON_DRAG } from './dismissOnDrag';
import { useFilterNames } from './useFilterNames';

const LONGEST_TITLE = 80;

/** What shows before anything is typed: saved and recent searches, or what search can do. */
export function PastSearches({
  onChoose,
}: {
  onChoose(search: SearchRequest): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useLook().space.lg + useSafeAreaInsets().bottom;
  const toast = useToast();
  const workspace = useWorkspace();
  const { attempt } = useSaving();
  const { describe } = useFilterNames();
  const saved = (useUserSettings().savedSearches ?? []).map(requestOf);
  const [recent, setRecent] = useState(() => recentSearches(workspace));

  async function keepRecent(searches: SearchRequest[]) {
    await attempt(() => keepRecentSearches(workspace, searches));
    setRecent(recentSearches(workspace));
  }

  async function unsave(search: SearchRequest) {
    if (await attempt(() => unsaveSearch(workspace, search))) {
      const undo = () => attempt(() => saveSearch(workspace, search));
      toast({
        message: t('search.saved.removed'),
        action: { label: t('common.undo'), onPress: undo },
      });
    }
  }

  function row(
    kind: 'saved' | 'recent',
    search: SearchRequest,
    remove: () => void,
  ) {
    const { title, subtitle } = describe(search);
    const name = subtitle ? `${title}, ${subtitle}` : title;
    return (
      <ListRow
        key={JSON.stringify(search)}
        icon={kind === 'saved' ? 'bookmark-outline' : 'history'}
        title={shorten(title, LONGEST_TITLE)}
        subtitle={subtitle}
        aria-label={t(`search.${kind}.open`, { name })}
        onPress={() => onChoose(search)}
        actions={
          <IconButton
            icon="close"
            size={20}
            tone="faint"
            label={t(`search.${kind}.remove`, { name })}
            onPress={remove}
          />
        }
      />
    );
  }

  return (
    <ScrollView
      // With nothing in it to press, a keyboard could not scroll it.
      tabIndex={saved.length + recent.length === 0 ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
      contentContainerStyle={[styles.lists, { paddingBottom }]}
    >
      {saved.length > 0 && (
        <Section rows title={t('search.saved.title')}>
          {saved.map(search => row('saved', search, () => unsave(search)))}
        </Section>
      )}
      {recent.length > 0 && (
        <Section
          rows
          title={t('search.recent.title')}
          link={{
            label: t('search.recent.clear'),
            onPress: () => keepRecent([]),
          }}
        >
          {recent.map(search =>
            row('recent', search, () =>
              keepRecent(recent.filter(each => each !== search)),
            ),
          )}
        </Section>
      )}
      {saved.length + recent.length === 0 && (
        <EmptyState
          icon="text-box-search-outline"
          title={t('search.start')}
          hint={t('search.startHint')}
        />
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  lists: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
  },
}));
