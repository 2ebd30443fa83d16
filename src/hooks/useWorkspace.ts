import { createContext, useContext } from 'react';
import type { Workspace } from '../usecases/Workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error('No workspace is open');
  }
  return workspace;
}
