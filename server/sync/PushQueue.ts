import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Ledger } from '../ledger/Ledger';
import { applyPushes, type Push } from './push';

const BATCH_ITEMS = 256;

interface Waiting extends Push {
  resolve(reply: string): void;
  reject(error: unknown): void;
}

/** Group commit: pushes that arrive together share one transaction and one flush to disk. */
export class PushQueue {
  private readonly waiting: Waiting[] = [];
  private draining = false;

  constructor(private readonly ledger: Ledger) {}

  /** Resolves to the reply's JSON, and only once the change is on disk. */
  add(push: Push): Promise<string> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ ...push, resolve, reject });
      if (!this.draining) {
        void this.drain();
      }
    });
  }

  private async drain() {
    this.draining = true;
    while (this.waiting.length > 0) {
      // Lets the event loop read every request that has already arrived.
      await nextTurn();
      await this.commit(this.waiting.splice(0, BATCH_ITEMS));
    }
    this.draining = false;
  }

  private async commit(batch: Waiting[]) {
    let began = false;
    try {
      const outcomes = await this.ledger.write(writing => {
        began = true;
        return applyPushes(writing, batch);
      });
      batch.forEach(({ resolve, reject }, index) => {
        const outcome = outcomes[index];
        return typeof outcome === 'string' ? resolve(outcome) : reject(outcome);
      });
    } catch (error) {
      if (!began || batch.length === 1) {
        batch.forEach(({ reject }) => reject(error));
        return;
      }
      // One item that breaks a transaction must not fail its neighbours.
      for (const push of batch) {
        await this.commit([push]);
      }
    }
  }
}
