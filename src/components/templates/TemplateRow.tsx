import { useTranslation } from 'react-i18next';
import { shorten } from '../../domain/characters';
import type { Template } from '../../domain/records/template';
import { fillBody } from '../../domain/templates/placeholders';
import { useNames } from '../../hooks/useContacts';
import { IconButton, ListRow } from '../ui';

interface Props {
  template: Template;
  onEdit(): void;
  onPin(): void;
  onMore(): void;
}

export function TemplateRow({ template, onEdit, onPin, onMore }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const {
    name,
    kind,
    body,
    executorIds = [],
    deadline,
    morePoints = [],
    pinned,
  } = template;
  const facts = [
    morePoints.length > 0 &&
      t('templates.points', { count: morePoints.length + 1 }),
    names(executorIds),
    deadline &&
      ('days' in deadline
        ? t(`templates.${deadline.unit}`, { count: deadline.days })
        : t('templates.deadline.documentDue')),
  ].filter(Boolean);
  const wording = fillBody(
    body,
    placeholder =>
      `‹${t(`templates.placeholder.${placeholder}`).toLowerCase()}›`,
  );
  return (
    <ListRow
      title={name}
      subtitle={`${shorten(wording, 90)}\n${facts.join(' · ')}`.trim()}
      onPress={onEdit}
      actions={
        <>
          {kind === 'resolution' && (
            <IconButton
              role="switch"
              aria-checked={!!pinned}
              icon={pinned ? 'pin' : 'pin-outline'}
              tone={pinned ? 'brand' : 'faint'}
              label={t('templates.pin', { name })}
              onPress={onPin}
            />
          )}
          <IconButton
            icon="dots-vertical"
            label={t('templates.moreFor', { name })}
            onPress={onMore}
          />
        </>
      }
    />
  );
}
