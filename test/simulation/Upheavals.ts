import { join } from 'node:path';
import { addUser, backup, linkAssistant, restore } from '../../server/testing';
import type { Dice } from './deeds';
import { ASSISTANT, MANAGER, password, type World } from './World';

const OTHER_MANAGER = 'other@example.com';

/** What the back office may do under the devices: relink the assistant, back up, and restore. */
export class Upheavals {
  private constructor(
    private readonly world: World,
    private readonly file: string,
  ) {}

  static async prepare(world: World, folder: string) {
    await addUser(world.org, {
      email: OTHER_MANAGER,
      name: 'Other',
      role: 'manager',
      password,
    });
    const upheavals = new Upheavals(world, join(folder, 'backup.tar'));
    await upheavals.backUp();
    return upheavals;
  }

  async nowAndThen(dice: Dice) {
    const { org, network } = this.world;
    const roll = dice.below(100);
    if (roll < 2) {
      await linkAssistant(org, ASSISTANT, roll ? MANAGER : OTHER_MANAGER);
    } else if (roll < 4) {
      await this.backUp();
    } else if (roll < 6) {
      await restore(org, this.file, { force: true });
      network.echoes.length = 0;
    }
  }

  private backUp() {
    return backup(this.world.org, this.file, { force: true });
  }
}
