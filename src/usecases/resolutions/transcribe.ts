import type { Workspace } from '../Workspace';

/** Adds the assistant's typed text beside the original. The rules carry it on to the assignments. */
export const transcribe = (workspace: Workspace, id: string, text: string) =>
  workspace.outbox.submit([
    {
      entity: 'resolution',
      op: 'update',
      payload: { id, transcript: text.trim() },
    },
  ]);
