import type { Point } from '../records/resolution';
import {
  EMPTY_POINT,
  templatePointsOf,
  wordsFor,
  type Setting,
  type TemplateContent,
} from './applyTemplate';
import { splitAtWhole } from './placeholders';

/**
 * Keeps the executor and date that the `used` templates wrote into a text in step with the point's
 * fields. Words that stand twice are left alone, since one of them is not the template's.
 * Returns `undefined` when nothing has to change.
 */
export function followFields(
  before: readonly Point[],
  after: readonly Point[],
  setting: Setting,
  used: readonly TemplateContent[],
): Point[] | undefined {
  if (before === after || before.length !== after.length) {
    return undefined;
  }
  const bodies = used.flatMap(templatePointsOf).map(point => point.body);
  const followed = after.map((point, index) => {
    const old = before[index]!;
    if (point.text !== old.text) {
      return point;
    }
    let { text } = point;
    for (const name of ['executor', 'due'] as const) {
      const body = bodies.find(each => each.includes(`{${name}}`));
      const words = wordsFor(name, point, setting, body ?? text);
      const parts = splitAtWhole(text, wordsFor(name, old, setting, body));
      const written = parts.length === 2 && body !== undefined;
      text = written
        ? parts.join(words)
        : text.split(wordsFor(name, EMPTY_POINT, setting)).join(words);
    }
    return text === point.text ? point : { ...point, text };
  });
  return followed.some((point, index) => point !== after[index])
    ? followed
    : undefined;
}
