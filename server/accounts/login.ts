import type { LoginBody, LoginReply } from '../../src/domain/wire';
import { Failure } from '../failure';
import type { Organisation } from '../organisation';
import { issueCertificate } from '../signing/issueCertificate';
import { findAccount, normaliseEmail } from './accounts';
import { startSession } from './sessions';
import type { SignInGuard } from './SignInGuard';

async function accountFor(org: Organisation, { email, password }: LoginBody) {
  const account = await findAccount(org.db, email);
  if (!account) {
    // Takes as long as a real check, so that the time does not tell which accounts exist.
    await org.passwords.hash(password);
    return undefined;
  }
  const right = await org.passwords.verify(account.passwordHash, password);
  return right && account.disabledAt === null ? account : undefined;
}

export async function login(
  org: Organisation,
  guard: SignInGuard,
  body: LoginBody,
  address: string,
): Promise<LoginReply> {
  const { email, device } = body;
  const { id, passwordHash } = await guard.attempt(
    normaliseEmail(email),
    address,
    () => accountFor(org, body),
  );
  const user = await org.ledger.read(records => records.get('user', id));
  const certificate =
    user?.role === 'manager' && device
      ? await issueCertificate(org, user, device.publicKey)
      : undefined;

  return org.ledger.write(async ({ db }) => {
    // The account may have been disabled, or its password changed, during the slow check.
    const account = await findAccount(db, email);
    if (account?.passwordHash !== passwordHash || account.disabledAt !== null) {
      throw new Failure('wrong_credentials', 'Wrong credentials');
    }
    if (certificate) {
      const { serial, pem } = certificate;
      await db
        .insertInto('certificates')
        .values({ serial, userId: id, pem })
        .execute();
    }
    return { ...(await startSession(db, id, device, org.now())), certificate };
  });
}
