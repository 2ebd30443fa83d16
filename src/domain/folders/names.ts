import { fitsIn } from '../characters';
import { LIMITS } from '../limits';
import type { Folder } from '../records/folder';
import { DEFAULT_FOLDER_NAME } from '../systemFolders';

export type SystemNames = Record<keyof typeof DEFAULT_FOLDER_NAME, string>;
type Named = Pick<Folder, 'id' | 'name' | 'system'>;

/** Characters that draw nothing by themselves: controls, joiners, direction marks and fillers. */
const UNSEEN = /[\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** A name as it is stored: on one line, trimmed, with single spaces. */
export const tidyName = (typed: string): string =>
  typed.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Equal for two names that a reader would take for the same. */
export const nameKey = (name: string): string =>
  tidyName(name.normalize('NFKC').replace(/\s/g, ' ').replace(UNSEEN, ''))
    // Upper case first, so that ß meets SS.
    .toUpperCase()
    .toLowerCase()
    .replace(/ё/g, 'е');

const hasDefaultName = ({ name, system }: Omit<Named, 'id'>): boolean =>
  system !== 'none' && name === DEFAULT_FOLDER_NAME[system];

/** The name in the reader's language. */
export const spokenName = (folder: Omit<Named, 'id'>, names: SystemNames) =>
  folder.system !== 'none' && hasDefaultName(folder)
    ? names[folder.system]
    : folder.name;

export type NameFault =
  { reason: 'blank' | 'tooLong' } | { reason: 'taken'; by: string };

/** Why the editor refuses a name. `languages` holds the default names in every language of the app. */
export function faultInName(
  typed: string,
  others: readonly Named[],
  languages: readonly SystemNames[],
): NameFault | null {
  const key = nameKey(typed);
  if (key === '') {
    return { reason: 'blank' };
  }
  if (!fitsIn(tidyName(typed), LIMITS.folderName)) {
    return { reason: 'tooLong' };
  }
  const by = others
    .flatMap(other => languages.map(names => spokenName(other, names)))
    .find(name => nameKey(name) === key);
  return by === undefined ? null : { reason: 'taken', by };
}

/**
 * Each folder's name as it is shown. Namesakes made on two devices are numbered by id, so they
 * read alike everywhere and keep their numbers when the folders are reordered.
 */
export function distinctNames(
  folders: readonly Named[],
  names: SystemNames,
): Map<string, string> {
  const used = new Set(folders.map(each => nameKey(spokenName(each, names))));
  const claimed = new Set<string>();
  const rank = ({ system, id }: Named) => `${Number(system === 'none')}${id}`;
  const shown = new Map<string, string>();
  for (const folder of [...folders].sort((a, b) =>
    rank(a) < rank(b) ? -1 : 1,
  )) {
    const plain = spokenName(folder, names);
    let name = plain;
    if (claimed.has(nameKey(plain))) {
      for (let number = 2; used.has(nameKey(name)); number++) {
        name = `${plain} (${number})`;
      }
    }
    claimed.add(nameKey(name));
    used.add(nameKey(name));
    shown.set(folder.id, name);
  }
  return shown;
}
