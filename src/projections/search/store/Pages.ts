import type { TextStore } from '../../../services/ports';
import type { Stub } from './entry';

/** How many characters of pages stay in memory. */
export const CACHED_CHARS = 12_000_000;

const BLANK = '-';

/**
 * Numbered, write-once pieces of the index. Numbers are used again once nothing refers to them, so
 * the store's keys stay few, and pages left by an interrupted write get overwritten in time.
 */
export class Pages {
  private texts: (string | undefined)[] = [];
  private stubLists: (readonly Stub[] | undefined)[] = [];
  private cachedSizes: number[] = [];
  private taken = new Set<number>();
  private firstFree = 0;
  cachedChars = 0;

  constructor(private readonly store: TextStore) {}

  text(page: number): string {
    return this.texts[page] ?? this.remember(page, this.load(page));
  }

  stubs(page: number): readonly Stub[] {
    let stubs = this.stubLists[page];
    if (!stubs) {
      stubs = JSON.parse(this.load(page)) as Stub[];
      this.stubLists[page] = stubs;
    }
    return stubs;
  }

  reserve(pages: readonly number[]): void {
    this.taken = new Set(pages);
    this.firstFree = 0;
  }

  async add(text: string): Promise<number> {
    while (this.taken.has(this.firstFree)) {
      this.firstFree++;
    }
    const page = this.firstFree;
    this.taken.add(page);
    await this.store.set(`p${page}`, text);
    return page;
  }

  /** Says which pages the index is made of. The rest are blanked, since they hold words of documents. */
  async keepOnly(pages: readonly number[]): Promise<void> {
    const kept = new Set(pages);
    const freed = Array.from(this.taken).filter(page => !kept.has(page));
    this.reserve(pages);
    for (const page of freed) {
      this.cachedChars -= this.cachedSizes[page] ?? 0;
      this.cachedSizes[page] = 0;
      this.texts[page] = undefined;
      this.stubLists[page] = undefined;
    }
    for (const page of freed) {
      await this.store.set(`p${page}`, BLANK);
    }
  }

  private remember(page: number, text: string) {
    this.texts[page] = text;
    return text;
  }

  private load(page: number): string {
    const text = this.store.get(`p${page}`);
    if (text === undefined || text === BLANK) {
      throw new Error(`Page ${page} of the search index is missing`);
    }
    if (this.cachedChars > CACHED_CHARS) {
      this.texts = [];
      this.stubLists = [];
      this.cachedSizes = [];
      this.cachedChars = 0;
    }
    this.cachedSizes[page] = text.length;
    this.cachedChars += text.length;
    return text;
  }
}
