import { deskOf, type Actor } from './desk';
import type { Entity, Records } from './entities';

/** Who may see a record: a whole desk, named users, or the organisation. */
export interface Audience {
  desk?: string;
  users?: readonly string[];
  everyone?: boolean;
}

const ofDesk = (record: { managerId?: string }): Audience => ({
  desk: record.managerId,
});

const AUDIENCE: { [E in Entity]: (record: Records[E]) => Audience } = {
  user: user => ({ desk: deskOf(user) }),
  contact: () => ({ everyone: true }),
  folder: folder => ({ desk: folder.ownerManagerId }),
  document: ofDesk,
  annotation: ofDesk,
  resolution: ofDesk,
  resolutionDraft: ofDesk,
  decision: ofDesk,
  assignment: assignment => ({
    desk: assignment.managerId,
    users: assignment.executorIds,
  }),
  template: ofDesk,
  settings: settings => ({ users: [settings.userId] }),
};

export const audienceOf = <E extends Entity>(
  entity: E,
  record: Records[E],
): Audience => AUDIENCE[entity](record);

export function maySee<E extends Entity>(
  actor: Actor,
  entity: E,
  record: Records[E],
): boolean {
  const { desk, users, everyone } = audienceOf(entity, record);
  return (
    everyone === true ||
    desk === deskOf(actor) ||
    users?.includes(actor.id) === true
  );
}
