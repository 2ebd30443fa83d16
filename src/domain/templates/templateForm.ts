import { fitsIn, shorten } from '../characters';
import { summarise } from '../instruction';
import { LIMITS } from '../limits';
import type { Point } from '../records/resolution';
import {
  DEADLINE_DAYS,
  templatePointSchema,
  templateSchema,
  type TemplateKind,
  type TemplatePoint,
} from '../records/template';
import { EMPTY_POINT, templatePointsOf, type Setting } from './applyTemplate';
import { workingDaysTo } from './deadline';
import { bodyFrom, type Placeholder } from './placeholders';
import type { TemplateFields } from './starterTemplates';

/** A template while it is being edited. */
export interface TemplateForm {
  kind: TemplateKind;
  name: string;
  pinned: boolean;
  points: TemplatePoint[];
}

export const formOf = (template: TemplateFields): TemplateForm => ({
  kind: template.kind,
  name: template.name,
  pinned: !!template.pinned,
  points: templatePointsOf(template),
});

export function fieldsOf({
  kind,
  name,
  pinned,
  points: [first, ...morePoints],
}: TemplateForm): TemplateFields {
  const { body = '', executorIds = [], deadline = null } = first ?? {};
  return {
    kind,
    name: name.trim(),
    pinned,
    body,
    executorIds,
    deadline,
    morePoints,
  };
}

export function problemsOf({ name, points }: TemplateForm) {
  const whole = summarise(
    points.map(({ body }) => ({ ...EMPTY_POINT, text: body })),
  );
  const tooLong = !fitsIn(whole.text, LIMITS.text);
  const nameProblem = name.trim()
    ? ('nameLong' as const)
    : ('nameBlank' as const);
  return {
    name: templateSchema.shape.name.safeParse(name).success
      ? undefined
      : nameProblem,
    points: points.map(({ body }) =>
      tooLong
        ? ('bodyLong' as const)
        : templatePointSchema.shape.body.safeParse(body).success
          ? undefined
          : ('bodyBlank' as const),
    ),
  };
}

/** What each placeholder would have given in this point. */
function valuesIn(
  { text, executorIds, dueAt }: Point,
  { document, nameOf, spell }: Setting,
): Partial<Record<Placeholder, string>> {
  const asWritten = (date?: string | null) =>
    (['en', 'ru'] as const)
      .map(language => (date ? spell(date, language) : ''))
      .find(words => text.includes(words)) ?? '';
  const { number = '', title = '', sender = '', receivedAt } = document ?? {};
  return {
    number,
    title,
    sender,
    due: asWritten(dueAt),
    date: asWritten(receivedAt),
    executor: executorIds.flatMap(id => nameOf(id) ?? []).join(', '),
  };
}

/** A template that would have given these points at `setting.now`: whatever was filled in becomes a placeholder, and a due date working days. */
export function formFromPoints(
  kind: TemplateKind,
  points: readonly Point[],
  setting: Setting,
): TemplateForm {
  const converted = points.map((point): TemplatePoint => {
    const { text, executorIds, dueAt } = point;
    const days = dueAt ? workingDaysTo(dueAt, setting.now) : undefined;
    return {
      body: bodyFrom(text, valuesIn(point, setting)),
      executorIds,
      deadline:
        days === undefined
          ? null
          : {
              unit: 'workingDays',
              days: Math.min(Math.max(days, 0), DEADLINE_DAYS),
            },
    };
  });
  const opening =
    converted[0]?.body
      .split(/\{+\w+\}+|[\n.,]/)
      .find(part => /\p{L}/u.test(part)) ?? '';
  return {
    kind,
    name: shorten(opening.trim(), 30),
    pinned: false,
    points: converted,
  };
}
