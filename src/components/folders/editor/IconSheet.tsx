import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { makeStyles } from '../../../theme';
import {
  EmptyState,
  SearchField,
  Section,
  Sheet,
  type IconName,
} from '../../ui';
import { ICONS_PER_ROW, IconCells, type IconChoiceProps } from './IconCells';
import { ICON_THEMES, searchIcons, type IconTheme } from './iconSearch';

interface Block {
  theme?: IconTheme;
  icons: readonly IconName[];
}

function blocksFor(text: string): Block[] {
  if (text.trim() === '') {
    return ICON_THEMES;
  }
  const found = searchIcons(text);
  return Array.from(
    { length: Math.ceil(found.length / ICONS_PER_ROW) },
    (_, row) => ({
      icons: found.slice(row * ICONS_PER_ROW, (row + 1) * ICONS_PER_ROW),
    }),
  );
}

/** The chosen icons by theme, or what a search of the whole set finds. */
export function IconSheet({
  onClose,
  ...choice
}: IconChoiceProps & { onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const settled = useDeferredValue(text);
  const blocks = useMemo(() => blocksFor(settled), [settled]);
  return (
    <Sheet title={t('folders.icon.title')} scroll={false} onClose={onClose}>
      <SearchField
        label={t('folders.icon.find')}
        value={text}
        onChangeText={setText}
      />
      <FlatList
        data={blocks}
        keyExtractor={({ icons }) => icons.join()}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={settled.trim() ? styles.found : styles.themes}
        renderItem={({ item: { theme, icons } }) => (
          <Section title={theme && t(`folders.icon.themes.${theme}`)}>
            <IconCells icons={icons} {...choice} />
          </Section>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="image-search-outline"
            title={t('folders.icon.none')}
            hint={t('folders.icon.noneHint')}
          />
        }
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  themes: { gap: space.md },
  found: { gap: space.sm },
}));
