import type { DevicePorts, SealedStorage, SendBytes } from './ports';

/** Small secrets, kept by the system. A write that is cut short leaves the old value or the new. */
export interface Keychain {
  read(name: string): Promise<string | undefined>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

/** What the sensor is called. Only Face ID is known to be a face. */
export type SensorKind = 'face' | 'biometric';

export interface SensorPrompt {
  title: string;
  cancel: string;
}

/** The device's fingers or faces are no longer those that the key was kept for. */
export class SensorChanged extends Error {}

/** Holds one key, and gives it back only to the device's owner. */
export interface Biometrics {
  sensor(): Promise<SensorKind | undefined>;
  /** Resolves to whether the owner confirmed and the key is kept. */
  keep(key: Uint8Array, prompt: SensorPrompt): Promise<boolean>;
  /** Resolves to `undefined` when the check fails or is cancelled. May reject with `SensorChanged`. */
  release(prompt: SensorPrompt): Promise<Uint8Array | undefined>;
  forget(): Promise<void>;
}

export interface OpenStorage extends SealedStorage {
  /** Finishes the writes under way, and refuses any that come later. */
  close(): Promise<void>;
}

export interface Disk {
  open(key: Uint8Array): Promise<OpenStorage>;
  /** Deletes plain copies and half-written files that an earlier run left. */
  sweep(): Promise<void>;
  /** Deletes every store, file and cache. */
  erase(): Promise<void>;
}

export interface Signing {
  update(bytes: Uint8Array): void;
  /** Base64 DER, ECDSA P-256 over the SHA-256 of the bytes. */
  finish(): Promise<string>;
}

export interface SigningKeys {
  /** Both in base64: SPKI and PKCS #8. */
  create(): Promise<{ publicKey: string; privateKey: string }>;
  start(privateKey: string): Signing;
}

/** Plain values that are needed before the PIN. An uninstall removes them. */
export interface Preferences {
  get(name: string): string | undefined;
  set(name: string, value: string): void;
  remove(name: string): void;
}

/** Everything that a session needs from its device. */
export interface DeviceServices extends Omit<DevicePorts, 'storage'> {
  keychain: Keychain;
  biometrics: Biometrics;
  disk: Disk;
  signingKeys: SigningKeys;
  preferences: Preferences;
  sendBytes: SendBytes;
  /** A browser is tied to the server that served it; a phone starts from the build's address. */
  server: { address: string; fixed: boolean };
  /** Milliseconds on a clock that nobody can set. It may stand still while the device sleeps. */
  uptime(): number;
  identify(): Promise<{ id: string; name: string }>;
  /** Resolves once no other copy of the app uses the storage. Calls back if it has to wait. */
  claimStorage(onWait: () => void): Promise<void>;
}

export type Host = Pick<
  DeviceServices,
  'connected' | 'preferences' | 'server' | 'identify' | 'claimStorage'
>;
