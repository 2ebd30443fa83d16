import { needsTranscript } from '../../src/domain/resolutions/transcript';
import { listRecords } from '../ledger/listRecords';
import { openMemoryOrganisation } from '../testing';
import { seedDemo } from './seedDemo';

test('the demo shows every purpose in both languages, and work at each stage', async () => {
  const org = await openMemoryOrganisation();
  await seedDemo(org);
  const documents = await listRecords(org.db, 'document');
  const folders = await listRecords(org.db, 'folder');
  const drafts = await listRecords(org.db, 'resolutionDraft');
  const resolutions = await listRecords(org.db, 'resolution');
  const now = new Date(org.now()).toISOString();
  await org.close();

  const kinds = (of: (document: (typeof documents)[number]) => unknown) =>
    new Set(documents.map(of)).size;
  expect(kinds(({ sha256 }) => sha256)).toBe(27);
  expect(kinds(each => each.purpose + /[а-я]/.test(each.title))).toBe(8);
  expect(kinds(({ status }) => status)).toBe(4);
  expect(kinds(({ folderId }) => folderId)).toBe(folders.length);
  expect(documents.filter(({ dueAt }) => dueAt && dueAt < now)).toHaveLength(3);
  expect(documents.some(({ pages = 0 }) => pages > 1)).toBe(true);
  expect(drafts).toHaveLength(1);
  expect(resolutions.filter(needsTranscript)).toMatchObject([
    { inkKey: expect.any(String) },
  ]);
  expect(resolutions.filter(({ audioKey }) => audioKey)).toMatchObject([
    { audioInfo: { ms: 4000 }, transcript: expect.any(String) },
  ]);
});
