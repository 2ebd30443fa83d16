import fc from 'fast-check';
import type { Deadline, Template } from '../records/template';
import { applyTemplate, EMPTY_POINT, type Setting } from './applyTemplate';
import { dueDayOf } from './deadline';
import { followFields } from './followFields';
import { offerFor } from './offer';
import { bodyFrom, fillBody } from './placeholders';
import { rankTemplates, withUse, type TemplateUse } from './ranking';
import { STARTER_TEMPLATES } from './starterTemplates';
import { fieldsOf, formFromPoints, formOf, problemsOf } from './templateForm';

const january = (day: number) => new Date(2027, 0, day, 23, 30);
const document = {
  number: 'IN-7',
  title: 'Lease {sender} $& IN-7',
  sender: 'Agency',
  receivedAt: '2027-01-05',
  dueAt: null,
};
const NAMES: Record<string, string> = { legal: 'Legal', finance: 'Finance' };
const setting: Setting = {
  document,
  now: january(7),
  nameOf: id => NAMES[id],
  spell: date => date,
  labelOf: name => name,
};
const working = (days: number): Deadline => ({ unit: 'workingDays', days });
const calendar = (days: number): Deadline => ({ unit: 'calendarDays', days });
const named = (id: string, body = id): Template => ({
  id,
  name: id,
  body,
  kind: 'resolution',
  ownerId: 'm',
  updatedAt: '',
});

test.each<[Deadline, number, number | null, string | null]>([
  [working(3), 7, null, '2027-01-12'],
  [working(1), 9, null, '2027-01-11'],
  [calendar(2), 7, null, '2027-01-08'],
  [calendar(10), 7, null, '2027-01-15'],
  [calendar(1), 8, null, '2027-01-08'],
  [calendar(1), 9, null, '2027-01-10'],
  [{ unit: 'documentDue' }, 7, 17, '2027-01-15'],
  [{ unit: 'documentDue' }, 7, 4, '2027-01-07'],
  [{ unit: 'documentDue' }, 7, null, null],
])(
  '%j on %i January, the document due on %s, is %s',
  (deadline, today, due, expected) => {
    expect(
      dueDayOf(
        deadline,
        january(today),
        due ? january(due).toISOString() : null,
      ),
    ).toBe(expected);
  },
);

describe('applying a template', () => {
  test('fills every placeholder, and leaves other braces as text', () => {
    const body =
      '{number}|{title}|{sender}|{date}|{executor}|{due}|{x}|{{x}}|{{due}}';
    const { points, gap } = applyTemplate(
      { body, executorIds: ['legal', 'finance'], deadline: working(3) },
      setting,
    );
    expect(points[0]!.text).toBe(
      'IN-7|Lease {sender} $& IN-7|Agency|2027-01-05|Legal, Finance|2027-01-12|{x}|{{x}}|{due}',
    );
    expect(gap).toBeUndefined();
  });

  test('replaces the selection, ends the cursor after it, and keeps filled fields', () => {
    const point = {
      text: 'Да 👍 нет {title}',
      executorIds: ['finance'],
      dueAt: '2027-02-01',
    };
    const template = {
      body: '{executor}',
      executorIds: ['legal'],
      deadline: working(1),
      morePoints: [{ body: 'Next', executorIds: ['legal'] }],
    };
    expect(
      applyTemplate(template, setting, [point, EMPTY_POINT], {
        index: 0,
        start: 5,
        end: 9,
      }),
    ).toEqual({
      points: [
        { ...point, text: 'Да 👍Finance {title}' },
        { text: 'Next', executorIds: ['legal'], dueAt: null },
        EMPTY_POINT,
      ],
      cursor: { index: 0, start: 12, end: 12 },
    });
  });

  test('spells a date in the language of the template', () => {
    const spelling: Setting = {
      ...setting,
      spell: (_, language) => language ?? 'own',
    };
    const textOf = (body: string) =>
      applyTemplate({ body, deadline: working(3) }, spelling).points[0]!.text;
    expect(['До {due}', 'By {due}', '{due}'].map(textOf)).toEqual([
      'До ru',
      'By en',
      'own',
    ]);
  });

  test('a blank takes the cursor, in whichever point it is', () => {
    const filled = applyTemplate(
      { body: 'One', morePoints: [{ body: 'Ask {blank} now' }] },
      setting,
    );
    expect(filled).toMatchObject({
      gap: 'blank',
      cursor: { index: 1, start: 4, end: 7 },
    });
  });

  test.each([
    [{ body: 'Do' }, 'executor'],
    [{ body: 'Do', executorIds: ['legal', 'left'] }, 'executorLeft'],
    [
      {
        body: 'Do',
        executorIds: ['legal'],
        deadline: { unit: 'documentDue' as const },
      },
      'due',
    ],
    [{ body: '{title}'.repeat(200), executorIds: ['legal'] }, 'tooLong'],
  ])('names what is missing: %#', (template, gap) => {
    expect(applyTemplate(template, setting).gap).toBe(gap);
  });

  test('the executor and date in its text follow the fields, but typed words do not', () => {
    const template = { body: '{executor} by {due}', deadline: working(3) };
    const before = applyTemplate(template, setting).points;
    const after = [
      { ...before[0]!, executorIds: ['legal'], dueAt: '2027-02-01' },
    ];
    expect(followFields(before, after, setting, [template])?.[0]?.text).toBe(
      'Legal by 2027-02-01',
    );
    const typed = { ...EMPTY_POINT, text: 'Ask Legal', executorIds: ['legal'] };
    expect(
      followFields([typed], [{ ...typed, executorIds: ['finance'] }], setting, [
        { body: 'Ask' },
      ]),
    ).toBeUndefined();
  });
});

