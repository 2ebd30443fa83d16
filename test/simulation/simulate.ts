import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { Refusal } from '../../src/domain/refusal';
import { hasFailed, isStalled, withDependents } from '../../src/sync/entries';
import { HOLD_MS } from '../../src/sync/timing';
import type { TestDevice } from '../support/TestDevice';
import { DEEDS, type Dice } from './deeds';
import { Upheavals } from './Upheavals';
import { checkConverged, checkDeeds, type Deed } from './verdict';
import { MANAGER, World } from './World';

const STEPS = 120;
const MINUTE = 60_000;
const PURPOSES = ['familiarise', 'review', 'approve'] as const;

/** How often each misfortune struck, so that a run can show it was not an easy one. */
export const newTally = () => ({
  actions: 0,
  undone: 0,
  kills: 0,
  lostPackets: 0,
  repeats: 0,
  refreshes: 0,
  cameSecond: 0,
  failed: 0,
});
export type Tally = ReturnType<typeof newTally>;

function diceFor(seed: number): Dice {
  let rolls = 0;
  const below = (limit: number) =>
    createHash('md5').update(`${seed}/${rolls++}`).digest().readUInt32BE() %
    limit;
  return { below, pick: items => items[below(items.length || 1)] };
}

class Run {
  readonly deeds: Deed[] = [];
  private readonly dead = new Set<TestDevice>();
  private marks = 0;
  /** An error in work that the run did not wait for. */
  private fault: unknown;

  constructor(
    private readonly world: World,
    private readonly dice: Dice,
    private readonly tally: Tally,
    /** Whether a device may show what its user can no longer act on. */
    private readonly mayRefuse: boolean,
  ) {}

  async step() {
    const { world, dice, tally } = this;
    const { network, clock } = world;
    const index = dice.below(3);
    const device = world.devices[index] as TestDevice;
    const roll = dice.below(100);
    if (roll < 28) {
      this.act(device).catch(error => {
        if (!(this.mayRefuse && error instanceof Refusal)) {
          this.fault = error;
        }
      });
    } else if (roll < 32) {
      this.undo(device).catch(error => (this.fault = error));
    } else if (roll < 66) {
      for (let left = 1 + dice.below(10); left > 0; left -= 1) {
        const lost = network.packets.length > 0 && dice.below(12) === 0;
        tally.lostPackets += Number(lost);
        await network.move(dice.below(network.packets.length || 1), lost);
        await clock.advance(0);
      }
    } else if (roll < 70) {
      tally.repeats += Number(network.echoes.length > 0);
      await dice
        .pick(network.echoes)?.()
        .catch(error => assert(error instanceof Refusal, error));
    } else if (roll < 74) {
      device.connected.set(dice.below(3) > 0);
    } else if (roll < 77) {
      network.partitioned[dice.below(3) ? 'delete' : 'add'](String(index));
    } else if (roll < 83) {
      this.killAfter(device, dice.below(6));
    } else if (roll < 87) {
      [...network.watchers].forEach(pullNow => pullNow());
    } else if (roll < 95) {
      await clock.advance(dice.below(2 * HOLD_MS));
    } else if (roll < 97) {
      // Long enough for the access tokens to expire.
      await clock.advance(16 * MINUTE);
    } else if (roll < 99) {
      await world.load(dice.pick(PURPOSES) ?? 'approve');
    } else {
      await world.withdraw(dice.pick(world.documents));
    }
    await clock.advance(0);
    await this.revive();
  }

  /** Ends every fault, and gives the retries the time they need. */
  async heal() {
    const { devices, network, clock } = this.world;
    network.partitioned.clear();
    for (const device of devices) {
      device.disk.beforeWrite = () => {};
      device.connected.set(true);
    }
    await this.revive();
    const isBusy = ({ workspace }: TestDevice) =>
      workspace.sync.summary.current().pending > 0;
    for (let round = 0; round < 3 || devices.some(isBusy); round += 1) {
      assert(round < 60, 'An outbox never drained');
      await this.world.drain();
      // Shorter than a call's time limit, since nothing is delivered meanwhile.
      await clock.advance(25_000);
      await this.world.drain();
      await this.answerFailures();
    }
    await this.world.drain();
    devices.forEach(({ workspace }) => workspace.sync.run());
    await this.world.drain();
  }

