import type { AnyRecord } from '../domain/entities';
import type { SentItem } from '../domain/outboxItem';
import type { User } from '../domain/records/people';
import type {
  ErrorBody,
  FileTexts,
  LoginBody,
  LoginReply,
  SyncPage,
  Tokens,
} from '../domain/wire';
import type { ByteRange } from '../services/ports';

/** No reply arrived. */
export class UnreachableError extends Error {}

/** The server answered, and not with success. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

/** The server answered with success, but not in the agreed shape. Nothing of it is stored. */
export class BadReplyError extends Error {}

/** The one refresh after a 401 was refused. Only `revoked` wipes the device. */
export class SignedOutError extends Error {
  constructor(readonly revoked: boolean) {
    super(revoked ? 'This device was revoked' : 'The sign-in has expired');
  }
}

/** Where the tokens live between calls. `login` and each refresh write to it. */
export interface TokenKeeper {
  read(): Tokens | undefined;
  write(tokens: Tokens): Promise<void>;
}

export interface SyncApi {
  login(body: LoginBody): Promise<LoginReply>;
  logout(): Promise<void>;
  /** Needs no token, so a locked device can ask. Takes the refresh token's SHA-256, in hex. */
  isRevoked(refreshHash: string): Promise<boolean>;
  me(): Promise<User>;
  /** With no cursor, a long pull begins with a page of the open work. */
  sync(since: string | null): Promise<SyncPage>;
  /** Resolves to the stored record; for a delete, to its id. */
  push(item: SentItem): Promise<AnyRecord | { id: string }>;
  uploadMedia(bytes: Uint8Array, type: string): Promise<string>;
  downloadMedia(mediaKey: string): Promise<{ bytes: Uint8Array; type: string }>;
  download(
    fileKey: string,
    range: ByteRange,
  ): Promise<{ bytes: Uint8Array; size: number }>;
  fileTexts(fileKeys: readonly string[]): Promise<FileTexts>;
  /** Calls back whenever the server says "pull now", until the returned function is called. */
  watch(onChange: () => void): () => void;
}
