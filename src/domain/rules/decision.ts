import { actionsFor, DECISION_OF } from '../actions';
import { decisionSchema, type Doc } from '../records/document';
import { Refusal, type Processed } from '../refusal';
import { archived } from './document';
import { find, onlyAs, parse, provenance, stored, type Rules } from './rule';

export const processedOf = ({
  outcome,
  doneBy,
  doneAt,
}: Doc): Processed | undefined =>
  outcome && doneBy && doneAt ? { outcome, by: doneBy, at: doneAt } : undefined;

export const decisionRules: Rules = {
  create(request) {
    const { actor, payload } = request;
    const decision = parse(decisionSchema, {
      ...payload,
      ...provenance(request),
      userId: actor.id,
    });
    const document = find(request, 'document', decision.documentId);
    if (decision.kind !== 'acknowledged') {
      onlyAs('manager', request, 'approve, reject, endorse or sign');
    }
    if (document.status === 'done') {
      throw new Refusal(
        'already_processed',
        'Already processed on another device',
        processedOf(document),
      );
    }
    const fits = actionsFor(document.purpose, actor.role).some(
      action =>
        action !== 'resolution' && DECISION_OF[action] === decision.kind,
    );
    if (!fits) {
      throw new Refusal(
        actor.role === 'manager' ? 'invalid' : 'forbidden',
        `A document to ${document.purpose} cannot be ${decision.kind}`,
      );
    }
    const parts = [decision.signature, decision.certSerial];
    if (
      decision.kind === 'signed' ? !parts.every(Boolean) : parts.some(Boolean)
    ) {
      throw new Refusal(
        'invalid',
        'A signed decision, and no other, has a signature and a certSerial',
      );
    }
    return stored('decision', decision, [
      archived(document, decision.kind, request),
    ]);
  },
};
