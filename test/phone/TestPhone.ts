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
import { lockWhenAway } from '../../src/usecases/session/lockWhenAway';
import type { Session } from '../../src/usecases/session/Session';
import { setFirstPin } from '../../src/usecases/session/setPin';
import { signIn } from '../../src/usecases/session/signIn';
import { startSession } from '../../src/usecases/session/startSession';
import { stopSession } from '../../src/usecases/session/stopSession';
import { unlock } from '../../src/usecases/session/unlock';
import { ManualClock } from '../support/ManualClock';
import { killAtChange, resetHandset } from './fakes/handset';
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

/** The session on the phone's own services, over the fake libraries and the stand-in. */
export class TestPhone {
  readonly clock = new ManualClock();
  readonly office = openOffice(this.clock);
  readonly foreground = createSignal(true);
  online = true;
  uptime = 0;
  session!: Session;
  api!: StandInApi;
  private stopWatching?: () => void;

  constructor() {
    resetHandset();
  }

  get state() {
    return this.session.state.getState();
  }

  get workspace() {
    return this.state.workspace!;
  }

  /** Starts the app, first killing the one that runs: nothing that it still writes lands. */
  async start() {
    if (this.session) {
      killAtChange(0);
      this.stopWatching?.();
      await stopSession(this.session).catch(() => undefined);
      killAtChange(Infinity);
    }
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
          this.setOnline(this.online);
          return this.api;
        },
      },
      10,
    );
    this.stopWatching = lockWhenAway(this.session);
    await startSession(this.session);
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
    await this.clock.advance(0);
    await this.session.inTurn(async () => undefined);
  }
}
