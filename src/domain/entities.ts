import type { z } from 'zod';
import { annotationSchema } from './records/annotation';
import { assignmentSchema } from './records/assignment';
import { decisionSchema, documentSchema } from './records/document';
import { folderSchema } from './records/folder';
import { contactSchema, userSchema } from './records/people';
import { resolutionDraftSchema, resolutionSchema } from './records/resolution';
import { settingsSchema } from './records/settings';
import { templateSchema } from './records/template';

export const recordSchemas = {
  user: userSchema,
  contact: contactSchema,
  folder: folderSchema,
  document: documentSchema,
  annotation: annotationSchema,
  resolution: resolutionSchema,
  resolutionDraft: resolutionDraftSchema,
  decision: decisionSchema,
  assignment: assignmentSchema,
  template: templateSchema,
  settings: settingsSchema,
};

export type Entity = keyof typeof recordSchemas;
export type Records = { [E in Entity]: z.infer<(typeof recordSchemas)[E]> };
export type AnyRecord = Records[Entity];

export const ENTITIES = Object.keys(recordSchemas) as Entity[];

export interface Ref {
  entity: Entity;
  id: string;
}

/** A record as it now is, or `null` once it is deleted. */
export type Change = {
  [E in Entity]: { entity: E; id: string; record: Records[E] | null };
}[Entity];

/** The one field by which each entity is looked up, besides its id. */
const PARENT_FIELD: { [E in Entity]: keyof Records[E] | null } = {
  user: 'managerId',
  contact: null,
  folder: 'ownerManagerId',
  document: 'folderId',
  annotation: 'documentId',
  resolution: 'documentId',
  resolutionDraft: 'documentId',
  decision: 'documentId',
  assignment: 'resolutionId',
  template: null,
  settings: null,
};

export function parentOf<E extends Entity>(
  entity: E,
  record: Records[E],
): string | null {
  const field = PARENT_FIELD[entity] as keyof Records[E] | null;
  return field === null
    ? null
    : ((record[field] as string | undefined) ?? null);
}

/** What the rules read. The server, the stand-in and the device each supply one. */
export interface RecordReader {
  get<E extends Entity>(entity: E, id: string): Records[E] | undefined;
  /** The records whose `parentOf` is `parentId`, in no set order. */
  children<E extends Entity>(
    entity: E,
    parentId: string,
  ): readonly Records[E][];
  /** Whether the record exists or once did. A device keeps no such history and answers true. */
  everExisted(entity: Entity, id: string): boolean;
}
