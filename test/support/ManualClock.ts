import type { Clock } from '../../src/services/ports';

const turn = () => new Promise(resolve => setImmediate(resolve));

/** Time that moves only when a test says so. A call that is due at once runs on the next turn. */
export class ManualClock implements Clock {
  private readonly calls = new Set<{ at: number; call: () => void }>();

  constructor(private time = Date.parse('2027-03-10T09:00:00Z')) {}

  now = () => this.time;

  after = (ms: number, call: () => void) => {
    if (ms <= 0) {
      const immediate = setImmediate(call);
      return () => clearImmediate(immediate);
    }
    const timer = { at: this.time + ms, call };
    this.calls.add(timer);
    return () => {
      this.calls.delete(timer);
    };
  };

  /** Runs each call as it falls due, letting what it starts finish before time moves on. */
  async advance(ms: number) {
    const end = this.time + ms;
    for (;;) {
      await turn();
      await turn();
      const [next] = [...this.calls].sort((a, b) => a.at - b.at);
      if (!next || next.at > end) {
        break;
      }
      this.calls.delete(next);
      this.time = next.at;
      next.call();
    }
    this.time = end;
  }
}
