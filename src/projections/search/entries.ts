import { endOfDay } from 'date-fns/endOfDay';
import { startOf } from '../../domain/due';
import type { Assignment } from '../../domain/records/assignment';
import type { Doc } from '../../domain/records/document';
import { hashOf } from '../../repositories/hashOf';
import type { RecordView } from '../../repositories/RecordView';
import { assignmentPassages, documentPassages, type Passage } from './passages';
import type { Entry } from './store/entry';

/** A document's entry has the document's id. No record's id has a colon. */
const ASSIGNMENT = 'assignment:';

export const entryIdOfAssignment = (id: string): string => ASSIGNMENT + id;

export const assignmentIdIn = (entryId: string): string | undefined =>
  entryId.startsWith(ASSIGNMENT) ? entryId.slice(ASSIGNMENT.length) : undefined;

type Heading = Pick<Entry, 'id' | 'number' | 'receivedAt' | 'dueAt' | 'facets'>;

function toEntry(
  heading: Heading,
  title: string,
  sender: string,
  passages: Passage[],
): Entry {
  const own = Array.from(new Set(passages.map(({ text }) => text)));
  const links = Array.from(new Set(passages.map(({ recordId }) => recordId)));
  const { number, receivedAt, dueAt } = heading;
  return {
    ...heading,
    fields: [[title], [sender], own, []],
    links,
    print: hashOf(
      [number, receivedAt, dueAt, title, sender, ...own, ...links].join('\n'),
    ),
  };
}

function documentEntry(
  records: RecordView,
  document: Doc,
  hasText: boolean,
): Entry {
  const { id, number, purpose, status, folderId, forwardedByAssistant } =
    document;
  return toEntry(
    {
      id,
      number,
      receivedAt: Date.parse(document.receivedAt),
      dueAt: document.dueAt ? Date.parse(document.dueAt) : null,
      facets: {
        kind: 'document',
        purpose,
        status,
        folderId,
        forwardedByAssistant,
        hasText,
      },
    },
    document.title,
    document.sender,
    documentPassages(records, document),
  );
}

const isOnDocument = (records: RecordView, { documentId }: Assignment) =>
  !!documentId && !!records.get('document', documentId);

function assignmentEntry(records: RecordView, assignment: Assignment): Entry {
  const { id, status, dueAt, createdAt, updatedAt } = assignment;
  return toEntry(
    {
      id: entryIdOfAssignment(id),
      number: '',
      receivedAt: Date.parse(createdAt ?? updatedAt),
      dueAt: dueAt ? endOfDay(startOf(dueAt)).getTime() : null,
      facets: {
        kind: 'assignment',
        finished: status === 'done' || status === 'cancelled',
        onDocument: isOnDocument(records, assignment),
      },
    },
    assignment.title,
    records.get('contact', assignment.authorId)?.name ?? '',
    assignmentPassages(records, assignment),
  );
}

/**
 * What the index should hold under an id, but for the text of its pages. An assignment from a
 * resolution on one of the desk's documents is found through that document, and any other as itself.
 */
export function entryOf(
  records: RecordView,
  id: string,
  hasText: boolean,
): Entry | undefined {
  const assignmentId = assignmentIdIn(id);
  if (assignmentId === undefined) {
    const document = records.get('document', id);
    return document && documentEntry(records, document, hasText);
  }
  const assignment = records.get('assignment', assignmentId);
  return assignment &&
    !(assignment.resolutionId && isOnDocument(records, assignment))
    ? assignmentEntry(records, assignment)
    : undefined;
}
