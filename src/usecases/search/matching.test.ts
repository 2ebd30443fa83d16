import { readFileSync } from 'node:fs';
import { openDesk, type Desk } from '../../../test/support/desk';
import { searchIn } from '../../../test/support/searching';
import { sharedFile } from '../../../test/support/shared';

type Heading = Record<'number' | 'title' | 'sender', string>;

async function deskWith(documents: Heading[]) {
  const desk = await openDesk();
  for (const document of documents) {
    desk.admit(document);
    await desk.clock.advance(1000);
  }
  await desk.settle();
  return desk;
}

describe('matching', () => {
  let desk: Desk;
  beforeAll(async () => {
    desk = await deskWith(
      [
        [
          '07-22/9184-р',
          'Распоряжение о приёмке объектов',
          'Юридический отдел',
        ],
        ['FIN-2026/0730', 'Quarterly travel policy', 'Treasury'],
        ['2024-88310', 'Invoice for boiler repairs', 'Müller & Søn'],
        ['LTR-52', 'Query on invoice 2024-88310', 'Straße Logistics'],
        ['LTR-520', 'Crème fraîche tender (lot 2) [urgent]', 'Catering'],
        ['СК-45', 'График закупок и смета', 'Хозяйственный отдел'],
        ['TX-9', 'Кредит на новый склад', 'Иванов'],
        ['б/н', '東京 office: the manager’s ﬁnal word', 'Tokyo branch'],
      ].map(
        ([number, title, sender]) => ({ number, title, sender }) as Heading,
      ),
    );
  });

  const cases: Record<string, [text: string, ...numbers: string[]][]> = {
    'any part of a number': [
      ['22/918', '07-22/9184-р'],
      ['184-р', '07-22/9184-р'],
      ['n-202', 'FIN-2026/0730'],
      ['8831', '2024-88310', 'LTR-52'],
      ['б/н', 'б/н'],
    ],
    'a number with any punctuation': [
      ['fin20260730', 'FIN-2026/0730'],
      ['FIN 2026 0730', 'FIN-2026/0730'],
      ['fin_2026.0730', 'FIN-2026/0730'],
      ['07–22\\9184', '07-22/9184-р'],
      ['07,22,9184', '07-22/9184-р'],
      ['\t 2024‑88310\u00a0\n', '2024-88310', 'LTR-52'],
      ['２０２４８８３１０', '2024-88310', 'LTR-52'],
    ],
    'a number sign': [
      ['№07-22/9184', '07-22/9184-р'],
      ['#LTR-520', 'LTR-520'],
      ['No. 0730', 'FIN-2026/0730'],
      ['n°0730', 'FIN-2026/0730'],
    ],
    'the whole number before a newer one that contains it': [
      ['ltr-52', 'LTR-52', 'LTR-520'],
    ],
    'Latin and Cyrillic look-alikes': [
      ['CK-45', 'СК-45'],
      ['ТХ-9', 'TX-9'],
      ['9184-p', '07-22/9184-р'],
      ['CMETA', 'СК-45'],
      ['грaфики', 'СК-45'],
      ['trаvеl', 'FIN-2026/0730'],
    ],
    'case, ё, й and accents': [
      ['РАСПОРЯЖЕНИЕ', '07-22/9184-р'],
      ['приемке', '07-22/9184-р'],
      ['крёдит', 'TX-9'],
      ['хозяи\u0306ственныи\u0306', 'СК-45'],
      ['creme FRAICHE', 'LTR-520'],
      ['muller son', '2024-88310'],
      ['strasse', 'LTR-52'],
      ['tréasury', 'FIN-2026/0730'],
      ['final', 'б/н'],
    ],
    'word endings': [
      ['закупка график', 'СК-45'],
      ['объекту приёмка', '07-22/9184-р'],
      ['кредитов нового', 'TX-9'],
      ['иванову', 'TX-9'],
      ['policies', 'FIN-2026/0730'],
      ['repairing boilers', '2024-88310'],
      ['managers', 'б/н'],
    ],
    'any order, across fields, the last word unfinished': [
      ['treasury policy quart', 'FIN-2026/0730'],
      ['отдел 9184 расп', '07-22/9184-р'],
      ['invoice b', '2024-88310'],
      ['京', 'б/н'],
    ],
    'pattern characters as text': [
      ['(lot 2) [urg', 'LTR-520'],
      ['tender.* ^urgent$ \\', 'LTR-520'],
      ['constructor __proto__'],
    ],
    'every word, and only the last may be unfinished': [
      ['travel boiler'],
      ['quart policy'],
    ],
    'no guessing on numbers': [
      ['2024-88311'],
      ['LTR-53'],
      ['LTS-52'],
      ['LTR-20'],
      ['invoice 88301'],
      ['0703'],
    ],
  };

  test.each(Object.entries(cases))('%s', async (_, searches) => {
    for (const [text, ...numbers] of searches) {
      const { names, respelled } = await searchIn(desk.manager, text);
      expect({ text, names, respelled }).toEqual({
        text,
        names: numbers,
        respelled: false,
      });
    }
  });

  test.each([
    ['uhfabr', 'график', 'СК-45'],
    ['[jpzqcndtyysq', 'хозяйственный', 'СК-45'],
    [',/y', 'б/н', 'б/н'],
    ['j,]trnjd', 'объектов', '07-22/9184-р'],
    ['екфмуд зщдшсн', 'travel policy', 'FIN-2026/0730'],
    ['ДЕК-520', 'LTR-520', 'LTR-520'],
    ['TX-9 crkfl', 'TX-9 склад', 'TX-9'],
    ['treasuury', 'treasury', 'FIN-2026/0730'],
    ['tresury', 'treasury', 'FIN-2026/0730'],
    ['freasury', 'treasury', 'FIN-2026/0730'],
    ['rteasury', 'treasury', 'FIN-2026/0730'],
    ['boilre invoice', 'boiler invoice', '2024-88310'],
    ['quartre', 'quarter', 'FIN-2026/0730'],
    ['wrd', 'word', 'б/н'],
    ['распаряжение', 'распоряжение', '07-22/9184-р'],
    ['грфаиком', 'графиком', 'СК-45'],
    ['tresurry', undefined, undefined],
  ])('%s is searched as %s', async (text, instead, number) => {
    const { names, respelled, query } = await searchIn(desk.manager, text);
    expect([respelled ? query.text : undefined, names[0]]).toEqual([
      instead,
      number,
    ]);
  });

  test('a text of 100,000 characters is read no further than the limit', async () => {
    for (const unit of ['x', 'word ', '1-', 'щ ']) {
      const { query } = await searchIn(desk.manager, unit.repeat(100_000));
      expect(query.text.length).toBeLessThanOrEqual(500);
    }
  });
});

const shared = sharedFile('cases/search.json');

(shared ? test : test.skip)(
  'the cases in ../shared/cases/search.json (skipped without it)',
  async () => {
    const { documents, queries } = JSON.parse(
      readFileSync(shared!, 'utf8'),
    ) as {
      documents: Heading[];
      queries: { kind: string; text: string; first: string | null }[];
    };
    const desk = await deskWith(documents);
    for (const { kind, text, first } of queries) {
      const { names } = await searchIn(desk.manager, text);
      expect([kind, names[0] ?? null]).toEqual([kind, first]);
    }
  },
);
