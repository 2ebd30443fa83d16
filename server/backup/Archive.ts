import { createHash, type Hash } from 'node:crypto';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { extract, type Extract } from 'tar-stream';

type Entry = Extract extends AsyncIterable<infer E> ? E : never;

export const damaged = () =>
  new Error('The backup is damaged or cut short. Nothing was restored');

/** Reads a backup's entries in order. Names are only compared, and never used as paths. */
export class Archive {
  readonly checksum: Hash = createHash('sha256');
  private readonly tar = extract();
  private readonly entries = this.tar[Symbol.asyncIterator]();

  constructor(source: NodeJS.ReadableStream) {
    // A failure reaches whoever is reading an entry.
    pipeline(source, this.tar, () => {});
  }

  async next(): Promise<Entry> {
    const step = await this.entries.next().catch(() => undefined);
    if (!step || step.done) {
      throw damaged();
    }
    return step.value;
  }

  async *bytesOf(entry: Entry) {
    try {
      yield* entry as AsyncIterable<Buffer>;
    } catch {
      throw damaged();
    }
  }

  async jsonOf(entry: Entry): Promise<unknown> {
    const json = await text(this.bytesOf(entry));
    this.checksum.update(entry.header.name).update(json);
    try {
      return JSON.parse(json);
    } catch {
      throw damaged();
    }
  }

  close() {
    this.tar.destroy();
  }
}
