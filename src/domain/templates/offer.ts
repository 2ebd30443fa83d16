import type { Template } from '../records/template';
import { fold } from '../text/fold';

const SHORTEST = 3;
const LONGEST = 60;

/**
 * The first template whose name or text begins with the sentence being typed, and where that
 * sentence starts, so that the template can take its place.
 */
export function offerFor(
  templates: readonly Template[],
  textOf: (template: Template) => string,
  beforeCursor: string,
): { template: Template; start: number } | undefined {
  const tail = beforeCursor.slice(-LONGEST);
  const typed = (tail.split(/\n|[.!?]\s/).pop() ?? '').trimStart();
  if (typed.length < SHORTEST || typed.length === LONGEST) {
    return undefined;
  }
  const begun = fold(typed);
  const template = templates.find(candidate => {
    const text = fold(textOf(candidate).slice(0, 2 * LONGEST));
    return (
      text !== begun &&
      (text.startsWith(begun) || fold(candidate.name).startsWith(begun))
    );
  });
  return template && { template, start: beforeCursor.length - typed.length };
}
