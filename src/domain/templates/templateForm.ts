import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { fitsIn, shorten } from '../characters';
import { startOf } from '../due';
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
import { EMPTY_POINT, templatePointsOf, type Subject } from './applyTemplate';
import { bodyFrom } from './placeholders';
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

/** A template that would have given these points: the document's details become placeholders, and dates working days. */
export function formFromPoints(
  kind: TemplateKind,
  points: readonly Point[],
  issuedAt: Date,
  document?: Subject,
): TemplateForm {
  const details = document
    ? {
        number: document.number,
        title: document.title,
        sender: document.sender,
      }
    : {};
  const converted = points.map(
    ({ text, executorIds, dueAt }): TemplatePoint => {
      const days = dueAt
        ? differenceInBusinessDays(startOf(dueAt), issuedAt)
        : undefined;
      return {
        body: bodyFrom(text, details),
        executorIds,
        deadline:
          days === undefined
            ? null
            : {
                unit: 'workingDays',
                days: Math.min(Math.max(days, 0), DEADLINE_DAYS),
              },
      };
    },
  );
  const opening = converted[0]?.body.trim().split(/[\n.,{]/, 1)[0] ?? '';
  return {
    kind,
    name: shorten(opening.trim(), 30),
    pinned: false,
    points: converted,
  };
}
