import { useTranslation } from 'react-i18next';
import { isSameSearch, type SearchRequest } from '../../domain/search/criteria';
import { useUserSettings } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  MOST_SAVED,
  requestOf,
  saveSearch,
  unsaveSearch,
} from '../../usecases/search/savedSearches';
import { IconButton, useToast } from '../ui';
import { useSaving } from '../ui/useSaving';

export function SaveSearchButton({ search }: { search: SearchRequest }) {
  const { t } = useTranslation();
  const toast = useToast();
  const workspace = useWorkspace();
  const { attempt } = useSaving();
  const { savedSearches = [] } = useUserSettings();
  const isSaved = savedSearches.some(saved =>
    isSameSearch(requestOf(saved), search),
  );

  async function toggle() {
    if (!isSaved && savedSearches.length >= MOST_SAVED) {
      toast(t('search.saved.full', { max: MOST_SAVED }));
    } else if (
      await attempt(() =>
        (isSaved ? unsaveSearch : saveSearch)(workspace, search),
      )
    ) {
      toast(t(isSaved ? 'search.saved.removed' : 'search.saved.done'));
    }
  }

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-plus-outline'}
      tone={isSaved ? 'brand' : 'secondary'}
      label={t(isSaved ? 'search.saved.unsave' : 'search.saved.save')}
      onPress={toggle}
    />
  );
}
