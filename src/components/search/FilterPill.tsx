import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui';

interface Props extends Omit<ComponentProps<typeof Pill>, 'label'> {
  name: string;
  /** What the filter is set to, shown in place of its name. */
  chosen: string | undefined;
}

export function FilterPill({ name, chosen, ...pill }: Props) {
  const { t } = useTranslation();
  return (
    <Pill
      label={chosen ?? name}
      aria-label={
        chosen
          ? t('search.filter.chosen', { filter: name, value: chosen })
          : name
      }
      trailingIcon="menu-down"
      selected={chosen !== undefined}
      {...pill}
    />
  );
}
