import { officeRecords, PEOPLE } from '../../../test/support/officeRecords';
import { ENTITIES, type Entity } from '../entities';
import { opSchema, type Op } from '../outboxItem';
import { Refusal } from '../refusal';

const { manager, assistant } = PEOPLE;
const NEW: Record<Entity, object> = {
  user: {},
  contact: {},
  document: {},
  folder: { name: 'Urgent', icon: 'fire', colour: '#DC2626', position: 1 },
  annotation: { documentId: 'review', page: 1, type: 'stamp', geometry: {} },
  resolution: { documentId: 'review', text: 'Reply' },
  resolutionDraft: { documentId: 'review', text: 'Reply' },
  decision: { documentId: 'approve', kind: 'approved' },
  assignment: {
    documentId: 'review',
    title: 'Reply',
    executorIds: ['executor'],
  },
  template: { kind: 'resolution', name: 'Reply', body: 'Reply' },
  settings: { id: 'manager', hiddenButtons: [] },
};

/** One record of each entity, with the entity's name as its id. */
function furnished() {
  const office = officeRecords();
  for (const entity of [
    'folder',
    'annotation',
    'assignment',
    'template',
    'settings',
  ] as const) {
    office.send(manager, entity, 'create', { id: entity, ...NEW[entity] });
  }
  office.send(manager, 'resolution', 'create', {
    ...NEW.resolution,
    id: 'resolution',
    documentId: 'sign',
  });
  office.send(assistant, 'resolutionDraft', 'create', {
    ...NEW.resolutionDraft,
    id: 'resolutionDraft',
  });
  office.send(manager, 'annotation', 'create', {
    ...NEW.annotation,
    id: 'signature',
    type: 'signatureImage',
  });
  office.send(manager, 'decision', 'create', {
    id: 'decision',
    documentId: 'familiarise',
    kind: 'acknowledged',
  });
  return office;
}

