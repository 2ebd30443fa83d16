import { fitsIn } from '../characters';
import { summarise } from '../instruction';
import { LIMITS } from '../limits';
import type { Doc } from '../records/document';
import type { Point } from '../records/resolution';
import type { Template, TemplatePoint } from '../records/template';
import { dueDayOf } from './deadline';
import {
  blankFor,
  fillBody,
  firstBlank,
  type Placeholder,
  type TextRange,
} from './placeholders';

export type Subject = Pick<
  Doc,
  'number' | 'title' | 'sender' | 'receivedAt' | 'dueAt'
>;
export type TemplateContent = TemplatePoint & Pick<Template, 'morePoints'>;

/** What a template is filled from, and in whose language. */
export interface Setting {
  document?: Subject;
  now: Date;
  /** `undefined` for someone who is no longer a contact. */
  nameOf(contactId: string): string | undefined;
  /** In the app's language, unless another is named. */
  spell(date: string, language?: 'en' | 'ru'): string;
  labelOf(name: Exclude<Placeholder, 'blank'>): string;
}

export const EMPTY_POINT: Point = { text: '', executorIds: [], dueAt: null };

export const templatePointsOf = ({
  body,
  executorIds,
  deadline,
  morePoints = [],
}: TemplateContent): TemplatePoint[] => [
  { body, executorIds, deadline },
  ...morePoints,
];

function languageOf(body: string) {
  const words = fillBody(body, () => '');
  return /[а-яё]/i.test(words) ? 'ru' : /[a-z]/i.test(words) ? 'en' : undefined;
}

/** A placeholder's value for one point, or a labelled blank while it has none. A date is in the language of the `body` that it goes into. */
export function wordsFor(
  name: Placeholder,
  point: Omit<Point, 'text'>,
  setting: Setting,
  body = '',
): string {
  if (name === 'blank') {
    return blankFor();
  }
  const { document, nameOf, spell, labelOf } = setting;
  const value =
    name === 'executor'
      ? point.executorIds.flatMap(id => nameOf(id) ?? []).join(', ')
      : name === 'due'
        ? point.dueAt && spell(point.dueAt, languageOf(body))
        : name === 'date'
          ? document && spell(document.receivedAt, languageOf(body))
          : document?.[name];
  return value || blankFor(labelOf(name));
}

function fillPoint(
  source: TemplatePoint,
  into: Point,
  { start, end }: TextRange,
  setting: Setting,
) {
  const { executorIds = [], deadline } = source;
  const fields = {
    executorIds:
      into.executorIds.length > 0
        ? into.executorIds
        : executorIds.filter(id => setting.nameOf(id)),
    dueAt:
      into.dueAt ??
      (deadline
        ? dueDayOf(deadline, setting.now, setting.document?.dueAt)
        : null),
  };
  const words = fillBody(source.body, name =>
    wordsFor(name, fields, setting, source.body),
  );
  const blank = firstBlank(words) ?? { start: words.length, end: words.length };
  return {
    point: {
      ...fields,
      text: into.text.slice(0, start) + words + into.text.slice(end),
    },
    cursor: { start: start + blank.start, end: start + blank.end },
    executorLeft:
      into.executorIds.length === 0 &&
      fields.executorIds.length < executorIds.length,
    lacksDate: !!deadline && !fields.dueAt,
  };
}

export interface Place extends TextRange {
  /** Which point. */
  index: number;
}

/** What keeps a filled template from being issued as it is, most pressing first. */
export type Gap = 'tooLong' | 'executorLeft' | 'blank' | 'executor' | 'due';

export interface Filled {
  points: Point[];
  /** The first blank, or else the end of what went in. */
  cursor: Place;
  gap?: Gap;
}

/** Puts a template's text in at `place`, with its further points after that one. It fills only empty fields. */
export function applyTemplate(
  template: TemplateContent,
  setting: Setting,
  points: readonly Point[] = [EMPTY_POINT],
  place: Place = { index: 0, start: 0, end: 0 },
): Filled {
  const fills = templatePointsOf(template).map((source, nth) =>
    nth === 0
      ? fillPoint(source, points[place.index] ?? EMPTY_POINT, place, setting)
      : fillPoint(source, EMPTY_POINT, { start: 0, end: 0 }, setting),
  );
  const all = [
    ...points.slice(0, place.index),
    ...fills.map(fill => fill.point),
    ...points.slice(place.index + 1),
  ];
  const withBlank = fills.findIndex(({ cursor }) => cursor.end > cursor.start);
  const focused = Math.max(withBlank, 0);
  const gaps: [Gap, boolean][] = [
    [
      'tooLong',
      all.length > LIMITS.points || !fitsIn(summarise(all).text, LIMITS.text),
    ],
    ['executorLeft', fills.some(fill => fill.executorLeft)],
    ['blank', withBlank >= 0],
    ['executor', fills.some(fill => fill.point.executorIds.length === 0)],
    ['due', fills.some(fill => fill.lacksDate)],
  ];
  return {
    points: all,
    cursor: { index: place.index + focused, ...fills[focused]!.cursor },
    gap: gaps.find(([, found]) => found)?.[0],
  };
}