describe('saving as a template', () => {
  test("turns the document's details into placeholders, and the date into working days", () => {
    const text = `Answer Agency on ${document.title} (IN-7, not IN-77) {due}`;
    const form = formFromPoints(
      'resolution',
      [{ text, executorIds: ['legal'], dueAt: '2027-01-12' }],
      setting,
    );
    expect(fieldsOf(form)).toMatchObject({
      name: 'Answer',
      body: 'Answer {sender} on {title} ({number}, not IN-77) {{due}}',
      executorIds: ['legal'],
      deadline: working(3),
    });
  });

  test.each(['en', 'ru'])(
    'keeps no date or executor of the old text (%s)',
    wrote => {
      const spell = (date: string, language?: string) => `${date} ${language}`;
      const text = `Legal, answer theirs of 2027-01-05 ${wrote} by 2027-01-12 ${wrote}.`;
      const form = formFromPoints(
        'resolution',
        [{ text, executorIds: ['legal'], dueAt: '2027-01-12' }],
        { ...setting, spell },
      );
      expect(fieldsOf(form)).toMatchObject({
        name: 'answer theirs of',
        body: '{executor}, answer theirs of {date} by {due}.',
      });
    },
  );

  test.each([4, 7, 8, 9, 10])(
    'gives back the same date on the same day, %i January',
    today => {
      for (const dueAt of ['2027-01-11', '2027-01-15', '2027-02-02']) {
        const then = { ...setting, now: january(today) };
        const form = formFromPoints(
          'resolution',
          [{ text: 'Reply', executorIds: [], dueAt }],
          then,
        );
        expect(applyTemplate(fieldsOf(form), then).points[0]!.dueAt).toBe(
          dueAt,
        );
      }
    },
  );

  test('gives back the same text for the same document', () => {
    const values: Record<string, string> = { number: 'IN-7', sender: 'Agency' };
    const piece = fc.constantFrom(
      '{',
      '}',
      'IN-7',
      'Agency',
      'title',
      '{due}',
      ' ',
      'я',
    );
    fc.assert(
      fc.property(fc.array(piece), pieces => {
        const text = pieces.join('');
        expect(
          fillBody(bodyFrom(text, values), name => values[name] ?? '?'),
        ).toBe(text);
      }),
      { seed: 7, numRuns: 2000 },
    );
  });
});

test('a blank or overlong name or body is named, and every starter passes', () => {
  const problems = (name: string, body: string) =>
    problemsOf(formOf({ kind: 'resolution', name, body }));
  expect(problems(' ', '\n')).toEqual({
    name: 'nameBlank',
    points: ['bodyBlank'],
  });
  expect(problems('n'.repeat(81), 'b'.repeat(4001))).toEqual({
    name: 'nameLong',
    points: ['bodyLong'],
  });
  for (const { name, body } of Object.values(STARTER_TEMPLATES).flat()) {
    expect(problems(name, body)).toEqual({
      name: undefined,
      points: [undefined],
    });
  }
});

test('what was chosen for this sender comes first, then what is used most', () => {
  const choices: [string, string][] = [
    ['b', 'Bank'],
    ['b', 'Bank'],
    ['c', 'Agency'],
  ];
  const use = choices.reduce<TemplateUse>(
    (so, [id, sender]) => withUse(so, id, [sender]),
    { total: {}, senders: [] },
  );
  const order = (sender: string) =>
    rankTemplates(
      ['a', 'b', 'c'].map(id => named(id)),
      use,
      sender,
    ).map(({ id }) => id);
  expect(order('Agency')).toEqual(['c', 'b', 'a']);
  expect(order('Unknown')).toEqual(['b', 'c', 'a']);
});

test("typing a template's first words offers it in their place", () => {
  const templates = [named('reply', 'Подготовить ответ')];
  const offer = (typed: string) =>
    offerFor(templates, template => template.body, typed)?.start;
  expect(
    ['Да. ПОДГОТ', 'rep', 'по', 'Подготовить ответ', 'не подготовить'].map(
      offer,
    ),
  ).toEqual([4, 0, undefined, undefined, undefined]);
});
