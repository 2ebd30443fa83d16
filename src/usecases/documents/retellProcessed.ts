import type { Doc } from '../../domain/records/document';
import type { Workspace } from '../Workspace';
import { decisionIntent } from './decideDocument';

/** Answers a tap on a done document: the outbox refuses it, and says who closed it and when. */
export async function retellProcessed(workspace: Workspace, document: Doc) {
  if (workspace.records.get('document', document.id)?.status === 'done') {
    await workspace.outbox
      .submit([decisionIntent(document, 'acknowledge')])
      .catch(() => {});
  }
}