  /** The users' answer to Sync failed: Retry if the network was at fault, and otherwise Discard. */
  private async answerFailures() {
    for (const { workspace } of this.world.devices) {
      const entries = workspace.outbox.waiting.current();
      for (const entry of entries.filter(hasFailed)) {
        this.tally.failed += 1;
        if (isStalled(entry)) {
          workspace.outbox.retry(entry.id);
        } else {
          this.withdrawDeeds(entries, entry.id, 'discarded');
          await workspace.outbox.discard(entry.id);
        }
      }
    }
  }

  private withdrawDeeds(
    entries: Parameters<typeof withDependents>[0],
    itemId: string,
    undone: Deed['undone'],
  ) {
    const gone = [...withDependents(entries, ({ id }) => id === itemId)];
    for (const deed of this.deeds) {
      if (gone.some(({ id }) => id === deed.itemId)) {
        deed.undone = undone;
      }
    }
  }

  private async act(device: TestDevice) {
    const { dice, world } = this;
    const { workspace } = device;
    const time = world.clock.now();
    const hold = dice.below(3) === 0;
    const mark = `mark-${++this.marks}`;
    const intent = await dice.pick(DEEDS)?.(workspace, dice, mark);
    if (intent) {
      const [itemId = ''] = await workspace.outbox.submit([intent], { hold });
      this.deeds.push({ ...intent, itemId, device, time });
      this.tally.actions += 1;
    }
  }

  private async undo({ workspace }: TestDevice) {
    const entries = workspace.outbox.waiting.current();
    const entry = this.dice.pick(entries);
    if (entry) {
      this.withdrawDeeds(entries, entry.id, 'maybe');
      const done = await workspace.outbox.undo([entry.id]);
      this.withdrawDeeds(entries, entry.id, done ? 'yes' : undefined);
      this.tally.undone += Number(done);
    }
  }

  private killAfter(device: TestDevice, writes: number) {
    let left = writes;
    device.disk.beforeWrite = () => {
      if (left-- === 0) {
        device.kill();
        this.dead.add(device);
        this.tally.kills += 1;
      }
    };
  }

  private async revive() {
    for (const device of this.dead) {
      this.dead.delete(device);
      await device.start();
    }
    if (this.fault) {
      throw this.fault;
    }
  }
}

interface Options {
  idempotent?: boolean;
  /** A folder for backups. With it come upheavals, which may rightly undo what users did. */
  upheavalsIn?: string;
}

/** Runs one seed, and throws if the system broke a promise. */
export async function simulate(
  seed: number,
  tally: Tally,
  { idempotent = true, upheavalsIn }: Options = {},
) {
  const dice = diceFor(seed);
  const world = await World.create(idempotent);
  const { devices, network, withdrawn } = world;
  try {
    for (const purpose of [...PURPOSES, 'approve'] as const) {
      await world.load(purpose);
    }
    for (const device of devices) {
      device.skew = (dice.below(241) - 120) * MINUTE;
      await device.start();
    }
    await world.drain();

    const run = new Run(world, dice, tally, !!upheavalsIn);
    const upheavals = upheavalsIn
      ? await Upheavals.prepare(world, upheavalsIn)
      : undefined;
    for (let step = 0; step < STEPS; step += 1) {
      await upheavals?.nowAndThen(dice);
      await run.step();
    }
    await run.heal();

    if (!upheavals) {
      const history = { deeds: run.deeds, network, withdrawn };
      checkDeeds(history, await world.recordsOf(MANAGER));
    }

    for (const device of devices) {
      assert(!device.signedOut, 'A device was signed out');
      tally.cameSecond += device.workspace.outbox.overtaken.current().length;
      const server = await world.recordsOf(device.user.email);
      await Promise.all([checkConverged(device, server), world.drain()]);
    }
    tally.refreshes += network.refreshes;
  } finally {
    await world.close();
  }
}
