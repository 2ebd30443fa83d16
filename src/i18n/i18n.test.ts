import { createI18n, languageOf } from './createI18n';
import { datesIn } from './dates';
import { en } from './en';
import { ru } from './ru';

const entriesOf = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : entriesOf(value, `${prefix}${key}.`),
  );

const valuesIn = (text = '') =>
  [...new Set(text.match(/{{\w+/g))].filter(name => name !== '{{count').sort();

test('each Russian text uses the values that its English one does', () => {
  const english = new Map(entriesOf(en));
  const unlike = entriesOf(ru).filter(
    ([key, text]) =>
      valuesIn(text).join() !==
      valuesIn(english.get(key.replace(/_(few|many)$/, '_other'))).join(),
  );
  expect(unlike).toEqual([]);
});

test('Russian plurals', () => {
  const { t } = createI18n('ru');
  expect([1, 2, 11, 21].map(count => t('common.documents', { count }))).toEqual(
    ['1 документ', '2 документа', '11 документов', '21 документ'],
  );
});

test("users' text passes through a message unchanged", () => {
  const name = '<b>R&D</b> {{count}} $t(common.save)';
  expect(createI18n('en').t('folders.remove.done', { name })).toBe(
    `Deleted “${name}”`,
  );
});

test('the language of a locale', () => {
  expect(['ru', 'ru-RU', 'ru_KZ', 'rue', 'de'].map(languageOf)).toEqual([
    'ru',
    'ru',
    'ru',
    'en',
    'en',
  ]);
});

test('dates read naturally in both languages', () => {
  expect(datesIn('en').weekday('2021-01-08')).toBe('Fri 8 Jan 2021');
  expect(datesIn('ru').full('2021-01-08')).toBe('8 января 2021');
  expect(datesIn('ru').month('2021-01-08')).toBe('Январь 2021');
});
