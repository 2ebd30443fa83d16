import type { Workspace } from '../Workspace';

export const deleteTemplate = ({ outbox }: Workspace, id: string) =>
  outbox.submit([{ entity: 'template', op: 'delete', payload: { id } }], {
    hold: true,
  });
