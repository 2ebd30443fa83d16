import type { StoreApi } from 'zustand/vanilla';
import type { SignedOutError, SyncApi, TokenKeeper } from '../../api/SyncApi';
import type { User } from '../../domain/records/people';
import type { Certificate } from '../../domain/wire';
import type { LanguageChoice } from '../../i18n';
import type { Account, SigningSecret } from '../../repositories/accountSecrets';
import type { Vault } from '../../repositories/vault';
import type { DeviceServices, SensorKind } from '../../services/DeviceServices';
import type { InTurn } from '../../services/inTurn';
import type { DevicePorts } from '../../services/ports';
import type { LookMode } from '../../theme';
import type { Workspace } from '../Workspace';

export type Phase =
  | 'starting'
  /** Another tab has the storage. */
  | 'elsewhere'
  /** The page came over plain HTTP, where a browser gives no WebCrypto. */
  | 'insecure'
  /** The keychain or the store could not be read. */
  | 'unreadable'
  | 'signedOut'
  | 'settingPin'
  | 'locked'
  | 'open'
  | 'wiping';

export type SignOutCause = 'wrongPin' | 'revoked' | 'expired';

export interface SessionState {
  phase: Phase;
  cause?: SignOutCause;
  /** Stays through a lock, so that open forms are kept and the outbox is still sent. */
  workspace?: Workspace;
  /** Whose data the device holds. Unknown until the first unlock after a start. */
  owner?: User;
  certificate?: Certificate;
  server: string;
  attemptsLeft: number;
  /** Actions that a Wipe would lose. */
  unsent: number;
  sensor?: SensorKind;
  faceUnlock: boolean;
  look: LookMode;
  language: LanguageChoice;
}

/** The key that a right PIN or a face has just released. */
export interface Proof {
  dataKey: Uint8Array;
}

export interface SignedIn {
  account: Account;
  signing: SigningSecret;
}

export interface SessionParts {
  device: DeviceServices;
  connect(server: string, tokens: TokenKeeper): SyncApi;
  openWorkspace(options: {
    user: User;
    api: SyncApi;
    ports: DevicePorts;
    onSignedOut(error: SignedOutError): void;
  }): Promise<Workspace>;
}

/** One device's way in and out: what the use cases in this folder work on. */
export interface Session extends SessionParts {
  vault: Vault;
  state: StoreApi<SessionState>;
  /** Steps that open or destroy the data run one at a time. */
  inTurn: InTurn;
  /** In memory only, and out of `state`, which screens can see. */
  held: {
    /** A sign-in that waits for its PIN. */
    signedIn?: SignedIn;
    dataKey?: Uint8Array;
    close?(): Promise<void>;
  };
}
