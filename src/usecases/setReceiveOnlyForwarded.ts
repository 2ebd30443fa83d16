import type { Workspace } from './Workspace';

export const setReceiveOnlyForwarded = (
  workspace: Workspace,
  receiveOnlyForwarded: boolean,
) =>
  workspace.outbox.submit([
    {
      entity: 'user',
      op: 'update',
      payload: { id: workspace.me().id, receiveOnlyForwarded },
    },
  ]);
