import { Failure } from '../failure';
import type { Organisation } from '../organisation';
import { sha256 } from '../sha256';

const WINDOW_MS = 15 * 60 * 1000;

/** The tight limit is per address, so that a stranger's ten guesses do not lock the owner out. */
const limitsFor = (email: string, address: string) =>
  new Map([
    [sha256(`pair ${address} ${email}`), 10],
    [sha256(`address ${address}`), 100],
    [sha256(`account ${email}`), 100],
  ]);

/** Limits failed sign-ins. The counts are in the database, so all servers share them. */
export class SignInGuard {
  private readonly turns = new Map<string, Promise<unknown>>();

  constructor(private readonly org: Organisation) {}

  /**
   * Runs `check`, which resolves to `undefined` for wrong credentials. Checks from one address
   * take turns, so that a burst cannot outrun the count.
   */
  attempt<T>(
    email: string,
    address: string,
    check: () => Promise<T | undefined>,
  ): Promise<T> {
    const run = () => this.counted(limitsFor(email, address), check);
    const result = (this.turns.get(address) ?? Promise.resolve()).then(run);
    const turn = result
      .catch(() => {})
      .then(() => {
        if (this.turns.get(address) === turn) {
          this.turns.delete(address);
        }
      });
    this.turns.set(address, turn);
    return result;
  }

  private async counted<T>(
    limits: Map<string, number>,
    check: () => Promise<T | undefined>,
  ): Promise<T> {
    const now = this.org.now();
    const counts = await this.org.db
      .selectFrom('signInFailures')
      .selectAll()
      .where('key', 'in', [...limits.keys()])
      .where('expiresAt', '>', now)
      .execute();
    const spent = counts.find(
      ({ key, count }) => count >= (limits.get(key) ?? 0),
    );
    if (spent) {
      throw new Failure(
        'too_many_attempts',
        'Too many failed sign-ins. Try again later',
        { 'retry-after': String(Math.ceil((spent.expiresAt - now) / 1000)) },
      );
    }
    const result = await check();
    if (result === undefined) {
      await this.countFailure([...limits.keys()], now);
      throw new Failure('wrong_credentials', 'Wrong credentials');
    }
    return result;
  }

  private countFailure(keys: string[], now: number) {
    return this.org.ledger.write(async ({ db }) => {
      await db
        .deleteFrom('signInFailures')
        .where('expiresAt', '<=', now)
        .execute();
      await db
        .insertInto('signInFailures')
        .values(
          keys.map(key => ({ key, count: 1, expiresAt: now + WINDOW_MS })),
        )
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet(row => ({
            count: row('signInFailures.count', '+', 1),
          })),
        )
        .execute();
    });
  }
}
