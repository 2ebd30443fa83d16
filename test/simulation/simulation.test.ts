import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newTally, simulate } from './simulate';

const FIRST = Number(process.env.SIMULATION_FIRST ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 200);

test(
  `three devices converge and lose nothing, in ${SEEDS} seeded runs`,
  async () => {
    const tally = newTally();
    const failures: string[] = [];
    for (let seed = FIRST; seed < FIRST + SEEDS; seed += 1) {
      await simulate(seed, tally).catch(error =>
        failures.push(`Seed ${seed}: ${error}`),
      );
    }
    if (process.env.SIMULATION_SEEDS) {
      process.stdout.write(`${JSON.stringify(tally)}\n`);
    }
    expect(failures).toEqual([]);
    expect(Math.min(...Object.values(tally))).toBeGreaterThan(0);
  },
  60_000 + SEEDS * 1000,
);

test(
  'they converge through relinks and restores too, in a fifth as many runs',
  async () => {
    const upheavalsIn = await mkdtemp(join(tmpdir(), 'execdocs-'));
    const failures: string[] = [];
    for (let seed = FIRST; seed < FIRST + SEEDS / 5; seed += 1) {
      await simulate(seed, newTally(), { upheavalsIn }).catch(error =>
        failures.push(`Seed ${seed}: ${error}`),
      );
    }
    await rm(upheavalsIn, { recursive: true });
    expect(failures).toEqual([]);
  },
  60_000 + SEEDS * 1000,
);

test('with idempotency switched off, the simulation fails', async () => {
  const firstFailure = async () => {
    for (let seed = 1; seed <= 200; seed += 1) {
      await simulate(seed, newTally(), { idempotent: false });
    }
  };
  await expect(firstFailure()).rejects.toThrow(/did not last/);
}, 200_000);
