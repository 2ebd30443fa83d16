import { useTranslation } from 'react-i18next';
import type { Contact } from '../../domain/records/people';
import { Button, EmptyState, Icon, IconButton, ListRow } from '../ui';
import { SearchSheet } from './SearchSheet';

interface Props {
  contacts: readonly Contact[];
  value: readonly string[];
  onToggle(id: string): void;
  onLead(id: string): void;
  onClose(): void;
}

const wordsOf = ({ name, position }: Contact) => [name, position];

export function ExecutorSheet({
  contacts,
  value,
  onToggle,
  onLead,
  onClose,
}: Props) {
  const { t } = useTranslation();
  return (
    <SearchSheet
      title={t('pickers.executors')}
      searchLabel={t('pickers.findContact')}
      items={contacts}
      wordsOf={wordsOf}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      empty={
        <EmptyState
          icon="account-search-outline"
          title={t('pickers.noContact')}
          hint={t('pickers.noContactHint')}
        />
      }
      renderItem={({ id, name, position }) => (
        <ListRow
          role="checkbox"
          title={name}
          subtitle={position ?? undefined}
          value={id === value[0] ? t('pickers.responsible') : undefined}
          aria-checked={value.includes(id)}
          leading={
            <Icon
              name={
                value.includes(id)
                  ? 'checkbox-marked'
                  : 'checkbox-blank-outline'
              }
              tone={value.includes(id) ? 'brand' : 'faint'}
            />
          }
          onPress={() => onToggle(id)}
          actions={
            value.indexOf(id) > 0 && (
              <IconButton
                icon="star-outline"
                label={t('pickers.makeResponsible', { name })}
                onPress={() => onLead(id)}
              />
            )
          }
        />
      )}
    />
  );
}
