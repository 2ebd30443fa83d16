import { format } from 'date-fns/format';
import { formatDistance } from 'date-fns/formatDistance';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { languageOf, type Language } from './createI18n';

/** An instant, a `YYYY-MM-DD` day (read as local), or milliseconds. */
export type When = string | number | Date;

const asDate = (when: When) =>
  typeof when === 'string' ? parseISO(when) : new Date(when);

export function datesIn(language: Language) {
  const locale = language === 'ru' ? ru : enGB;
  const as = (when: When, pattern: string) =>
    format(asDate(when), pattern, { locale });
  const day = (when: When) =>
    as(when, isSameYear(asDate(when), Date.now()) ? 'd MMM' : 'd MMM yyyy');
  return {
    locale,
    /** 14 Jan, with the year if it is not this one. */
    day,
    /** Fri 8 Jan */
    weekday: (when: When) =>
      `${as(when, language === 'ru' ? 'EEEEEE' : 'EEE')} ${day(when)}`,
    /** 14 January 2027 */
    full: (when: When) => as(when, 'd MMMM yyyy'),
    /** January 2027 */
    month: (when: When) =>
      as(when, 'LLLL yyyy').replace(/^./, first => first.toUpperCase()),
    /** 09:30 */
    time: (when: When) => as(when, 'HH:mm'),
    /** 14 Jan, 09:30 */
    dayAndTime: (when: When) => `${day(when)}, ${as(when, 'HH:mm')}`,
    /** 5 minutes ago */
    ago: (when: When, now: When = Date.now()) =>
      formatDistance(asDate(when), asDate(now), { locale, addSuffix: true }),
  };
}
export type Dates = ReturnType<typeof datesIn>;

export const useLanguage = (): Language =>
  languageOf(useTranslation().i18n.language ?? 'en');

export function useDates(): Dates {
  const language = useLanguage();
  return useMemo(() => datesIn(language), [language]);
}
