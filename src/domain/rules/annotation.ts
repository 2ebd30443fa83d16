import type { Actor } from '../desk';
import { annotationSchema, type Annotation } from '../records/annotation';
import { Refusal } from '../refusal';
import { editsOf, merge } from './edits';
import {
  find,
  parse,
  provenance,
  remove,
  revised,
  stored,
  type Request,
  type Rules,
} from './rule';

/** The desk shares its marks, but an assistant may not touch the manager's signature image. */
export const mayChangeAnnotation = (
  actor: Actor,
  annotation: Annotation,
): boolean =>
  actor.role === 'manager' ||
  annotation.type !== 'signatureImage' ||
  annotation.authorId === actor.id;

function guard({ actor }: Request, annotation: Annotation): void {
  if (!mayChangeAnnotation(actor, annotation)) {
    throw new Refusal(
      'forbidden',
      "Only the manager may change the manager's signature image",
    );
  }
}

export const annotationRules: Rules = {
  create(request) {
    const annotation = parse(annotationSchema, {
      ...request.payload,
      ...provenance(request),
    });
    find(request, 'document', annotation.documentId);
    return stored('annotation', annotation);
  },

  update(request) {
    const annotation = find(request, 'annotation', request.id);
    guard(request, annotation);
    const edits = editsOf(request, annotationSchema, [
      'page',
      'geometry',
      'text',
    ]);
    return revised(
      'annotation',
      annotation,
      merge(annotation, edits, request.at),
    );
  },

  delete: request =>
    remove(request, 'annotation', annotation => {
      guard(request, annotation);
      return [];
    }),
};
