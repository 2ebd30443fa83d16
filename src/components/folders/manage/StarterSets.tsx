import { useTranslation } from 'react-i18next';
import { useFolders } from '../../../hooks/useFolders';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { createFolders } from '../../../usecases/folders/createFolders';
import { useUndoable } from '../../documents/useUndoable';
import { Icon, ListRow, Section } from '../../ui';
import { STARTER_SETS, starterDrafts } from './starterDrafts';

export function StarterSets() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const undoable = useUndoable();
  const folders = useFolders();
  const offers = STARTER_SETS.map(set => ({
    set,
    drafts: starterDrafts(set, folders, t),
  })).filter(({ drafts }) => drafts.length > 0);
  if (offers.length === 0) {
    return null;
  }
  return (
    <Section rows title={t('folders.starter.title')}>
      {offers.map(({ set, drafts }) => (
        <ListRow
          key={set}
          title={t(`folders.starter.${set}`)}
          subtitle={drafts.map(({ name }) => name).join(', ')}
          trailing={<Icon name="plus" tone="brand" />}
          onPress={() =>
            undoable(
              () => createFolders(workspace, drafts, { hold: true }),
              t('folders.starter.added', { count: drafts.length }),
            )
          }
        />
      ))}
    </Section>
  );
}
