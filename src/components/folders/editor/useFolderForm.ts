import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NO_INTAKE,
  changesBetween,
  draftOf,
  type FolderDraft,
} from '../../../domain/folders/draft';
import { INTAKE_LIMITS, withSender } from '../../../domain/folders/intake';
import { faultInName } from '../../../domain/folders/names';
import { naturalSort } from '../../../domain/folders/sorting';
import { LIMITS } from '../../../domain/limits';
import type { Folder } from '../../../domain/records/folder';
import { useFolders, useSystemNames } from '../../../hooks/useFolders';
import { SYSTEM_NAMES } from '../../../i18n/systemNames';
import { FOLDER_PALETTE } from '../../../theme';
import { parseHex } from './hex';
import { suggestIcons } from './iconSearch';

const PLAIN_ICON = 'folder';

/** A new folder starts in the colour that is least used, so that it stands out at once. */
function blankDraft(folders: readonly Folder[]): FolderDraft {
  const uses = (colour: string) =>
    folders.filter(folder => folder.colour.toUpperCase() === colour).length;
  const colour = Object.values(FOLDER_PALETTE)
    .map(({ light }) => light)
    .reduce((least, each) => (uses(each) < uses(least) ? each : least));
  return {
    name: '',
    icon: PLAIN_ICON,
    colour,
    intake: NO_INTAKE,
    ...naturalSort('receivedAt'),
  };
}

/** The editor's state and its errors. `folder` is absent for a new one. */
export function useFolderForm(folder: Folder | undefined) {
  const { t } = useTranslation();
  const folders = useFolders();
  const names = useSystemNames();
  const [initial] = useState(() =>
    folder ? draftOf(folder, names) : blankDraft(folders),
  );
  const [draft, setDraft] = useState(initial);
  const [iconChosen, setIconChosen] = useState(initial.icon !== PLAIN_ICON);
  const [hex, setHex] = useState<string | null>(null);
  const [sender, setSender] = useState('');
  const [tried, setTried] = useState(false);
  const change = (fields: Partial<FolderDraft>) =>
    setDraft(before => ({ ...before, ...fields }));

  const changes = changesBetween(initial, draft);
  // A namesake made on another device does not stand in the way of changing a colour.
  const nameFault =
    folder && changes.name === undefined
      ? null
      : faultInName(
          draft.name,
          folders.filter(({ id }) => id !== folder?.id),
          SYSTEM_NAMES,
        );
  const badHex = hex !== null && !parseHex(hex);
  const intake = withSender(draft.intake, sender);

  return {
    initial,
    draft,
    hex,
    sender,
    dirty: Object.keys(changes).length > 0 || sender.trim() !== '',
    errors: {
      name:
        nameFault && (tried || nameFault.reason !== 'blank')
          ? t(`folders.editor.${nameFault.reason}`, {
              limit: LIMITS.folderName,
              name: nameFault.reason === 'taken' ? nameFault.by : '',
            })
          : undefined,
      hex:
        badHex && (tried || hex.length > 6)
          ? t('folders.colour.badHex')
          : undefined,
      sender:
        typeof intake === 'string'
          ? t(`folders.intake.${intake}`, { limit: INTAKE_LIMITS[intake] })
          : undefined,
    },
    change,
    setSender,
    /** Until an icon is chosen, it follows the name. */
    setName: (name: string) =>
      change(
        iconChosen
          ? { name }
          : { name, icon: suggestIcons(name)[0] ?? PLAIN_ICON },
      ),
    setIcon(icon: string) {
      setIconChosen(true);
      change({ icon });
    },
    setColour(colour: string) {
      setHex(null);
      change({ colour });
    },
    typeHex(text: string) {
      setHex(text);
      change({ colour: parseHex(text) ?? draft.colour });
    },
    addSender(name: string) {
      const next = withSender(draft.intake, name);
      setSender(typeof next === 'string' ? name : '');
      change(typeof next === 'string' ? {} : { intake: next });
    },
    /** The draft to save, with a sender that was typed and not yet added; or the field at fault. */
    finish(): FolderDraft | 'name' | 'hex' | 'sender' {
      setTried(true);
      if (nameFault || badHex) {
        return nameFault ? 'name' : 'hex';
      }
      return typeof intake === 'string' ? 'sender' : { ...draft, intake };
    },
  };
}
