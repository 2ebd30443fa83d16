import { archiveIdOf } from '../../src/domain/desk';
import { documentSchema } from '../../src/domain/records/document';
import { put } from '../../src/domain/rules/rule';
import { withdrawDocument } from '../documents/documents';
import { FOLDER, openOffice, type Office } from '../testing/office';

let office: Office;
beforeEach(async () => {
  office = await openOffice();
});
afterEach(() => office.close());

const idsOf = (records: { id: string }[] = []) => records.map(({ id }) => id);

test('a new device gets the waiting work before a long archive, and then everything', async () => {
  const { manager, assistant, executor } = office;
  const first = documentSchema.parse(await office.load());
  const archived = {
    status: 'done',
    folderId: archiveIdOf(manager.id),
  } as const;
  await office.org.ledger.write(writing =>
    writing.apply(
      Array.from({ length: 1100 }, (_, n) =>
        put('document', { ...first, ...archived, id: `old${n}` }),
      ),
    ),
  );
  const last = await office.load();
  await office.load('approve', office.stranger.email);
  await manager.push('folder', 'create', { ...FOLDER, id: 'urgent' });
  await manager.push('folder', 'create', {
    ...FOLDER,
    id: 'gone',
    name: 'Gone',
  });
  await manager.push('folder', 'delete', { id: 'gone' });
  await manager.push('document', 'update', { id: last.id, folderId: 'urgent' });
  await assistant.push('resolutionDraft', 'create', {
    id: 'draft',
    documentId: last.id,
    text: 'Reply',
  });
  const task = {
    title: 'Task',
    text: '"status":"done"',
    executorIds: [executor.id],
  };
  await manager.push('assignment', 'create', { ...task, id: 'open' });
  await manager.push('assignment', 'create', { ...task, id: 'closed' });
  await executor.push('assignment', 'update', { id: 'closed', status: 'done' });

  const [page] = await manager.pull('&first=open');
  expect(page).toMatchObject({ hasMore: true, deleted: [] });
  expect(idsOf(page?.users).sort()).toEqual([manager.id, assistant.id].sort());
  expect(page?.folders).toHaveLength(3);
  expect(idsOf(page?.documents).sort()).toEqual([first.id, last.id].sort());
  expect(idsOf(page?.resolutionDrafts)).toEqual(['draft']);
  expect(idsOf(page?.assignments)).toEqual(['open']);
  expect(page?.contacts).toHaveLength(4);

  await assistant.pull();
  expect(manager.records).toEqual(assistant.records);
  expect(await manager.ids('document')).toHaveLength(1102);
});

test('a desk that fits one page comes in one', async () => {
  await office.load();
  expect(await office.manager.pull('&first=open')).toHaveLength(1);
});

test('a device that lost its first cursor hears of what was withdrawn since', async () => {
  const { id } = await office.load();
  await withdrawDocument(office.org, id);
  const [page] = await office.manager.pull('&first=open');
  expect(page?.deleted).toEqual([{ entity: 'document', id }]);
});
