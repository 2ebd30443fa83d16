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

test('with idempotency switched off, the simulation fails', async () => {
  const firstFailure = async () => {
    for (let seed = 1; seed <= 200; seed += 1) {
      await simulate(seed, newTally(), false);
    }
  };
  await expect(firstFailure()).rejects.toThrow(/did not last/);
}, 200_000);
