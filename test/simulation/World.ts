import {
  addUser,
  createService,
  loadDocument,
  openMemoryOrganisation,
  tinyPdf,
  withdrawDocument,
  type Organisation,
} from '../../server/testing';
import { changesIn } from '../../src/api/syncPage';
import type { Purpose } from '../../src/domain/records/document';
import { syncPageSchema } from '../../src/domain/wire';
import { RecordTable } from '../../src/repositories/RecordTable';
import { ManualClock } from '../support/ManualClock';
import { TestDevice } from '../support/TestDevice';
import { Network } from './Network';

export const MANAGER = 'manager@example.com';
export const ASSISTANT = 'assistant@example.com';
export const password = 'correct horse battery';

/** The real server and three real devices: two of a manager's, and their assistant's. */
export class World {
  readonly devices: TestDevice[] = [];
  readonly documents: string[] = [];
  readonly withdrawn = new Set<unknown>();
  readonly network: Network;
  private readonly service;

  private constructor(
    readonly clock: ManualClock,
    readonly org: Organisation,
    idempotent: boolean,
  ) {
    this.service = createService(org);
    this.network = new Network(
      this.service,
      clock,
      async () => idempotent || org.db.deleteFrom('receipts').execute(),
    );
  }

  static async create(idempotent: boolean) {
    const clock = new ManualClock();
    const org = await openMemoryOrganisation({ now: clock.now });
    const world = new World(clock, org, idempotent);
    const manager = await addUser(org, {
      email: MANAGER,
      name: 'Manager',
      role: 'manager',
      password,
    });
    const assistant = await addUser(org, {
      email: ASSISTANT,
      name: 'Assistant',
      role: 'assistant',
      manager: MANAGER,
      password,
    });
    for (const [index, user] of [manager, manager, assistant].entries()) {
      const tokens = await world.service.login({ email: user.email, password });
      const api = world.network.connect(String(index), tokens);
      world.devices.push(new TestDevice(user, api, clock));
    }
    return world;
  }

  async load(purpose: Purpose) {
    const number = String(this.documents.length);
    const { id } = await loadDocument(this.org, tinyPdf(number), {
      manager: MANAGER,
      purpose,
      number,
      title: 'Letter',
      sender: 'Legal',
    });
    this.documents.push(id);
  }

  async withdraw(id: string | undefined) {
    if (id && (await this.org.ledger.read(all => all.get('document', id)))) {
      await withdrawDocument(this.org, id);
      this.withdrawn.add(id);
    }
  }

  /** Delivers everything, in order, until nothing is on its way. */
  async drain() {
    await this.clock.advance(0);
    while (this.network.packets.length > 0) {
      for (let left = this.network.packets.length; left > 0; left -= 1) {
        await this.network.move(0, false);
      }
      await this.clock.advance(0);
    }
  }

  /** What a first pull gives the user. */
  async recordsOf(email: string) {
    const { accessToken } = await this.service.login({ email, password });
    const caller = await this.service.authenticate(accessToken);
    const page = JSON.parse(await this.service.pull(caller));
    const table = new RecordTable();
    changesIn(syncPageSchema.parse(page)).forEach(one => table.apply(one));
    return table;
  }

  async close() {
    this.devices.forEach(device => device.kill());
    await this.org.close();
  }
}
