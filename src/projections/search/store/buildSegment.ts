import { squash } from '../../../domain/text/fold';
import {
  createWordReader,
  findableTokens,
  isFigure,
  piecesOf,
  type Word,
} from '../../../domain/text/tokens';
import type { Pace } from '../../../repositories/pace';
import { comesBefore, type Entry, type Stub } from './entry';
import { LEAF, linkKey, RESPELT, STEM, storable, WORD } from './keys';
import { LONGEST_NUMBER } from './numberTree';
import type { Pages } from './Pages';
import { encodePostings, maskLength } from './postings';
import type { SegmentPlan } from './Segment';
import { writeSegment } from './writeSegment';

/** The slots that have a key, by field. An entry is listed only under the first field that has it. */
class Postings {
  readonly fields: (number[] | undefined)[] = [];
  last = -1;

  add(slot: number, field: number) {
    if (slot !== this.last) {
      this.last = slot;
      (this.fields[field] ??= []).push(slot);
    }
  }
}

/** Keys are sorted a few at a time, by how they begin: one sort of them all could not be paused. */
class Rows {
  private readonly groups = new Map<string, Map<string, Postings>>();

  at(key: string): Postings {
    const beginning = key.slice(0, 3);
    let group = this.groups.get(beginning);
    if (!group) {
      this.groups.set(beginning, (group = new Map()));
    }
    let postings = group.get(key);
    if (!postings) {
      group.set(key, (postings = new Postings()));
    }
    return postings;
  }

  *sorted(length: number) {
    for (const beginning of Array.from(this.groups.keys()).sort()) {
      const group = this.groups.get(beginning)!;
      for (const key of Array.from(group.keys()).sort()) {
        yield { key, value: encodePostings(group.get(key)!.fields, length) };
      }
    }
  }
}

function keysOf({ key, stem }: Word): string[] {
  const keys = [WORD + key + LEAF];
  if (!isFigure(key)) {
    keys.push(STEM + stem);
  }
  if (!key.startsWith(stem)) {
    keys.push(RESPELT + stem);
  }
  return keys;
}

const stubOf = ({ id, receivedAt, dueAt, number, print }: Entry): Stub => [
  id,
  receivedAt,
  dueAt,
  storable(squash(number)).slice(0, LONGEST_NUMBER),
  print,
];

/** Reads the entries' words into a new segment, and says which entry got which slot. */
export async function buildSegment(
  entries: readonly Entry[],
  pages: Pages,
  pace: Pace,
): Promise<{ plan: SegmentPlan; slotted: Entry[] }> {
  const ordered = entries
    .map(entry => ({ entry, stub: stubOf(entry) }))
    .sort((a, b) => (comesBefore(a.stub, b.stub) ? -1 : 1));
  const rows = new Rows();
  const read = createWordReader();
  const rowsOfWord = new Map<string, Postings[]>();

  function addWords(text: string, slot: number, field: number) {
    for (const { word } of findableTokens(text, read)) {
      let lists = rowsOfWord.get(word.folded);
      if (!lists) {
        lists = keysOf(word).map(key => rows.at(storable(key)));
        rowsOfWord.set(word.folded, lists);
      }
      for (let at = 0; at < lists.length; at++) {
        lists[at]!.add(slot, field);
      }
    }
  }

  for (const [slot, { entry, stub }] of ordered.entries()) {
    for (const link of [entry.id, stub[3], ...entry.links]) {
      rows.at(linkKey(link)).add(slot, 0);
    }
    for (const [field, texts] of entry.fields.entries()) {
      for (const text of texts) {
        for (const piece of piecesOf(text)) {
          addWords(piece, slot, field);
          if (pace.isDue()) {
            await pace.rest();
          }
        }
      }
    }
  }
  const stubs = ordered.map(({ stub }) => stub);
  return {
    plan: await writeSegment(
      stubs,
      rows.sorted(maskLength(stubs.length)),
      pages,
      pace,
    ),
    slotted: ordered.map(({ entry }) => entry),
  };
}
