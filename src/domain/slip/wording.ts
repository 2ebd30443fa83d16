import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';

/** The slip's own words. They lie here because the server, which has no interface text, writes slips too. */
export const SLIP_WORDING = {
  en: {
    locale: enGB,
    title: 'Resolution',
    sender: 'From',
    executors: 'Executors',
    responsible: 'responsible',
    due: 'Due',
    unknown: 'Former contact',
    audio: (length: string) =>
      `A voice message${length} goes with this resolution.`,
    transcript: 'Typed by the assistant',
    unprintable: (sign: string, file: string) =>
      `Characters that this slip’s font lacks are shown as ${sign}. The exact text is attached to this PDF as ${file}, and a slip shared from the app prints it in full.`,
    page: (page: number, pages: number) => `Page ${page} of ${pages}`,
  },
  ru: {
    locale: ru,
    title: 'Резолюция',
    sender: 'Отправитель',
    executors: 'Исполнители',
    responsible: 'ответственный',
    due: 'Срок',
    unknown: 'Бывший контакт',
    audio: (length: string) =>
      `К резолюции приложено голосовое сообщение${length}.`,
    transcript: 'Расшифровка помощника',
    unprintable: (sign: string, file: string) =>
      `Символы, которых нет в шрифте, заменены знаком ${sign}. Точный текст вложен в этот PDF как ${file}; в PDF из приложения он печатается полностью.`,
    page: (page: number, pages: number) => `Страница ${page} из ${pages}`,
  },
};

export type SlipLanguage = keyof typeof SLIP_WORDING;
