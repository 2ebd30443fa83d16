import { useTranslation } from 'react-i18next';
import { ListRow, Sheet, Tag } from '../ui';
import { useActionsHost } from './actionsHost';

const KEYS = [
  ['A', 'documents.shortcuts.main'],
  ['E', 'documents.action.endorse'],
  ['R', 'documents.action.reject'],
  ['C', 'documents.menu.comment'],
  ['U', 'common.undo'],
  ['J  →', 'documents.shortcuts.next'],
  ['K  ←', 'documents.viewer.previous'],
  ['M', 'documents.menu.move'],
  ['I', 'documents.menu.details'],
  ['F', 'documents.viewer.find'],
  ['?', 'documents.menu.shortcuts'],
] as const;

export function ShortcutsSheet() {
  const { t } = useTranslation();
  const { dismiss } = useActionsHost();
  return (
    <Sheet flush title={t('documents.menu.shortcuts')} onClose={dismiss}>
      {KEYS.map(([key, what]) => (
        <ListRow key={key} title={t(what)} trailing={<Tag label={key} />} />
      ))}
    </Sheet>
  );
}
