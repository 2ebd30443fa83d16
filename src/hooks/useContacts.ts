import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { rankContacts } from '../projections/rankContacts';
import { useAll } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** Frequent executors first. The order holds while a form is open, so that no chip moves under a finger. */
export function useRankedContacts() {
  const workspace = useWorkspace();
  const contacts = useAll('contact');
  return useMemo(
    () =>
      contacts.length > 0
        ? rankContacts(workspace.records, workspace.me())
        : [],
    [workspace, contacts],
  );
}

/** Gives people's names by id, joined by commas. */
export function useNames(): (ids: readonly string[]) => string {
  const { t } = useTranslation();
  const contacts = useAll('contact');
  const names = useMemo(
    () => new Map(contacts.map(({ id, name }) => [id, name])),
    [contacts],
  );
  return useCallback(
    ids =>
      ids.map(id => names.get(id) ?? t('pickers.formerContact')).join(', '),
    [names, t],
  );
}
