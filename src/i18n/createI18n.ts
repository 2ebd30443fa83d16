import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { ru } from './ru';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The app's language for a locale such as `ru-RU`. */
export const languageOf = (locale: string): Language =>
  /^ru\b/i.test(locale.replace('_', '-')) ? 'ru' : 'en';

export const deviceLanguage = (): Language =>
  languageOf(Intl.DateTimeFormat().resolvedOptions().locale);

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: en },
      ru: { translation: ru satisfies Translation<typeof en> },
    },
    // React draws these strings as text, so HTML escapes would show.
    interpolation: { escapeValue: false },
  });
  return instance;
}