/** The status for the manager, the assistant, an executor and an unrelated manager. */
const TABLE: [Entity, Op, object, string][] = [
  ['user', 'create', {}, '403 403 403 403'],
  [
    'user',
    'update',
    { id: 'manager', receiveOnlyForwarded: true },
    '200 403 404 404',
  ],
  ['user', 'update', { id: 'manager', role: 'assistant' }, '403 403 404 404'],
  [
    'user',
    'update',
    { id: 'assistant', receiveOnlyForwarded: true },
    '403 403 404 404',
  ],
  ['user', 'delete', { id: 'manager' }, '403 403 404 404'],
  ['contact', 'create', {}, '403 403 403 403'],
  ['contact', 'update', { id: 'executor', name: 'X' }, '403 403 403 403'],
  ['contact', 'delete', { id: 'executor' }, '403 403 403 403'],
  ['document', 'create', {}, '403 403 403 403'],
  [
    'document',
    'update',
    { id: 'review', folderId: 'folder' },
    '200 200 404 404',
  ],
  [
    'document',
    'update',
    { id: 'review', folderId: 'manager-archive' },
    '403 403 404 404',
  ],
  [
    'document',
    'update',
    { id: 'review', folderId: 'stranger-inbox' },
    '404 404 404 404',
  ],
  ['document', 'update', { id: 'review', status: 'opened' }, '200 403 404 404'],
  ['document', 'update', { id: 'review', status: 'done' }, '403 403 404 404'],
  [
    'document',
    'update',
    { id: 'review', forwardedByAssistant: true, note: 'Today' },
    '403 200 404 404',
  ],
  ['document', 'update', { id: 'review', title: 'Other' }, '403 403 404 404'],
  [
    'document',
    'update',
    { id: 'review', sha256: 'b'.repeat(64) },
    '403 403 404 404',
  ],
  ['document', 'delete', { id: 'review' }, '403 403 404 404'],
  ['decision', 'create', NEW.decision, '200 403 404 404'],
  [
    'decision',
    'create',
    { documentId: 'review', kind: 'acknowledged' },
    '200 200 404 404',
  ],
  [
    'decision',
    'create',
    { documentId: 'approve', kind: 'acknowledged' },
    '422 403 404 404',
  ],
  [
    'decision',
    'create',
    { documentId: 'sign', kind: 'signed' },
    '422 403 404 404',
  ],
  [
    'decision',
    'create',
    { documentId: 'familiarise', kind: 'acknowledged' },
    '409 409 404 404',
  ],
  ['decision', 'update', { id: 'decision', comment: 'X' }, '403 403 404 404'],
  ['decision', 'delete', { id: 'decision' }, '403 403 404 404'],
  ['resolution', 'create', NEW.resolution, '200 403 404 404'],
  [
    'resolution',
    'update',
    { id: 'resolution', transcript: 'Typed' },
    '403 200 404 404',
  ],
  [
    'resolution',
    'update',
    { id: 'resolution', text: 'Other' },
    '403 403 404 404',
  ],
  ['resolution', 'delete', { id: 'resolution' }, '403 403 404 404'],
  ['resolutionDraft', 'create', NEW.resolutionDraft, '403 200 404 404'],
  [
    'resolutionDraft',
    'update',
    { id: 'resolutionDraft', text: 'Other' },
    '403 200 404 404',
  ],
  [
    'resolutionDraft',
    'update',
    { id: 'resolutionDraft', status: 'returned', remark: 'No' },
    '200 403 404 404',
  ],
  ['resolutionDraft', 'delete', { id: 'resolutionDraft' }, '200 200 404 404'],
  ['folder', 'create', NEW.folder, '200 200 200 200'],
  ['folder', 'create', { ...NEW.folder, id: 'folder' }, '200 200 403 403'],
  ['folder', 'create', { ...NEW.folder, system: 'archive' }, '403 403 403 403'],
  ['folder', 'update', { id: 'folder', name: 'Board' }, '200 200 404 404'],
  [
    'folder',
    'update',
    { id: 'folder', name: 'x'.repeat(41) },
    '422 422 404 404',
  ],
  ['folder', 'update', { id: 'folder', colour: 'red' }, '422 422 404 404'],
  [
    'folder',
    'update',
    { id: 'folder', ownerManagerId: 'stranger' },
    '403 403 404 404',
  ],
  ['folder', 'update', { id: 'manager-inbox', name: 'In' }, '200 200 404 404'],
  [
    'folder',
    'update',
    { id: 'manager-archive', name: 'Old' },
    '403 403 404 404',
  ],
  ['folder', 'delete', { id: 'folder' }, '200 200 404 404'],
  ['folder', 'delete', { id: 'manager-inbox' }, '403 403 404 404'],
  ['annotation', 'create', NEW.annotation, '200 200 404 404'],
  [
    'annotation',
    'update',
    { id: 'annotation', text: 'Note' },
    '200 200 404 404',
  ],
  ['annotation', 'update', { id: 'signature', page: 2 }, '200 403 404 404'],
  ['annotation', 'delete', { id: 'annotation' }, '200 200 404 404'],
  ['annotation', 'delete', { id: 'signature' }, '200 403 404 404'],
  ['template', 'create', NEW.template, '200 200 200 200'],
  ['template', 'update', { id: 'template', body: 'Other' }, '200 200 404 404'],
  ['template', 'delete', { id: 'template' }, '200 200 404 404'],
  ['assignment', 'create', NEW.assignment, '200 200 404 404'],
  [
    'assignment',
    'create',
    { title: 'Reply', executorIds: [] },
    '422 422 422 422',
  ],
  [
    'assignment',
    'update',
    { id: 'assignment', status: 'done', comment: 'Sent' },
    '200 200 200 404',
  ],
  [
    'assignment',
    'update',
    { id: 'assignment', status: 'cancelled' },
    '200 200 403 404',
  ],
  [
    'assignment',
    'update',
    { id: 'assignment', dueAt: '2027-03-15' },
    '200 200 403 404',
  ],
  ['assignment', 'delete', { id: 'assignment' }, '403 403 403 404'],
  ['settings', 'create', NEW.settings, '200 403 403 403'],
  [
    'settings',
    'update',
    { id: 'assistant', hiddenButtons: ['endorse'] },
    '403 200 403 403',
  ],
  ['settings', 'delete', { id: 'manager' }, '403 404 404 404'],
];

test.each(TABLE)('%s %s %j answers %s', (entity, op, payload, expected) => {
  const statuses = Object.values(PEOPLE).map(actor => {
    try {
      furnished().send(actor, entity, op, payload);
      return 200;
    } catch (error) {
      return error instanceof Refusal ? error.status : error;
    }
  });
  expect(statuses.join(' ')).toBe(expected);
});

test('the table tries every entity and operation', () => {
  const tried = new Set(TABLE.map(([entity, op]) => `${entity} ${op}`));
  expect(tried.size).toBe(ENTITIES.length * opSchema.options.length);
});

test('authors and owners come from the actor, not the payload', () => {
  const forged = {
    authorId: 'manager',
    ownerId: 'manager',
    managerId: 'stranger',
  };
  const { send } = furnished();
  expect(
    send(assistant, 'annotation', 'create', { ...NEW.annotation, ...forged })
      .record,
  ).toMatchObject({ authorId: 'assistant', managerId: 'manager' });
  expect(
    send(assistant, 'template', 'create', { ...NEW.template, ...forged })
      .record,
  ).toMatchObject({ ownerId: 'assistant', managerId: 'manager' });
});
