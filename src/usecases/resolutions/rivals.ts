import type { Resolution } from '../../domain/records/resolution';
import { readValue, writeValue } from '../../repositories/storedValue';
import type { Workspace } from '../Workspace';

const KEY = 'rivalsSeen';
const REMEMBERED = 100;
/** A new device is not told of old clashes. */
const NEWS_MS = 14 * 24 * 60 * 60 * 1000;

const seenOn = ({ local }: Workspace) => readValue<string[]>(local, KEY) ?? [];

/** A resolution that differs from another issued from the same draft, which the manager has not yet looked at here. */
export function unseenRival(workspace: Workspace): Resolution | undefined {
  const since = workspace.now().getTime() - NEWS_MS;
  return workspace.records
    .all('resolution')
    .find(
      ({ id, differsFromId, createdAt }) =>
        differsFromId &&
        Date.parse(createdAt) > since &&
        !seenOn(workspace).includes(id),
    );
}

export const noteRivalSeen = (workspace: Workspace, id: string) =>
  // If this cannot be stored the notice comes again, which harms nothing.
  writeValue(
    workspace.local,
    KEY,
    [...seenOn(workspace), id].slice(-REMEMBERED),
  ).catch(() => {});
