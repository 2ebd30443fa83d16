import type { Db } from '../database/tables';
import type { Authority } from './x509';

const NAME = 'authority';

/** Made on first use and kept in the database, so servers share it and backups hold it. */
export async function authorityOf(db: Db, now: number): Promise<Authority> {
  const stored = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', NAME)
    .executeTakeFirst();
  if (stored) {
    return JSON.parse(stored.value) as Authority;
  }
  const { createAuthority } = await import('./x509');
  await db
    .insertInto('secrets')
    .values({ name: NAME, value: JSON.stringify(await createAuthority(now)) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return authorityOf(db, now);
}
