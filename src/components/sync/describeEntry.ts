import type { TFunction } from 'i18next';
import { decisionKindSchema } from '../../domain/records/document';
import type { Entry, Problem } from '../../repositories/outboxFile';
import { hasFailed } from '../../sync/entries';
import { RETRY_MS } from '../../sync/timing';

/** What the user did. */
export function whatOf({ entity, op, payload }: Entry, t: TFunction): string {
  switch (entity) {
    case 'decision':
      return t(`documents.result.${decisionKindSchema.parse(payload.kind)}`);
    case 'resolution':
      return t(
        op === 'create' ? 'documents.result.resolved' : 'sync.what.transcript',
      );
    case 'document':
      if (payload.forwardedByAssistant || payload.status === 'forwarded') {
        return t('documents.result.forwarded');
      }
      return t(payload.folderId ? 'sync.what.moved' : 'sync.what.note');
    case 'user':
    case 'contact':
    case 'settings':
      return t('sync.what.settings');
    default:
      return t(`sync.what.${entity}.${op}`);
  }
}

/** The user's own words in the item, so that they can be read even if it is never accepted. */
export const wordsOf = ({ payload }: Entry) =>
  ['comment', 'text', 'note', 'transcript', 'remark', 'body']
    .map(field => payload[field])
    .find((value): value is string => typeof value === 'string' && !!value);

function reasonOf(problem: Problem, t: TFunction): string {
  if (problem.kind !== 'refused') {
    return t(`sync.why.${problem.kind}`);
  }
  switch (problem.code) {
    case 'not_found':
      return t('sync.why.notFound');
    case 'forbidden':
      return t('sync.why.forbidden');
    case 'too_large':
      return t('sync.why.tooLarge');
    case 'other_desk':
      return t('sync.why.otherDesk');
    default:
      return t('sync.why.refused', { message: problem.message });
  }
}

export type Wait = 'soon' | 'offline' | 'inLine';

/** Why it has not gone yet. */
export function whyOf(entry: Entry, wait: Wait, t: TFunction): string {
  if (!entry.problem) {
    return t(`sync.why.${wait}`);
  }
  const reason = reasonOf(entry.problem, t);
  return hasFailed(entry)
    ? reason
    : t('sync.why.again', {
        reason,
        attempt: entry.attempts + 1,
        of: RETRY_MS.length + 1,
      });
}
