import type { Kysely } from 'kysely';
import type { Entity } from '../../src/domain/entities';

/** Times are milliseconds since 1970, and hashes are lower-case hex SHA-256. */
export interface Tables {
  /** One row. Every writer locks it first, so `seq` counts changes in commit order. */
  head: { id: number; epoch: string; seq: number; store: 'disk' | 's3' };
  secrets: { name: string; value: string };
  /** `body` is the record's JSON, or null once it is deleted. `audience` is space-separated. */
  records: {
    entity: Entity;
    id: string;
    parent: string | null;
    audience: string;
    body: string | null;
  };
  /** When each audience last had reason to look at a record: it changed, came or went. */
  feed: { audience: string; entity: Entity; id: string; seq: number };
  /** The reply to each outbox item that was applied. Those of release 0.1.0 have no time. */
  receipts: {
    userId: string;
    itemId: string;
    reply: string;
    at: number | null;
  };
  blobs: { key: string; size: number; type: string };
  /** The files that `prune` has lately taken out of `blobs`. `at` is when the file itself went. */
  erased: { key: string; at: number | null };
  /** The desks that have uploaded a blob, and so may name it. */
  uploads: { key: string; desk: string };
  /** The records that name a blob. Whoever sees one may read it. */
  mentions: { entity: Entity; id: string; key: string };
  /** `body` is null until the file has been read. A server holds the job until `leaseEnd`. */
  texts: {
    key: string;
    body: string | null;
    /** The JSON of the pages that OCR has read so far. */
    recognised: string | null;
    attempts: number;
    leaseEnd: number;
  };
  accounts: {
    id: string;
    email: string;
    passwordHash: string;
    disabledAt: number | null;
  };
  sessions: {
    id: string;
    userId: string;
    deviceId: string;
    deviceName: string;
    refreshHash: string;
    startedAt: number;
    renewedAt: number;
    ended: 'signedOut' | 'revoked' | null;
  };
  accessTokens: { hash: string; sessionId: string; expiresAt: number };
  certificates: { serial: string; userId: string; pem: string };
  signInFailures: { key: string; count: number; expiresAt: number };
}

export type Db = Kysely<Tables>;

/** The primary key of each table that a backup holds. A restore makes `head` anew. */
export const TABLE_KEYS = {
  secrets: ['name'],
  records: ['entity', 'id'],
  feed: ['audience', 'entity', 'id'],
  receipts: ['itemId', 'userId'],
  blobs: ['key'],
  erased: ['key'],
  uploads: ['key', 'desk'],
  mentions: ['key', 'entity', 'id'],
  texts: ['key'],
  accounts: ['id'],
  sessions: ['id'],
  accessTokens: ['hash'],
  certificates: ['serial'],
  signInFailures: ['key'],
} as const satisfies { [T in CopiedTable]: readonly (keyof Tables[T])[] };

export type CopiedTable = Exclude<keyof Tables, 'head'>;
export const COPIED_TABLES = Object.keys(TABLE_KEYS) as CopiedTable[];
