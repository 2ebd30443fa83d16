import { audienceOf } from '../../src/domain/audience';
import { deskOf, type Actor } from '../../src/domain/desk';
import type { Entity, Records } from '../../src/domain/entities';

const EVERYONE = 'all';
export const deskAudience = (id: string) => `desk:${id}`;
export const userAudience = (id: string) => `user:${id}`;

/** The domain's `audienceOf` as names that can be stored and indexed. */
export function audiencesOf<E extends Entity>(
  entity: E,
  record: Records[E],
): string[] {
  const { desk, users = [], everyone } = audienceOf(entity, record);
  return [
    ...(everyone ? [EVERYONE] : []),
    ...(desk ? [deskAudience(desk)] : []),
    ...users.map(userAudience),
  ];
}

export type OwnAudiences = [desk: string, user: string, everyone: string];

export const audiencesWith = (actor: Actor): OwnAudiences => [
  deskAudience(deskOf(actor)),
  userAudience(actor.id),
  EVERYONE,
];

/** Whether a record's stored `audience` holds any of these. */
export const reaches = (stored: string, audiences: readonly string[]) =>
  stored.split(' ').some(audience => audiences.includes(audience));
