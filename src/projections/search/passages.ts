import { pointsOf } from '../../domain/instruction';
import type { Assignment } from '../../domain/records/assignment';
import type { Doc } from '../../domain/records/document';
import type { RecordView } from '../../repositories/RecordView';

export type PassageSource =
  | 'resolution'
  | 'transcript'
  | 'executors'
  | 'comment'
  | 'annotation'
  | 'note'
  | 'draft'
  | 'assignment';

/** Some of the users' own words, and where they are from. */
export interface Passage {
  source: PassageSource;
  text: string;
  recordId: string;
  page?: number;
}

const NONE: readonly Assignment[] = [];
const grouped = new WeakMap<readonly Assignment[], Map<string, Assignment[]>>();

export function assignmentsOn(
  records: RecordView,
  documentId: string,
): readonly Assignment[] {
  const all = records.all('assignment');
  let groups = grouped.get(all);
  if (!groups) {
    groups = new Map();
    for (const assignment of all) {
      const id = assignment.documentId;
      if (id && !groups.get(id)?.push(assignment)) {
        groups.set(id, [assignment]);
      }
    }
    grouped.set(all, groups);
  }
  return groups.get(documentId) ?? NONE;
}

type Text = string | null | undefined;

const from = (
  recordId: string,
  source: PassageSource,
  texts: readonly Text[],
  page?: number,
) =>
  texts.flatMap((text): Passage | [] =>
    text ? { source, text, recordId, page } : [],
  );

const namesOf = (records: RecordView, ids: readonly string[]) =>
  ids.flatMap(id => records.get('contact', id)?.name ?? []).join(', ');

/** Records come in no set order, and an entry's print must not depend on it. */
const byId = <T extends { id: string }>(list: readonly T[]) =>
  [...list].sort((a, b) => (a.id < b.id ? -1 : 1));

/** All but the title. */
export const assignmentPassages = (
  records: RecordView,
  assignment: Assignment,
): Passage[] => [
  ...from(assignment.id, 'assignment', [assignment.text]),
  ...from(assignment.id, 'transcript', [assignment.transcript]),
  ...from(assignment.id, 'executors', [
    namesOf(records, assignment.executorIds),
  ]),
  ...from(assignment.id, 'comment', [assignment.comment]),
];

export const documentPassages = (
  records: RecordView,
  { id, note }: Doc,
): Passage[] => [
  ...byId(records.children('resolution', id)).flatMap(resolution => [
    ...from(
      resolution.id,
      'resolution',
      pointsOf(resolution).map(({ text }) => text),
    ),
    ...from(resolution.id, 'transcript', [resolution.transcript]),
    ...from(resolution.id, 'executors', [
      namesOf(records, resolution.executorIds),
    ]),
  ]),
  ...byId(records.children('decision', id)).flatMap(decision =>
    from(decision.id, 'comment', [decision.comment]),
  ),
  ...byId(records.children('annotation', id)).flatMap(annotation =>
    from(
      annotation.id,
      'annotation',
      [annotation.text, annotation.quote],
      annotation.page,
    ),
  ),
  ...from(id, 'note', [note]),
  ...byId(records.children('resolutionDraft', id)).flatMap(draft => [
    ...from(draft.id, 'draft', [
      ...pointsOf(draft).map(({ text }) => text),
      namesOf(records, draft.executorIds),
    ]),
    ...from(draft.id, 'comment', [draft.remark]),
  ]),
  ...byId(assignmentsOn(records, id)).flatMap(assignment => [
    ...assignmentPassages(records, assignment),
    ...from(assignment.id, 'assignment', [assignment.title]),
  ]),
];
