import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, type IconName } from '../../ui';
import { knownIcon } from '../glyphs';
import { ICONS_PER_ROW, IconCells, type IconChoiceProps } from './IconCells';
import { IconSheet } from './IconSheet';
import { suggestIcons } from './iconSearch';

const USUAL: IconName[] = [
  'folder',
  'fire',
  'alarm',
  'flag',
  'star',
  'file-sign',
  'draw-pen',
  'gavel',
  'bank',
  'briefcase',
  'cash',
  'account-group',
];

/** Two rows of icons, led by those that suit the folder's name. */
export function IconChoice({
  name,
  ...choice
}: IconChoiceProps & { name: string }) {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(false);
  // The folder's own icon keeps a cell, so that trying another does not lose it.
  const [kept, setKept] = useState(knownIcon(choice.value));
  const firstRows = (icons: IconName[]) =>
    [...new Set(icons)].slice(0, 2 * ICONS_PER_ROW);
  const offered = firstRows([
    ...suggestIcons(name).slice(0, ICONS_PER_ROW),
    ...USUAL,
  ]);
  const missing = [knownIcon(choice.value), kept].filter(
    icon => !offered.includes(icon),
  );
  return (
    <Section
      title={t('folders.icon.title')}
      link={{
        icon: 'magnify',
        label: t('folders.icon.searchAll'),
        onPress: () => setSearching(true),
      }}
    >
      <IconCells icons={firstRows([...missing, ...offered])} {...choice} />
      {searching && (
        <IconSheet
          {...choice}
          onClose={() => setSearching(false)}
          onChange={icon => {
            setKept(icon);
            setSearching(false);
            choice.onChange(icon);
          }}
        />
      )}
    </Section>
  );
}
