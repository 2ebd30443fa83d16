const QWERTY =
  '`qwertyuiop[]asdfghjkl;\'zxcvbnm,.~QWERTYUIOP{}ASDFGHJKL:"ZXCVBNM<>';
const JCUKEN =
  'ёйцукенгшщзхъфывапролджэячсмитьбюЁЙЦУКЕНГШЩЗХЪФЫВАПРОЛДЖЭЯЧСМИТЬБЮ';

/** What the same keys type in the other layout. Punctuation beside a digit is left alone. */
function retype(chunk: string): string {
  const [from, to] = /[а-яё]/i.test(chunk)
    ? [JCUKEN, QWERTY]
    : [QWERTY, JCUKEN];
  return chunk.replace(/\d[.,:]|[.,:]\d|[^]/g, key =>
    key.length > 1 ? key : (to[from.indexOf(key)] ?? key),
  );
}

const MOST_CHUNKS_TRIED_ALONE = 6;

/** The text as it may have been meant, had the Russian or English keyboard layout been on. */
export function inOtherLayout(text: string): string[] {
  const chunks = text.normalize('NFC').split(/\s+/);
  const retypeWhere = (chosen: (chunk: string, at: number) => boolean) =>
    chunks
      .map((chunk, at) => (chosen(chunk, at) ? retype(chunk) : chunk))
      .join(' ');
  const readings = new Set([
    retypeWhere(() => true),
    retypeWhere(chunk => !/\d/.test(chunk)),
    retypeWhere(chunk => /[a-z]/i.test(chunk)),
    retypeWhere(chunk => /[а-яё]/i.test(chunk)),
    ...chunks
      .slice(0, MOST_CHUNKS_TRIED_ALONE)
      .map((_, only) => retypeWhere((__, at) => at === only)),
  ]);
  readings.delete(chunks.join(' '));
  return Array.from(readings);
}
