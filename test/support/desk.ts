import { connectTo, type StandInApi } from '../../src/api/standIn/connectTo';
import { StandIn, type NewDocument } from '../../src/api/standIn/StandIn';
import type { User } from '../../src/domain/records/people';
import { ManualClock } from './ManualClock';
import { createSha256 } from './MemoryDisk';
import { TestDevice } from './TestDevice';

export const PASSWORD = 'correct horse battery';

export type DeskDevice = TestDevice<StandInApi>;

export interface DocumentOptions extends Partial<NewDocument> {
  bytes?: Uint8Array;
  /** What `fileTexts` gives for each page. */
  pageTexts?: string[];
}

/** A manager and their assistant, a device each, on the stand-in and a clock that the test moves. */
export async function openDesk() {
  const clock = new ManualClock();
  const server = new StandIn({ clock, createSha256 });
  const devices: DeskDevice[] = [];
  let loaded = 0;

  const addUser = (name: string, role: User['role'], managerId?: string) =>
    server.addUser({
      name,
      role,
      managerId,
      email: `${name.split(' ')[0]?.toLowerCase()}@example.com`,
      password: PASSWORD,
    });

  /** Lets every device that is online send, pull and download. Held items stay held. */
  async function settle() {
    for (const device of [...devices, ...devices]) {
      await device.workspace.sync.run();
    }
    await clock.advance(0);
  }

  async function addDevice(user: User, online = true) {
    const device = new TestDevice(user, connectTo(server, user.id), clock);
    devices.push(device);
    device.connected.set(online);
    await device.start();
    await settle();
    return device;
  }

  const boss = addUser('Maria Example', 'manager');
  const aide = addUser('Alex Sample', 'assistant', boss.id);

  /** Puts a document on the server without waiting for the devices. */
  function admit({ bytes, pageTexts, ...details }: DocumentOptions = {}) {
    loaded += 1;
    return server.loadDocument(
      bytes ?? new Uint8Array(Buffer.from(`%PDF-1.7 number ${loaded}`)),
      {
        managerId: boss.id,
        number: `N-${loaded}`,
        title: `Document ${loaded}`,
        sender: 'Example Office',
        purpose: 'approve',
        dueAt: null,
        pages: pageTexts?.length || 1,
        ...details,
      },
      pageTexts,
    );
  }

  return {
    clock,
    server,
    manager: await addDevice(boss),
    assistant: await addDevice(aide),
    addUser,
    addDevice,
    settle,
    admit,
    /** Loads a document and waits until the devices have it. */
    async load(options?: DocumentOptions) {
      const document = admit(options);
      await settle();
      return document;
    },
  };
}

export type Desk = Awaited<ReturnType<typeof openDesk>>;
