import type { Tokens } from '../domain/wire';
import { HttpError, SignedOutError, type TokenKeeper } from './SyncApi';

const hasStatus = (error: unknown, ...statuses: number[]): error is HttpError =>
  error instanceof HttpError && statuses.includes(error.status);

/** Runs calls with the access token. A 401 gets one refresh, shared by all calls. */
export function withTokens(
  keeper: TokenKeeper,
  refresh: (tokens: Tokens) => Promise<Tokens>,
) {
  let refreshing: Promise<Tokens> | undefined;

  function current(): Tokens {
    const tokens = keeper.read();
    if (!tokens) {
      throw new SignedOutError(false);
    }
    return tokens;
  }

  async function renew(stale: Tokens): Promise<Tokens> {
    try {
      const fresh = await refresh(stale);
      await keeper.write(fresh);
      return fresh;
    } catch (error) {
      // A proxy's own error page is no word from our server, and signs nobody out.
      throw hasStatus(error, 401, 403) && error.body.error !== 'unknown'
        ? new SignedOutError(error.body.error === 'revoked')
        : error;
    } finally {
      refreshing = undefined;
    }
  }

  return async <T>(call: (accessToken: string) => Promise<T>): Promise<T> => {
    const used = current();
    try {
      return await call(used.accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
    }
    const latest = current();
    const fresh =
      latest.accessToken === used.accessToken
        ? await (refreshing ??= renew(used))
        : latest;
    return call(fresh.accessToken);
  };
}
