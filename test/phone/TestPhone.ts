import { connectTo, type StandInApi } from '../../src/api/standIn/connectTo';
import { StandIn } from '../../src/api/standIn/StandIn';
import { SignedOutError } from '../../src/api/SyncApi';
import type { User } from '../../src/domain/records/people';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { createSignal } from '../../src/services/createSignal';
import { createSha256 } from '../../src/services/crypto/streaming';
import { toUtf8 } from '../../src/services/utf8';
import { createSession } from '../../src/store/createSession';
import { openWorkspace } from '../../src/usecases/openWorkspace';
import { confirmPin } from '../../src/usecases/session/confirmOwner';
import { runSession } from '../../src/usecases/session/runSession';
import type { Session } from '../../src/usecases/session/Session';
import { setFirstPin } from '../../src/usecases/session/setPin';
import { signIn } from '../../src/usecases/session/signIn';
import { unlock } from '../../src/usecases/session/unlock';
import { ManualClock } from '../support/ManualClock';
import { handset, killAtChange, resetHandset } from './fakes/handset';
import { closeMmkv } from './fakes/mmkv';

export const PIN = '1234';
export const PASSWORD = 'correct horse battery';
export const PROMPT = { title: 'Confirm', cancel: 'Cancel' };

/** A stand-in server with one manager, who has one document to approve. */
export function openOffice(clock = new ManualClock()) {
  const server = new StandIn({ clock, createSha256 });
  const addManager = (name: string) =>
    server.addUser({
      name,
      role: 'manager',
      email: `${name.toLowerCase()}@example.com`,
      password: PASSWORD,
    });
  const manager = addManager('Maria');
  const document = server.loadDocument(
    toUtf8('%PDF-1.7 rent is confidential'),
    {
      managerId: manager.id,
      number: 'N-1',
      title: 'Warehouse lease',
      sender: 'Example Office',
      purpose: 'approve',
      dueAt: null,
      pages: 1,
    },
    ['Clause four'],
  );
  return { server, manager, document, addManager };
}

/** All that the phone holds but the theme, language and address, and MMKV's list of store ids. */
export const leftovers = () => [
  ...handset.keychain.keys(),
  ...(handset.sensorKey ? ['the sensor’s key'] : []),
  ...[...handset.files.keys()].filter(
    path => !/\/(preferences-1|mmkvIdStore)$/i.test(path),
  ),
];

/** The session on the phone's own services, over the fake libraries and the stand-in. */
export class TestPhone {
  readonly clock = new ManualClock();
  readonly office = openOffice(this.clock);
  readonly foreground = createSignal(true);
  online = true;
  uptime = 0;
  session!: Session;
  api!: StandInApi;
  /** Answers a locked device's question. */
  isRevoked = jest.fn(async (_refreshHash: string) => false);
  private stop?: () => Promise<void>;

  constructor() {
    resetHandset();
  }

  get state() {
    return this.session.state.getState();
  }

  get workspace() {
    return this.state.workspace!;
  }

  /** Nothing that the app still writes lands. */
  async kill() {
    killAtChange(0);
    await this.stop?.().catch(() => undefined);
    killAtChange(Infinity);
  }

  /** Starts the app, first killing the one that runs. */
  async start() {
    await this.kill();
    closeMmkv();
    const { clock, foreground } = this;
    this.session = createSession(
      {
        device: {
          ...createDeviceServices(),
          clock,
          foreground,
          uptime: () => this.uptime,
        },
        openWorkspace,
        connect: (_, tokens) => {
          this.api = connectTo(this.office.server, tokens.read()?.accessToken);
          this.api.isRevoked = this.isRevoked;
          this.setOnline(this.online);
          return this.api;
        },
      },
      10,
    );
    this.stop = runSession(this.session);
    await this.settle();
  }

  /** Waits for the session's steps under way. */
  async settle() {
    await this.clock.advance(0);
    await this.session.inTurn(async () => undefined);
  }

  setOnline(online: boolean) {
    this.online = online;
    this.api?.force(online ? null : 'offline');
  }

  signIn = (
    { email }: User = this.office.manager,
    password = PASSWORD,
    server = 'docs.example.org',
  ) => signIn(this.session, { email, password, server });

  /** From a fresh install to an open app that holds the document. */
  async setUp(facePrompt?: typeof PROMPT) {
    await this.start();
    await this.signIn();
    await setFirstPin(this.session, PIN, facePrompt);
    await this.workspace.sync.run();
    await this.workspace.files.fetchDocument(this.office.document);
    return this;
  }

  async enter(...pins: string[]) {
    for (const pin of pins) {
      const proof = await confirmPin(this.session, pin);
      if (proof) {
        await unlock(this.session, proof);
      }
    }
  }

  /** The server refuses the next refresh. */
  async refuse(revoked: boolean) {
    const refusal = () => Promise.reject(new SignedOutError(revoked));
    Object.assign(this.api, { sync: refusal, push: refusal });
    await this.workspace.sync.flush();
    await this.settle();
  }
}

export const openPhone = () => new TestPhone().setUp();

export function openPhoneWithFace() {
  const phone = new TestPhone();
  handset.sensor = 'FaceID';
  return phone.setUp(PROMPT);
}
