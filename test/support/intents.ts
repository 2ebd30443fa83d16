import { randomUUID } from 'node:crypto';
import type { Entity } from '../../src/domain/entities';
import type { Intent } from '../../src/usecases/Workspace';

export const create = (entity: Entity, fields: object): Intent => ({
  entity,
  op: 'create',
  payload: { id: randomUUID(), ...fields },
});

export const update = (entity: Entity, id: string, fields: object): Intent => ({
  entity,
  op: 'update',
  payload: { id, ...fields },
});

export const approval = (documentId: string, comment?: string) =>
  create('decision', { documentId, kind: 'approved', comment });

export const newFolder = (name: string) =>
  create('folder', { name, icon: 'fire', colour: '#DC2626', position: 1 });

export const mark = (documentId: string, fields: object = {}) =>
  create('annotation', {
    documentId,
    page: 1,
    type: 'ink',
    geometry: {},
    ...fields,
  });
