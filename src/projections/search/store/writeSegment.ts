import type { Pace } from '../../../repositories/pace';
import type { Stub } from './entry';
import { WORD } from './keys';
import { writeNumberTree } from './numberTree';
import type { Pages } from './Pages';
import { maskLength } from './postings';
import { rollUp } from './rollUp';
import { STUBS_PER_PAGE, type SegmentPlan } from './Segment';
import { TableWriter, type TableRow } from './table';

/** The kind of row and the word's first letter. */
const GROUP = 2;

/**
 * Stores a segment. `rows` gives its link, stem and word rows in the order of their keys, and may
 * give `null` as a chance to rest; the rows for beginnings and for numbers are worked out here.
 */
export async function writeSegment(
  stubs: readonly Stub[],
  rows: Iterable<TableRow | null>,
  pages: Pages,
  pace: Pace,
): Promise<SegmentPlan> {
  const writer = new TableWriter(pages);
  async function emit(some: readonly TableRow[]) {
    for (const row of some) {
      if (writer.add(row)) {
        await writer.flush();
        if (pace.isDue()) {
          await pace.rest();
        }
      }
    }
  }

  let group: TableRow[] = [];
  let beginning = '';
  const endGroup = async () =>
    emit(
      beginning.startsWith(WORD)
        ? await rollUp(group, GROUP, maskLength(stubs.length), pace)
        : group,
    );
  for (const row of rows) {
    if (row && row.key.slice(0, GROUP) !== beginning) {
      await endGroup();
      group = [];
      beginning = row.key.slice(0, GROUP);
    }
    if (row) {
      group.push(row);
    }
    if (pace.isDue()) {
      await pace.rest();
    }
  }
  await endGroup();
  await writeNumberTree(
    stubs.map(stub => stub[3]),
    emit,
    pace,
  );

  const stubPages: number[] = [];
  for (let slot = 0; slot < stubs.length; slot += STUBS_PER_PAGE) {
    stubPages.push(
      await pages.add(JSON.stringify(stubs.slice(slot, slot + STUBS_PER_PAGE))),
    );
    if (pace.isDue()) {
      await pace.rest();
    }
  }
  return { size: stubs.length, stubPages, table: await writer.flush() };
}
