import { isAlike } from '../../repositories/change';
import type { PageTexts } from '../../repositories/PageTexts';
import type { RecordView } from '../../repositories/RecordView';
import type { Backlog } from './Backlog';
import { entryOf } from './entries';
import type { Pace } from '../../repositories/pace';
import type { Entry, Facets } from './store/entry';
import type { SearchIndex } from './store/SearchIndex';

const MOST_ENTRIES = 1000;
const MOST_CHARS = 400_000;

const hasText = (facets: Facets | undefined) =>
  facets?.kind === 'document' && facets.hasText;

/** Text that can no longer be read is marked as missing, and so gets fetched again. */
async function withText(
  entry: Entry,
  read: () => Promise<Iterable<string> | undefined>,
  pace: Pace,
): Promise<Entry> {
  const { facets, fields } = entry;
  if (facets.kind !== 'document' || !facets.hasText) {
    return entry;
  }
  const stored = await read();
  const pages: string[] = [];
  for (const page of stored ?? []) {
    pages.push(page);
    if (pace.isDue()) {
      await pace.rest();
    }
  }
  return {
    ...entry,
    fields: [fields[0], fields[1], fields[2], pages],
    facets: { ...facets, hasText: stored !== undefined },
  };
}

/** Compares some of the backlog with the index and stores what differs. Resolves to whether any did. */
export async function digestBatch(
  { records, texts }: { records: RecordView; texts: PageTexts },
  backlog: Backlog,
  onlyNews: boolean,
  index: SearchIndex,
  pace: Pace,
): Promise<boolean> {
  const put: Entry[] = [];
  const retag = new Map<string, Facets | null>();
  const taken: string[] = [];
  const newTexts: string[] = [];
  let chars = 0;

  async function compare(id: string) {
    const known = index.lookup(id);
    const newText = backlog.newTexts.get(id);
    const isTextNew = newText !== undefined;
    const isTextKept = !known && backlog.keptTexts.has(id);
    const entry = entryOf(
      records,
      id,
      isTextNew || isTextKept || hasText(known?.facets),
    );
    if (isTextNew) {
      newTexts.push(id);
    }
    if (!entry) {
      if (isTextNew || isTextKept || known?.facets.kind === 'document') {
        await texts.remove(id);
      }
      if (known) {
        retag.set(id, null);
      }
    } else if (isTextNew || known?.print !== entry.print) {
      const whole = await withText(
        entry,
        async () => newText ?? texts.read(id),
        pace,
      );
      chars += whole.fields.flat().reduce((sum, text) => sum + text.length, 0);
      put.push(whole);
    } else if (!isAlike(known.facets, entry.facets)) {
      retag.set(id, entry.facets);
    }
  }

  try {
    for (const id of backlog.take(onlyNews)) {
      taken.push(id);
      await compare(id);
      if (put.length + retag.size >= MOST_ENTRIES || chars >= MOST_CHARS) {
        break;
      }
      if (pace.isDue()) {
        await pace.rest();
      }
    }
    if (put.length + retag.size > 0) {
      await index.update({ put, retag }, pace);
    }
  } catch (error) {
    taken.forEach(id => backlog.add(id));
    throw error;
  }
  newTexts.forEach(id => backlog.newTexts.delete(id));
  return put.length + retag.size > 0;
}
