export type { Language } from './createI18n';
export { datesIn, useDates, useLanguage, type Dates, type When } from './dates';
export { LanguageProvider, type LanguageChoice } from './LanguageProvider';
