import type { Sort } from '../../domain/folders/sorting';
import type { Workspace } from '../Workspace';

export const sortFolder = (
  workspace: Workspace,
  id: string,
  { sortField, sortDir }: Sort,
) =>
  workspace.outbox.submit([
    { entity: 'folder', op: 'update', payload: { id, sortField, sortDir } },
  ]);
