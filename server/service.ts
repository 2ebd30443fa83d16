import type { SentItem } from '../src/domain/outboxItem';
import type { LoginBody } from '../src/domain/wire';
import { authenticate, type Caller } from './accounts/callers';
import { login } from './accounts/login';
import { logout, refresh, standing } from './accounts/sessions';
import { SignInGuard } from './accounts/SignInGuard';
import type { Chunks, Span } from './blobs/BlobStore';
import { fileText, fileTexts } from './documents/fileTexts';
import { addMedia } from './media/addMedia';
import { findBlob } from './media/findBlob';
import type { Organisation } from './organisation';
import { pull } from './sync/pull';
import { PushQueue } from './sync/PushQueue';

/** All that devices can ask of the server, apart from HTTP. It throws a `Failure` or a `Refusal`. */
export function createService(org: Organisation) {
  const guard = new SignInGuard(org);
  const pushes = new PushQueue(org.ledger);
  return {
    login: (body: LoginBody, address = '') => login(org, guard, body, address),
    refresh: (refreshToken: string) => refresh(org, refreshToken),
    logout: (refreshToken: string) => logout(org, refreshToken),
    standing: (refreshHash: string) => standing(org, refreshHash),
    authenticate: (accessToken: string) => authenticate(org, accessToken),
    pull: (caller: Caller, since?: string | null, first?: 'open') =>
      pull(org, caller, since, first),
    push: ({ user }: Caller, item: SentItem) => pushes.add({ user, item }),
    addMedia: ({ user }: Caller, type: string, chunks: Chunks) =>
      addMedia(org, user, type, chunks),
    findBlob: ({ user }: Caller, kind: 'file' | 'media', key: string) =>
      findBlob(org, user, kind, key),
    readBlob: (key: string, span?: Span) => org.blobs.read(key, span),
    fileText: ({ user }: Caller, key: string) => fileText(org, user, key),
    fileTexts: ({ user }: Caller, keys: readonly string[]) =>
      fileTexts(org, user, keys),
  };
}

export type Service = ReturnType<typeof createService>;
