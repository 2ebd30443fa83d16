import { prepared } from '../database/prepared';
import type { Db, Tables } from '../database/tables';

/** The last commit. */
export type Head = Pick<Tables['head'], 'epoch' | 'seq'>;

const heads = prepared(db => db.selectFrom('head').select(['epoch', 'seq']));

export const headOf = async (db: Db) => (await heads(db))[0] as Head;
