import { z } from 'zod';
import type { Account } from '../../repositories/accountSecrets';
import { toUtf8 } from '../../services/utf8';
import type { Session } from './Session';
import { wipe } from './wipe';

const ITEM = 'standing';

export const ASK_EVERY_MS = 60_000;

const questionSchema = z.object({
  server: z.string(),
  refreshHash: z.string(),
});

/** Keeps, outside the PIN, what it takes to ask about this sign-in. The hash opens nothing. */
export async function allowAsking({ device }: Session, account: Account) {
  const hash = device.createSha256();
  hash.update(toUtf8(account.tokens.refreshToken));
  const question = JSON.stringify({
    server: account.server,
    refreshHash: hash.hex(),
  } satisfies z.infer<typeof questionSchema>);
  if ((await device.keychain.read(ITEM)) !== question) {
    await device.keychain.write(ITEM, question);
  }
}

async function ask(session: Session) {
  const { keychain } = session.device;
  const question = await keychain.read(ITEM);
  if (!question) {
    return;
  }
  const { server, refreshHash } = questionSchema.parse(JSON.parse(question));
  const api = session.connect(server, {
    read: () => undefined,
    write: async () => undefined,
  });
  if (await api.isRevoked(refreshHash)) {
    await session.inTurn(async () => {
      // A new sign-in may have come while the reply was on its way.
      if ((await keychain.read(ITEM)) === question) {
        await wipe(session, 'revoked');
      }
    });
  }
}

/**
 * Asks the server whether the device is revoked, for as long as no workspace is there to hear it
 * by syncing. Only a clear yes wipes. Returns a function that stops asking.
 */
export function hearRevocation(session: Session): () => void {
  const { clock, connected, foreground } = session.device;
  let cancel: (() => void) | undefined;

  function check() {
    cancel?.();
    const { phase, workspace } = session.state.getState();
    const waiting = phase === 'locked' || phase === 'signedOut';
    if (waiting && !workspace && connected.current() && foreground.current()) {
      ask(session).catch(() => undefined);
      cancel = clock.after(ASK_EVERY_MS, check);
    }
  }

  const stops = [
    session.state.subscribe((now, before) => {
      if (now.phase !== before.phase) {
        check();
      }
    }),
    connected.subscribe(check),
    foreground.subscribe(check),
  ];
  return () => {
    stops.forEach(stop => stop());
    cancel?.();
  };
}
