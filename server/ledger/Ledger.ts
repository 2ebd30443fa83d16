import { EventEmitter } from 'node:events';
import type { RecordReader } from '../../src/domain/entities';
import type { Database } from '../database/Database';
import { RecordCache } from './RecordCache';
import { Writing } from './Writing';

/** The one way that records change. It emits `commit` once a change of this process is on disk. */
export class Ledger extends EventEmitter<{ commit: [] }> {
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly now: () => number,
  ) {
    super();
  }

  read<T>(read: (records: RecordReader) => T): Promise<T> {
    return new RecordCache(this.database.db).read(read);
  }

  /** Runs `work` as the only writer among all processes. It must query through `writing.db` alone. */
  write<T>(work: (writing: Writing) => Promise<T>): Promise<T> {
    const result = this.turn.then(() => this.transact(work));
    this.turn = result.catch(() => {});
    return result;
  }

  async settled(): Promise<void> {
    await this.turn;
  }

  private async transact<T>(work: (writing: Writing) => Promise<T>) {
    const { result, news } = await this.database.db
      .transaction()
      .execute(async db => {
        // This lock is held until the commit. So numbers are given out in commit order, and a
        // reader who has seen one has seen all below it.
        const { seq } = await db
          .updateTable('head')
          .set({ id: 1 })
          .returning('seq')
          .executeTakeFirstOrThrow();
        const writing = new Writing(db, new Date(this.now()).toISOString());
        const done = await work(writing);
        const last = await writing.store(seq);
        if (last > seq) {
          await db.updateTable('head').set({ seq: last }).execute();
          await this.database.announce(db);
        }
        return { result: done, news: last > seq };
      });
    if (news) {
      this.emit('commit');
    }
    return result;
  }
}
