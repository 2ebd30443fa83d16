import { CsvError, parse, type Info } from 'csv-parse/sync';
import { readUpTo } from '../readUpTo';

const MAX_BYTES = 50 * 1024 * 1024;
const HEADER_WITHIN = 100;
const DELIMITERS = [',', ';', '\t'];
const COLUMNS = [
  'file',
  'number',
  'title',
  'sender',
  'purpose',
  'due',
] as const;
type Column = (typeof COLUMNS)[number];

const OTHER_NAMES = new Map<string, Column>([
  ['filename', 'file'],
  ['duedate', 'due'],
  ['dueat', 'due'],
]);

export interface Problem {
  line: number;
  message: string;
}

export type Row = Record<Column, string> & { line: number };

interface Line {
  line: number;
  cells: string[];
}

function decode(bytes: Uint8Array, encoding: string): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    const text = decoder.decode(bytes);
    if (!text.includes('\0')) {
      return text;
    }
  } catch {
    // Reported below, with the way out.
  }
  throw new Error(
    `The register is not ${decoder.encoding.toUpperCase()} text. Save it as "CSV UTF-8", or name its encoding with --encoding, such as windows-1251, windows-1252 or utf-16le`,
  );
}

/** The parser leaves a value in its quotes if spaces follow them. */
const clean = (cell: string) =>
  cell
    .replace(/^"(.*)"\s+$/s, '$1')
    .replace(/[\u200b\ufeff]/g, '')
    .trim();

/** The lines that hold anything, up to a quote that is never closed. */
function split(text: string, delimiter: string, firstLine: number) {
  const lines: Line[] = [];
  const problems: Problem[] = [];
  let line = firstLine;
  try {
    parse(text, {
      delimiter,
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      on_record(record: string[], info: Info) {
        const cells = record.map(clean);
        if (cells.some(Boolean)) {
          lines.push({ line, cells });
        }
        line = firstLine + info.lines;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    problems.push({
      line,
      message:
        'A quote is out of place or never closed, so the lines from here on were not read',
    });
  }
  return { lines, problems };
}

function columnOf(heading: string): Column | undefined {
  const name = heading.toLowerCase().replace(/[^\p{L}\d]/gu, '');
  return COLUMNS.find(column => column === name) ?? OTHER_NAMES.get(name);
}

const columnsIn = ({ cells }: Line) =>
  new Set(cells.map(columnOf).filter(Boolean)).size;

/**
 * The header is the line that names the most columns, and it settles the delimiter. Lines are
 * tried one by one, so that nothing in a title above it can upset the rest.
 */
function findTable(text: string) {
  const lines = text.split('\n');
  let best;
  for (const [index, line] of lines.slice(0, HEADER_WITHIN).entries()) {
    for (const delimiter of DELIMITERS) {
      const [header] = split(line, delimiter, index + 1).lines;
      if (header && columnsIn(header) > (best ? columnsIn(best.header) : 1)) {
        best = { header, delimiter };
      }
    }
  }
  if (!best) {
    throw new Error(
      `The register has no header line with the columns ${COLUMNS.join(', ')}`,
    );
  }
  const { header, delimiter } = best;
  const rest = lines.slice(header.line).join('\n');
  return { header, ...split(rest, delimiter, header.line + 1) };
}

function layoutOf({ line, cells }: Line) {
  const layout = cells.map(columnOf);
  // Due dates under another heading would be lost silently, so `due` may be absent only if nothing else is there.
  const hasOthers = cells.some((cell, index) => cell && !layout[index]);
  const missing = COLUMNS.filter(
    column => !layout.includes(column) && (column !== 'due' || hasOthers),
  );
  if (missing.length > 0) {
    throw new Error(
      `The header on line ${line} lacks the column ${missing.join(', ')}`,
    );
  }
  const twice = layout.find(
    (column, at) => column && layout.indexOf(column) < at,
  );
  if (twice) {
    throw new Error(`The header on line ${line} has the column ${twice} twice`);
  }
  return layout;
}

/** Reads a register as spreadsheets and people save it. Every value stays text. */
export async function readRegister(
  path: string,
  encoding = 'utf-8',
): Promise<{ rows: Row[]; problems: Problem[] }> {
  const bytes = await readUpTo(path, 'The register', MAX_BYTES);
  const text = decode(bytes, encoding).replace(/\r+\n?/g, '\n');
  const { header, lines: body, problems } = findTable(text);
  const layout = layoutOf(header);
  const width = header.cells.findLastIndex(Boolean) + 1;

  const rows: Row[] = [];
  for (const { line, cells } of body) {
    if (cells.slice(width).some(Boolean)) {
      problems.push({
        line,
        message:
          'It has more cells than the header. Put quotes round a value that holds the separator',
      });
    } else if (columnsIn({ line, cells }) < columnsIn(header)) {
      const values = COLUMNS.map(name => [
        name,
        cells[layout.indexOf(name)] ?? '',
      ]);
      rows.push({ line, ...Object.fromEntries(values) });
    }
  }
  return { rows, problems };
}
