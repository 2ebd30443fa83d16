import { settingsOf } from '../../domain/desk';
import { savePreferences } from '../savePreferences';
import type { Workspace } from '../Workspace';

export function setButtonShown(
  workspace: Workspace,
  button: string,
  shown: boolean,
): Promise<string[]> {
  const { hiddenButtons } = settingsOf(workspace.records, workspace.me().id);
  const others = hiddenButtons.filter(hidden => hidden !== button);
  return savePreferences(workspace, {
    hiddenButtons: shown ? others : [...others, button],
  });
}
