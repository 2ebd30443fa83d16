import { archiveIdOf, inboxIdOf } from '../desk';
import type { Change } from '../entities';
import { documentSchema, type Doc, type Outcome } from '../records/document';
import { Refusal } from '../refusal';
import { derive, editsOf, merge } from './edits';
import { find, put, revised, type Request, type Rules } from './rule';

export const archived = (
  document: Doc,
  outcome: Outcome,
  { actor, at }: Request,
): Change =>
  put(
    'document',
    derive(
      document,
      {
        status: 'done',
        folderId: archiveIdOf(document.managerId),
        outcome,
        doneAt: at,
        doneBy: actor.id,
      },
      at,
    ),
  );

function destination(request: Request, folderId: string): string {
  const { records, desk } = request;
  if (!records.get('folder', folderId)) {
    return inboxIdOf(desk);
  }
  if (find(request, 'folder', folderId).system === 'archive') {
    throw new Refusal(
      'forbidden',
      'Only a decision or a resolution puts a document in Archive',
    );
  }
  return folderId;
}

/** Status moves one way, so it follows from what has happened and is never a conflict. */
function advance(document: Doc, opened: boolean, at: string): Doc {
  let next = document;
  if (next.forwardedByAssistant && !next.forwardedAt) {
    next = derive(
      next,
      {
        forwardedAt: at,
        status: next.status === 'new' ? 'forwarded' : next.status,
      },
      at,
    );
  }
  if (opened && (next.status === 'new' || next.status === 'forwarded')) {
    next = derive(next, { openedAt: at, status: 'opened' }, at);
  }
  return next;
}

export const documentRules: Rules = {
  update(request) {
    const { actor, id, at } = request;
    const document = find(request, 'document', id);
    const byManager = actor.role === 'manager';
    const { status, folderId, ...others } = editsOf(
      request,
      documentSchema,
      byManager
        ? ['folderId', 'status']
        : ['folderId', 'status', 'forwardedByAssistant', 'note'],
    );
    if (status && status !== (byManager ? 'opened' : 'forwarded')) {
      throw new Refusal(
        'forbidden',
        `You may not set a document's status to ${status}`,
      );
    }
    const edits: Partial<Doc> = others;
    if (status === 'forwarded') {
      edits.forwardedByAssistant = true;
    }
    // A move that crosses with a decision loses to it quietly: the document stays in Archive.
    if (folderId && document.status !== 'done') {
      edits.folderId = destination(request, folderId);
    }
    return revised(
      'document',
      document,
      advance(merge(document, edits, at), status === 'opened', at),
    );
  },
};
