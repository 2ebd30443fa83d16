import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n, deviceLanguage, type Language } from './createI18n';

export type LanguageChoice = Language | 'system';

interface Props {
  language: LanguageChoice;
  children: ReactNode;
}

export function LanguageProvider({ language, children }: Props) {
  const i18n = useMemo(
    () => createI18n(language === 'system' ? deviceLanguage() : language),
    [language],
  );
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
