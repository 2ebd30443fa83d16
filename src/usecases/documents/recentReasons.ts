import { readValue, writeValue } from '../../repositories/storedValue';
import type { Workspace } from '../Workspace';

const KEY = 'recentReasons';
const KEPT = 5;

/** The reasons last given for rejecting on this device, the latest first. */
export const recentReasons = ({ local }: Workspace): string[] =>
  readValue<string[]>(local, KEY) ?? [];

/** A convenience, so a full disk loses it without a word. */
export function rememberReason(workspace: Workspace, reason: string) {
  const others = recentReasons(workspace).filter(
    known => known.toLowerCase() !== reason.toLowerCase(),
  );
  return writeValue(
    workspace.local,
    KEY,
    [reason, ...others].slice(0, KEPT),
  ).catch(() => {});
}
