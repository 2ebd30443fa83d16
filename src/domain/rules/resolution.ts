import { v5 as nameBasedId } from 'uuid';
import { fitsIn, shorten } from '../characters';
import {
  pointsOf,
  sameInstruction,
  saysSomething,
  summarise,
} from '../instruction';
import { LIMITS } from '../limits';
import type { Assignment } from '../records/assignment';
import {
  resolutionSchema,
  type Instruction,
  type Resolution,
} from '../records/resolution';
import { Refusal } from '../refusal';
import { archived } from './document';
import { derive, editsOf, merge } from './edits';
import {
  checkExecutors,
  drop,
  find,
  onlyAs,
  parse,
  provenance,
  put,
  stored,
  unchanged,
  type Request,
  type Rules,
} from './rule';

/** Every device and the server derive the same assignment ids from this. It never changes. */
const ASSIGNMENT_IDS = '6f1c2b0e-5d4a-4c8e-9b37-a2e0d1f4c958';

/** Brings the top-level fields in line with the points, and checks the whole. */
export function settled<T extends Instruction>(
  request: Request,
  instruction: T,
): T {
  const whole = { ...instruction, ...summarise(pointsOf(instruction)) };
  if (!saysSomething(whole)) {
    throw new Refusal('invalid', 'A resolution needs text, ink or audio');
  }
  if (
    !fitsIn(whole.text, LIMITS.text) ||
    whole.executorIds.length > LIMITS.executors
  ) {
    throw new Refusal(
      'invalid',
      `All points together may have ${LIMITS.text} characters and ${LIMITS.executors} executors`,
    );
  }
  checkExecutors(request, whole.executorIds);
  return whole;
}

function assignmentsOf(resolution: Resolution): Assignment[] {
  const {
    id,
    managerId,
    authorId,
    documentId,
    createdAt,
    inkKey,
    inkImageKey,
    audioKey,
    audioInfo,
  } = resolution;
  return pointsOf(resolution).flatMap(({ text, executorIds, dueAt }, index) => {
    // Never the document's title: an executor may not be allowed to see the document.
    const title =
      text
        .trim()
        .split(/[\r\n]/, 1)[0]
        ?.trim() ||
      resolution.untitled?.trim() ||
      `Resolution ${createdAt.slice(0, 10)}`;
    return [...new Set(executorIds)].map(executorId => ({
      id: nameBasedId(`${id}/${index}/${executorId}`, ASSIGNMENT_IDS),
      managerId,
      authorId,
      documentId,
      resolutionId: id,
      title: shorten(title, LIMITS.assignmentTitle),
      text,
      executorIds: [executorId],
      responsibleId: executorIds[0],
      dueAt,
      status: 'issued',
      comment: null,
      inkKey,
      inkImageKey,
      audioKey,
      audioInfo,
      createdAt,
      updatedAt: createdAt,
    }));
  });
}

export const resolutionRules: Rules = {
  create(request) {
    const { records, payload } = request;
    const given = parse(resolutionSchema, {
      ...payload,
      ...provenance(request),
      differsFromId: undefined,
      transcript: undefined,
      transcriptBy: undefined,
    });
    const document = find(request, 'document', given.documentId);
    onlyAs('manager', request, 'write a resolution');
    const resolution = settled(request, given);
    const changes = assignmentsOf(resolution).map(assignment =>
      put('assignment', assignment),
    );

    const { draftId } = resolution;
    if (draftId) {
      const rivals = records
        .children('resolution', document.id)
        .filter(other => other.draftId === draftId);
      const twin = rivals.find(other => sameInstruction(other, resolution));
      if (twin) {
        return unchanged(twin);
      }
      resolution.differsFromId = rivals.map(other => other.id).sort()[0];
      if (records.get('resolutionDraft', draftId)?.documentId === document.id) {
        changes.push(drop('resolutionDraft', draftId));
      }
    }
    if (document.purpose === 'review' && document.status !== 'done') {
      changes.push(archived(document, 'resolved', request));
    }
    return stored('resolution', resolution, changes);
  },

  update(request) {
    const { records, actor, id, at } = request;
    const before = find(request, 'resolution', id);
    onlyAs(
      'assistant',
      request,
      'add a transcript; a resolution itself never changes',
    );
    const after = merge(
      before,
      editsOf(request, resolutionSchema, ['transcript']),
      at,
    );
    if (after === before) {
      return unchanged(before);
    }
    const typed = { transcript: after.transcript, transcriptBy: actor.id };
    return stored(
      'resolution',
      { ...after, ...typed },
      records
        .children('assignment', id)
        .map(assignment => put('assignment', derive(assignment, typed, at))),
    );
  },
};
