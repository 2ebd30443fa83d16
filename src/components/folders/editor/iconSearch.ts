import { createListMatcher } from '../../../domain/text/listMatcher';
import { splitTokens, type Word } from '../../../domain/text/tokens';
import type { Language } from '../../../i18n';
import { folderIcons as en } from '../../../i18n/en/folderIcons';
import { folderIcons as ru } from '../../../i18n/ru/folderIcons';
import type { IconName } from '../../ui';
import { allIcons, isIconName } from '../glyphs';

export type IconTheme = keyof typeof en;

export const ICON_THEMES = (Object.keys(en) as IconTheme[]).map(theme => ({
  theme,
  icons: Object.keys(en[theme]) as IconName[],
}));

const CHOSEN = ICON_THEMES.flatMap(({ icons }) => icons);
const KEYWORDS: Record<Language, Partial<Record<IconName, string>>> = {
  en: Object.assign({}, ...Object.values(en)),
  ru: Object.assign({}, ...Object.values(ru)),
};

/** What a screen reader calls the icon. */
export const iconLabel = (icon: IconName, language: Language): string =>
  KEYWORDS[language][icon]?.split(',')[0] ?? icon.replace(/-/g, ' ');

const wordsIn = (text = '') => splitTokens(text).map(({ word }) => word);

let vocabulary: { icon: IconName; word: Word; place: number }[] | undefined;
const readVocabulary = () =>
  (vocabulary ??= CHOSEN.flatMap(icon =>
    Object.values(KEYWORDS).flatMap(keywords =>
      wordsIn(keywords[icon]).map((word, place) => ({ icon, word, place })),
    ),
  ));

/** Shorter beginnings, such as "for" and "car", start too many unrelated words. */
const SHORTEST_START = 4;
const starts = (whole: string, start: string) =>
  start.length >= SHORTEST_START && whole.startsWith(start);

/** 0 for the same word in any form, 1 for one that begins the other. */
function distance(typed: Word, keyword: Word): number | undefined {
  if (typed.stem === keyword.stem) {
    return 0;
  }
  return starts(keyword.key, typed.key) || starts(typed.stem, keyword.stem)
    ? 1
    : undefined;
}

/** Icons for a folder's name in English or Russian, the best first. */
export function suggestIcons(name: string): IconName[] {
  const typed = wordsIn(name.slice(0, 200));
  const chosen = typed
    .flatMap((word, order) =>
      readVocabulary().flatMap(({ icon, word: keyword, place }) => {
        const apart = distance(word, keyword);
        return apart === undefined ? [] : [{ icon, apart, order, place }];
      }),
    )
    .sort((a, b) => a.apart - b.apart || a.order - b.order || a.place - b.place)
    .map(({ icon }) => icon);
  const namesakes = typed
    .flatMap(({ folded }) => [folded, folded.replace(/s$/, '')])
    .filter(word => word.length >= SHORTEST_START)
    .filter(isIconName);
  return [...new Set([...chosen, ...namesakes])];
}

let match: ((text: string) => readonly IconName[]) | undefined;

/** Searches the chosen icons by their words in both languages, and the whole set by name. */
export function searchIcons(text: string): readonly IconName[] {
  if (!match) {
    // The shortest name is the plain form of an icon, ahead of its outlined and crossed-out kin.
    const plainFirst = allIcons().sort((a, b) => a.length - b.length);
    match = createListMatcher(
      [...new Set([...CHOSEN, ...plainFirst])],
      icon => [KEYWORDS.en[icon], KEYWORDS.ru[icon], icon],
    );
  }
  return match(text);
}
