import { v4 as newId } from 'uuid';
import {
  instructionSchema,
  type Instruction,
  type ResolutionDraft,
} from '../../domain/records/resolution';
import type { Intent, Workspace } from '../Workspace';

export interface Issuing extends Partial<Instruction> {
  id?: string;
  documentId: string;
  draftId?: string;
  /** The title of an assignment whose point has no text, in the author's language. */
  untitled?: string;
}

/** One item: the rules derive the assignments from it, and archive a review document. */
export const resolutionIntent = ({
  id = newId(),
  ...fields
}: Issuing): Intent => ({
  entity: 'resolution',
  op: 'create',
  payload: { id, ...fields },
});

/** Resolves to the ids of the held items, for Undo. */
export const issueResolution = (workspace: Workspace, issuing: Issuing) =>
  workspace.outbox.submit([resolutionIntent(issuing)], { hold: true });

/** Issues the assistant's draft exactly as the manager sees it. */
export const issueDraft = (
  workspace: Workspace,
  draft: ResolutionDraft,
  untitled: string,
) =>
  issueResolution(workspace, {
    ...instructionSchema.parse(draft),
    documentId: draft.documentId,
    draftId: draft.id,
    untitled,
  });
