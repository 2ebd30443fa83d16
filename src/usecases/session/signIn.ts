import { HttpError, UnreachableError } from '../../api/SyncApi';
import { readServerAddress } from '../../domain/credentials';
import type { Tokens } from '../../domain/wire';
import { openAccount, saveSignIn } from './openAccount';
import { choose } from './preferences';
import type { Session, SignedIn } from './Session';
import { erase } from './wipe';

export interface Credentials {
  email: string;
  password: string;
  server: string;
}

export type SignInProblem =
  'address' | 'insecure' | 'credentials' | 'network' | 'tooMany' | 'failed';

async function logIn(
  { device, connect }: Session,
  { email, password, server }: Credentials,
): Promise<SignedIn> {
  const { publicKey, privateKey } = await device.signingKeys.create();
  const { id, name } = await device.identify();
  // Nothing is stored until there is a PIN to protect it.
  let tokens: Tokens | undefined;
  const api = connect(server, {
    read: () => tokens,
    write: async fresh => {
      tokens = fresh;
    },
  });
  const { certificate, ...issued } = await api.login({
    email: email.trim(),
    password,
    device: { id, name: name.slice(0, 200), publicKey },
  });
  const user = await api.me();
  return {
    account: { server, user, tokens: tokens ?? issued },
    signing: certificate ? { privateKey, certificate } : null,
  };
}

const PROBLEM_BY_STATUS: Record<number, SignInProblem> = {
  400: 'credentials',
  401: 'credentials',
  422: 'credentials',
  429: 'tooMany',
};

function problemOf(error: unknown): SignInProblem {
  if (error instanceof UnreachableError) {
    return 'network';
  }
  return (
    (error instanceof HttpError && PROBLEM_BY_STATUS[error.status]) || 'failed'
  );
}

async function admit(session: Session, signedIn: SignedIn) {
  const { held, state } = session;
  const { owner, phase, server } = state.getState();
  const { account } = signedIn;
  if (phase !== 'signedOut') {
    return;
  }
  // Any other server could claim the owner's id, and so open the data without the PIN.
  const same = owner?.id === account.user.id && server === account.server;
  if (same && held.dataKey) {
    await saveSignIn(session, held.dataKey, signedIn);
    await openAccount(session, held.dataKey);
  } else {
    await erase(session);
    choose(session, 'server', account.server);
    held.signedIn = signedIn;
    state.setState({ phase: 'settingPin', cause: undefined });
  }
}

/** The same user gets their data back. For anyone else it is erased before they see a screen. */
export async function signIn(
  session: Session,
  credentials: Credentials,
): Promise<SignInProblem | undefined> {
  const server = readServerAddress(credentials.server);
  if ('problem' in server) {
    return server.problem;
  }
  try {
    const signedIn = await logIn(session, {
      ...credentials,
      server: server.address,
    });
    await session.inTurn(() => admit(session, signedIn));
  } catch (error) {
    return problemOf(error);
  }
}
