import {
  instructionSchema,
  resolutionDraftSchema,
} from '../records/resolution';
import { Refusal } from '../refusal';
import { editsOf, merge } from './edits';
import { settled } from './resolution';
import {
  find,
  onlyAs,
  parse,
  provenance,
  remove,
  revised,
  stored,
  type Rules,
} from './rule';

const CONTENT = instructionSchema.keyof().options;

export const resolutionDraftRules: Rules = {
  create(request) {
    const draft = parse(resolutionDraftSchema, {
      ...request.payload,
      ...provenance(request),
      status: 'submitted',
      remark: undefined,
    });
    find(request, 'document', draft.documentId);
    onlyAs('assistant', request, 'prepare a draft');
    return stored('resolutionDraft', settled(request, draft));
  },

  /** The manager's edit returns the draft, and the assistant's submits it again. */
  update(request) {
    const draft = find(request, 'resolutionDraft', request.id);
    const byManager = request.actor.role === 'manager';
    const status = byManager ? 'returned' : 'submitted';
    const edits = editsOf(
      request,
      resolutionDraftSchema,
      byManager ? ['status', 'remark'] : ['status', ...CONTENT],
    );
    if (edits.status && edits.status !== status) {
      throw new Refusal(
        'forbidden',
        `You may not set a draft's status to ${edits.status}`,
      );
    }
    const merged = merge(draft, { ...edits, status }, request.at);
    return revised(
      'resolutionDraft',
      draft,
      merged === draft ? draft : settled(request, merged),
    );
  },

  delete: request => remove(request, 'resolutionDraft'),
};
