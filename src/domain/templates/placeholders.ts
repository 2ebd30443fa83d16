export const PLACEHOLDERS = [
  'number',
  'title',
  'sender',
  'date',
  'executor',
  'due',
  'blank',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

const NAMES = PLACEHOLDERS.join('|');
const PLACEHOLDER = new RegExp(`\\{(${NAMES})\\}`, 'g');
/** Doubled braces round a placeholder's name stand for the name in single braces, as text. */
const ESCAPED_OR_PLACEHOLDER = new RegExp(
  `\\{(\\{(?:${NAMES})\\})\\}|${PLACEHOLDER.source}`,
  'g',
);

/** Fills a body in one pass, so that braces in a value are never read as placeholders. */
export const fillBody = (
  body: string,
  valueOf: (name: Placeholder) => string,
): string =>
  body.replace(
    ESCAPED_OR_PLACEHOLDER,
    (_, text?: string, name?: Placeholder) => text ?? valueOf(name!),
  );

/** What stands in a text for something still to be filled in. No keyboard types it by accident. */
export const blankFor = (label = ''): string => `‹${label}…›`;

export interface TextRange {
  start: number;
  end: number;
}

export function firstBlank(text: string): TextRange | undefined {
  const match = /‹[^‹›\n]{0,30}…›/.exec(text);
  return match
    ? { start: match.index, end: match.index + match[0].length }
    : undefined;
}

const isWordy = (character = '') => /[\p{L}\p{N}]/u.test(character);

/** Splits the text wherever `value` stands on its own, and not inside a word or number. */
export function splitAtWhole(text: string, value: string): string[] {
  const parts: string[] = [];
  let from = 0;
  for (
    let at = text.indexOf(value);
    at >= 0;
    at = text.indexOf(value, at + 1)
  ) {
    if (
      at >= from &&
      !isWordy(text[at - 1]) &&
      !isWordy(text[at + value.length])
    ) {
      parts.push(text.slice(from, at));
      from = at + value.length;
    }
  }
  return [...parts, text.slice(from)];
}

/** The body that gives back `text` for these values. Longer values go first, since a title may hold the number. */
export function bodyFrom(
  text: string,
  values: Partial<Record<Placeholder, string>>,
): string {
  const [longest] = Object.entries(values)
    .filter(([, value]) => value.trim() !== '')
    .sort(([, a], [, b]) => b.length - a.length);
  if (!longest) {
    return text.replace(PLACEHOLDER, '{$&}');
  }
  const [name, value] = longest;
  const parts = splitAtWhole(text, value).map(part =>
    bodyFrom(part, { ...values, [name]: '' }),
  );
  // Between the user's own braces a placeholder would read as an escape, so the value stays.
  return parts.reduce(
    (body, part) =>
      body +
      (body.endsWith('{') && part.startsWith('}') ? value : `{${name}}`) +
      part,
  );
}
