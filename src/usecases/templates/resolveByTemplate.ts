import { summarise } from '../../domain/instruction';
import type { Doc } from '../../domain/records/document';
import type { Filled } from '../../domain/templates/applyTemplate';
import type { BatchReport } from '../documents/batch';
import { submitBatch } from '../documents/submitBatch';
import { resolutionIntent } from '../resolutions/issueResolution';
import type { Workspace } from '../Workspace';
import { noteTemplateUse } from './noteTemplateUse';

/** Issues a template on each review document for which `fill` leaves nothing missing. */
export async function resolveByTemplate(
  workspace: Workspace,
  templateId: string,
  documents: readonly Doc[],
  fill: (document: Doc) => Filled,
): Promise<BatchReport> {
  const report = await submitBatch(
    workspace,
    documents,
    document =>
      document.purpose !== 'review'
        ? 'notForReview'
        : fill(document).gap && 'needsResolution',
    document =>
      resolutionIntent({
        documentId: document.id,
        ...summarise(fill(document).points),
      }),
  );
  noteTemplateUse(
    workspace,
    templateId,
    report.done.map(document => document.sender),
  );
  return report;
}
