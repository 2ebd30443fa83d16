import type { Preferences } from '../domain/desk';
import type { Workspace } from './Workspace';

export const savePreferences = (
  workspace: Workspace,
  changed: Partial<Preferences>,
) =>
  workspace.outbox.submit([
    {
      entity: 'settings',
      op: 'update',
      payload: { id: workspace.me().id, ...changed },
    },
  ]);
