import fc from 'fast-check';
import type { Doc } from '../records/document';
import { sortDirSchema, sortFieldSchema } from '../records/folder';
import { groupByDate } from './headings';
import { sortDocuments, type Sort } from './sorting';

const paper = (id: string, fields: Partial<Doc> = {}) =>
  ({
    id,
    number: id,
    title: id,
    sender: '',
    dueAt: null,
    receivedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  }) as Doc;

const ids = (documents: readonly Doc[]) => documents.map(({ id }) => id);

describe('sorting', () => {
  test.each([
    [['Order 1', 'order 2', 'Order 10', 'Order 010a', 'Order 100']],
    [['01-9/7', '01-15/3', '01-15/20', '2-1']],
    [['Ежевика', 'Ёлка', 'Ель', 'Жук', 'Яма']],
    [['Ия', 'Йод', 'Кит']],
    [['«Альфа»', 'Бета', '"Вега"']],
    [['Eagle', 'École', 'Ede', 'Zoo', 'Акт']],
    [['Act', 'Act two', 'Acts']],
    [['No. 99999999999999999998', 'No. 99999999999999999999']],
  ])('titles run %j', titles => {
    const documents = titles.map(title => paper(title)).reverse();
    const by = (sortDir: Sort['sortDir']) =>
      ids(sortDocuments(documents, { sortField: 'title', sortDir }));
    expect(by('asc')).toEqual(titles);
    expect(by('desc')).toEqual([...titles].reverse());
  });

  test('a missing due date goes last both ways', () => {
    const documents = [
      paper('none'),
      paper('late', { dueAt: '2027-03-01T00:00:00.000Z' }),
      paper('soon', { dueAt: '2027-02-01T00:00:00.000Z' }),
    ];
    const by = (sortDir: Sort['sortDir']) =>
      ids(sortDocuments(documents, { sortField: 'dueAt', sortDir }));
    expect(by('asc')).toEqual(['soon', 'late', 'none']);
    expect(by('desc')).toEqual(['late', 'soon', 'none']);
  });

  test('documents that arrived together go by number', () => {
    const documents = [
      paper('a', { number: 'IN-10' }),
      paper('b', { number: 'IN-2' }),
    ];
    const sorted = sortDocuments(documents, {
      sortField: 'receivedAt',
      sortDir: 'desc',
    });
    expect(sorted.map(({ number }) => number)).toEqual(['IN-2', 'IN-10']);
  });

  test('ties fall the same way whatever order the records came in', () => {
    const documents = Array.from({ length: 12 }, (_, at) =>
      paper(`d${at}`, {
        title: at % 2 ? 'Ёж' : 'еж',
        dueAt: at % 3 ? null : '2027-02-01T00:00:00.000Z',
      }),
    );
    fc.assert(
      fc.property(
        fc.shuffledSubarray(documents, { minLength: documents.length }),
        fc.constantFrom(...sortFieldSchema.options),
        fc.constantFrom(...sortDirSchema.options),
        (shuffled, sortField, sortDir) =>
          expect(sortDocuments(shuffled, { sortField, sortDir })).toEqual(
            sortDocuments(documents, { sortField, sortDir }),
          ),
      ),
    );
  });
});

describe('date headings', () => {
  const wednesday = new Date(2027, 0, 13, 12);
  const on = (day: number, hour = 9) =>
    new Date(2027, 0, day, hour).toISOString();
  const headings = (...given: Parameters<typeof groupByDate>) =>
    groupByDate(...given).map(
      ({ heading, documents }) => `${heading?.period} ${documents.length}`,
    );
  const due = [
    on(5),
    on(13),
    on(13, 23),
    on(14, 0),
    on(17, 23),
    on(18, 0),
    on(25, 0),
    null,
  ].map((dueAt, at) => paper(`d${at}`, { dueAt }));
  const byDue = { sortField: 'dueAt', system: 'none' } as const;

  test('due dates', () => {
    expect(headings(due, byDue, wednesday)).toEqual([
      'overdue 2',
      'today 1',
      'tomorrow 1',
      'thisWeek 1',
      'nextWeek 1',
      'later 1',
      'noDate 1',
    ]);
  });

  test('on a Sunday, Monday is tomorrow and not next week', () => {
    expect(headings(due.slice(5, 6), byDue, new Date(2027, 0, 17))).toEqual([
      'tomorrow 1',
    ]);
  });

  test('nothing in Archive is overdue', () => {
    expect(headings(due, { ...byDue, system: 'archive' }, wednesday)).toEqual([
      'month 7',
      'noDate 1',
    ]);
  });

  test('received dates, with months for the older ones', () => {
    const received = [13, 12, 11, 10, 4, 3, 1, 0, -40].map(day =>
      paper(`d${day}`, { receivedAt: on(day) }),
    );
    expect(
      headings(received, { ...byDue, sortField: 'receivedAt' }, wednesday),
    ).toEqual([
      'today 1',
      'yesterday 1',
      'thisWeek 1',
      'lastWeek 2',
      'month 2',
      'month 1',
      'month 1',
    ]);
  });

  test('a sort by words has none', () => {
    expect(headings(due, { ...byDue, sortField: 'title' }, wednesday)).toEqual([
      'undefined 8',
    ]);
  });
});
