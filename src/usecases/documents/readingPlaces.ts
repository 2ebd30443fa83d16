import { readValue, writeValue } from '../../repositories/storedValue';
import type { Workspace } from '../Workspace';

const KEY = 'readingPlaces';
const KEPT = 200;

type Place = [documentId: string, page: number];

const placesIn = ({ local }: Workspace) => readValue<Place[]>(local, KEY) ?? [];

/** The page at which the document was last left on this device. */
export const rememberedPage = (workspace: Workspace, documentId: string) =>
  placesIn(workspace).find(([id]) => id === documentId)?.[1] ?? 1;

/** A convenience, so a full disk loses it without a word. */
export async function rememberPage(
  workspace: Workspace,
  documentId: string,
  page: number,
): Promise<void> {
  if (page !== rememberedPage(workspace, documentId)) {
    const others = placesIn(workspace).filter(([id]) => id !== documentId);
    const places: Place[] = [[documentId, page], ...others];
    await writeValue(workspace.local, KEY, places.slice(0, KEPT)).catch(
      () => {},
    );
  }
}
