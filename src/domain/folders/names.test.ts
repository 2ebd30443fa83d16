import fc from 'fast-check';
import { distinctNames, faultInName, nameKey, tidyName } from './names';

const ENGLISH = { inbox: 'Inbox', archive: 'Archive' };
const RUSSIAN = { inbox: 'Входящие', archive: 'Архив' };
const own = (id: string, name: string) => ({
  id,
  name,
  system: 'none' as const,
});
const inbox = { id: 'm-inbox', name: 'Inbox', system: 'inbox' as const };
const archive = {
  id: 'm-archive',
  name: 'Archive',
  system: 'archive' as const,
};
const FAMILY = '👨‍👩‍👧‍👦';

describe('the editor', () => {
  const others = [inbox, archive, own('a', 'Отчёты'), own('b', 'Straße Café')];

  test.each([
    ['', 'blank'],
    [' \t\n\u00a0', 'blank'],
    ['\u200b\u200d\u3164', 'blank'],
    ['x'.repeat(41), 'tooLong'],
    [FAMILY.repeat(41), 'tooLong'],
    ['ОТЧЕТЫ', 'taken'],
    ['  strasse   cafe\u0301 ', 'taken'],
    ['in\u200bbox', 'taken'],
    ['архив', 'taken'],
    [` ${'x'.repeat(40)} `, undefined],
    [FAMILY.repeat(40), undefined],
    ['🔥', undefined],
    ['عقود', undefined],
    ['Отчёты 2', undefined],
  ])('judges %j as %s', (name, reason) => {
    expect(faultInName(name, others, [ENGLISH, RUSSIAN])?.reason).toBe(reason);
  });

  test('frees the name Inbox once Inbox is renamed', () => {
    const renamed = [{ ...inbox, name: 'Post' }];
    expect(faultInName('Inbox', renamed, [ENGLISH, RUSSIAN])).toBeNull();
  });

  test('stores a name on one line, and keeps an emoji whole', () => {
    expect(tidyName(`  Board\n of  ${FAMILY} `)).toBe(`Board of ${FAMILY}`);
  });
});

describe('shown names', () => {
  test('default names follow the language, and chosen ones do not', () => {
    const shown = distinctNames([{ ...inbox, name: 'Post' }, archive], RUSSIAN);
    expect(Object.fromEntries(shown)).toEqual({
      'm-inbox': 'Post',
      'm-archive': 'Архив',
    });
  });

  test('namesakes get numbers that no other folder has', () => {
    const folders = [
      own('b', 'urgent'),
      own('c', 'Urgent (2)'),
      own('a', 'Urgent'),
      own('0', 'Inbox'),
      inbox,
    ];
    expect(Object.fromEntries(distinctNames(folders, ENGLISH))).toEqual({
      a: 'Urgent',
      b: 'urgent (3)',
      c: 'Urgent (2)',
      0: 'Inbox (2)',
      'm-inbox': 'Inbox',
    });
  });

  test('no two read alike, and order plays no part', () => {
    const name = fc.constantFrom('A', 'a', 'A (2)', 'a (3)', 'A (2) (2)');
    fc.assert(
      fc.property(fc.array(name), names => {
        const folders = names.map((each, at) => own(`f${at}`, each));
        const shown = distinctNames(folders, ENGLISH);
        expect(new Set([...shown.values()].map(nameKey)).size).toBe(
          names.length,
        );
        expect(distinctNames(folders.reverse(), ENGLISH)).toEqual(shown);
      }),
    );
  });
});
