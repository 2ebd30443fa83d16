import type { TFunction } from 'i18next';
import type { FolderDraft } from '../../../domain/folders/draft';
import { nameKey } from '../../../domain/folders/names';
import type { Purpose } from '../../../domain/records/document';
import type { Folder } from '../../../domain/records/folder';
import { LANGUAGES } from '../../../i18n/createI18n';
import { FOLDER_PALETTE } from '../../../theme/folderPalette';

const SETS = {
  purpose: [
    { key: 'sign', icon: 'draw-pen', colour: 'purple' },
    { key: 'approve', icon: 'check-decagram', colour: 'green' },
    { key: 'review', icon: 'file-eye', colour: 'gold' },
    { key: 'familiarise', icon: 'information', colour: 'sky' },
  ],
  urgency: [
    { key: 'urgent', icon: 'fire', colour: 'red' },
    { key: 'soon', icon: 'calendar-week', colour: 'gold' },
    { key: 'later', icon: 'timer-sand', colour: 'sky' },
  ],
} as const;

export type StarterSet = keyof typeof SETS;
export const STARTER_SETS = Object.keys(SETS) as StarterSet[];

/** The folders of a set that the desk does not have yet, in any language. */
export function starterDrafts(
  set: StarterSet,
  folders: readonly Folder[],
  t: TFunction,
): FolderDraft[] {
  const taken = new Set(folders.map(({ name }) => nameKey(name)));
  return SETS[set]
    .filter(({ key }) =>
      LANGUAGES.every(
        lng => !taken.has(nameKey(t(`folders.starter.names.${key}`, { lng }))),
      ),
    )
    .map(({ key, icon, colour }) => ({
      name: t(`folders.starter.names.${key}`),
      icon,
      colour: FOLDER_PALETTE[colour].light,
      sortField: 'dueAt',
      sortDir: 'asc',
      intake: {
        purposes: set === 'purpose' ? [key as Purpose] : [],
        senders: [],
      },
    }));
}
