import { withUse, type TemplateUse } from '../../domain/templates/ranking';
import { readValue, writeValue } from '../../repositories/storedValue';
import type { Workspace } from '../Workspace';

const KEY = 'templateUse';

export const readTemplateUse = ({ local }: Workspace): TemplateUse =>
  readValue<TemplateUse>(local, KEY) ?? { total: {}, senders: [] };

/** Learns from a choice, on this device alone. A count that cannot be saved is not worth a message. */
export function noteTemplateUse(
  workspace: Workspace,
  templateId: string,
  senders: readonly string[],
): void {
  writeValue(
    workspace.local,
    KEY,
    withUse(readTemplateUse(workspace), templateId, senders),
  ).catch(() => {});
}
