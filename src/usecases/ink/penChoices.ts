import type { InkColour, InkWidth } from '../../domain/ink/pens';
import { readValue, writeValue } from '../../repositories/storedValue';
import type { Workspace } from '../Workspace';

const KEY = 'pen';

export interface PenChoices {
  colour: InkColour;
  width: InkWidth;
  penSeen: boolean;
  /** Set once the user overrules the habit of fingers drawing only until a pen is seen. */
  fingersDraw?: boolean;
}

const FIRST_CHOICES: PenChoices = {
  colour: 'blue',
  width: 'medium',
  penSeen: false,
};

/** How the user writes on this device. */
export const penChoices = ({ local }: Workspace): PenChoices =>
  readValue<PenChoices>(local, KEY) ?? FIRST_CHOICES;

export const fingersDraw = (choices: PenChoices): boolean =>
  choices.fingersDraw ?? !choices.penSeen;

export function choosePen(
  workspace: Workspace,
  changes: Partial<PenChoices>,
): void {
  const choices = { ...penChoices(workspace), ...changes };
  // A choice that cannot be stored is not worth interrupting the writing for.
  writeValue(workspace.local, KEY, choices).catch(() => {});
}
