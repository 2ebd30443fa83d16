import { readValue, writeValue } from '../../repositories/storedValue';
import type { Workspace } from '../Workspace';

const KEY = 'recentReasons';
const KEPT = 5;

const stored = ({ local }: Workspace) => readValue<string[]>(local, KEY) ?? [];

const firstOf = (reasons: string[]) =>
  reasons
    .filter(
      (reason, index) =>
        reasons.findIndex(
          other => other.toLowerCase() === reason.toLowerCase(),
        ) === index,
    )
    .slice(0, KEPT);

/** The reasons last given for rejecting on this device, the latest first, and `common` ones in the room that is left. */
export const reasonsToOffer = (
  workspace: Workspace,
  common: readonly string[],
): string[] => firstOf([...stored(workspace), ...common]);

/** A convenience, so a full disk loses it without a word. */
export function rememberReason(workspace: Workspace, reason: string) {
  const reasons = firstOf([reason, ...stored(workspace)]);
  return writeValue(workspace.local, KEY, reasons).catch(() => {});
}
