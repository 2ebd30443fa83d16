import type { TokenKeeper } from '../../api/SyncApi';
import { openAccountSecrets } from '../../repositories/accountSecrets';
import { endSignIn } from './endSignIn';
import { allowAsking } from './hearRevocation';
import { rememberUnsent } from './preferences';
import type { Session, SignedIn } from './Session';

export async function saveSignIn(
  { device }: Session,
  dataKey: Uint8Array,
  { account, signing }: SignedIn,
) {
  const secrets = await openAccountSecrets(device.keychain, dataKey);
  await secrets.write('signing', signing);
  await secrets.write('account', account);
}

/** Opens the workspace under the data key, and shows it. Needs no network. */
export async function openAccount(session: Session, dataKey: Uint8Array) {
  const { device, state, held } = session;
  const secrets = await openAccountSecrets(device.keychain, dataKey);
  let account = await secrets.read('account');
  const signing = await secrets.read('signing');
  // A keychain that takes no write must not keep the owner out. The next unlock tries again.
  await allowAsking(session, account).catch(() => undefined);
  const storage = await device.disk.open(dataKey);

  let closed = false;
  let saving: Promise<unknown> = Promise.resolve();
  const tokens: TokenKeeper = {
    read: () => account.tokens,
    async write(fresh) {
      account = { ...account, tokens: fresh };
      if (!closed) {
        // A locked iPhone refuses the write. The tokens in memory still serve until the next one.
        saving = secrets.write('account', account).catch(() => undefined);
        await saving;
      }
    },
  };

  const { clock, createSha256, connected, foreground } = device;
  const workspace = await session.openWorkspace({
    user: account.user,
    api: session.connect(account.server, tokens),
    ports: { storage, clock, createSha256, connected, foreground },
    onSignedOut: ({ revoked }) => endSignIn(session, workspace, revoked),
  });

  const { summary } = workspace.sync;
  const countUnsent = () => rememberUnsent(session, summary.current().pending);
  const stopCounting = summary.subscribe(countUnsent);
  countUnsent();

  held.dataKey = dataKey;
  held.close = async () => {
    held.close = undefined;
    closed = true;
    stopCounting();
    try {
      await workspace.close();
    } finally {
      await saving;
      await storage.close();
    }
  };
  state.setState({
    phase: 'open',
    cause: undefined,
    workspace,
    owner: account.user,
    certificate: signing?.certificate,
    server: account.server,
  });
}
