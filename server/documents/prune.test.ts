import { buffer } from 'node:stream/consumers';
import { FOLDER, openOffice, type Office } from '../testing/office';
import { withdrawDocument } from './documents';
import { loadDocument } from './loadDocument';
import { prune, RECEIPT_MS } from './prune';

let office: Office;
let now: number;
beforeEach(async () => {
  now = Date.now();
  office = await openOffice({ now: () => now });
});
afterEach(() => office.close());

const loadAgain = (pdf: Uint8Array) =>
  loadDocument(office.org, pdf, {
    manager: office.manager.email,
    number: '9',
    title: 'Again',
    sender: 'Legal',
    purpose: 'review',
  });

async function withdrawn() {
  const document = await office.load();
  await withdrawDocument(office.org, document.id);
  return document;
}

const isStored = (key: string) =>
  office.org.blobs
    .read(key)
    .then(buffer)
    .then(
      () => true,
      () => false,
    );

function pruneAfterNextStoring() {
  const { org } = office;
  const { add } = org.blobs;
  jest.spyOn(org.blobs, 'add').mockImplementationOnce(async chunks => {
    const blob = await add(chunks);
    await prune(org);
    return blob;
  });
}

test('only a withdrawn PDF that nothing else names is deleted, with its text', async () => {
  const { org, manager } = office;
  const [gone, shared, attached] = [
    await withdrawn(),
    await withdrawn(),
    await withdrawn(),
  ];
  await loadAgain(shared.pdf);
  await manager.upload(attached.pdf, 'application/pdf');
  const unsent = String((await manager.upload('spoken words')).body.mediaKey);
  const keys = [gone.fileKey, shared.fileKey, attached.fileKey, unsent];
  const pruned = { files: 1, bytes: gone.size, receipts: 0 };

  expect(await prune(org, { dryRun: true })).toEqual(pruned);
  expect(await isStored(gone.fileKey)).toBe(true);
  expect(await prune(org)).toEqual(pruned);
  expect(await Promise.all(keys.map(isStored))).toEqual([
    false,
    true,
    true,
    true,
  ]);
  expect(
    await org.db.selectFrom('texts').select('key').execute(),
  ).not.toContainEqual({ key: gone.fileKey });

  await loadAgain(gone.pdf);
  expect((await prune(org)).files).toBe(0);
  expect(await manager.statusOf(`/files/${gone.fileKey}`)).toBe(200);
});

test('a load whose file is pruned under it fails, and records nothing', async () => {
  const { manager } = office;
  const { pdf } = await withdrawn();
  pruneAfterNextStoring();
  await expect(loadAgain(pdf)).rejects.toThrow(
    'pruned while it was being stored',
  );
  expect(await manager.ids('document')).toEqual([]);
});

test('a file is deleted once, so a later prune cannot take it from a new load', async () => {
  const { org } = office;
  const { pdf, fileKey } = await withdrawn();
  await prune(org);
  now += RECEIPT_MS;
  pruneAfterNextStoring();
  await loadAgain(pdf);
  expect(await isStored(fileKey)).toBe(true);
});

test('a prune that is cut short is finished by the next, however late', async () => {
  const { org } = office;
  const { fileKey } = await withdrawn();
  jest.spyOn(org.blobs, 'remove').mockRejectedValueOnce(new Error('Down'));
  await expect(prune(org)).rejects.toThrow('Down');
  now += RECEIPT_MS;
  await prune(org);
  expect(await isStored(fileKey)).toBe(false);
});

test('a receipt is kept for half a year, counted from the first prune if it has no time', async () => {
  const { org, manager } = office;
  await manager.push('folder', 'create', FOLDER, 'undated');
  await org.db.updateTable('receipts').set({ at: null }).execute();
  await manager.push('folder', 'create', FOLDER, 'dated');
  const counts = [];
  for (const step of [RECEIPT_MS, 1, RECEIPT_MS]) {
    now += step;
    counts.push((await prune(org)).receipts);
  }
  expect(counts).toEqual([0, 1, 1]);
  expect(await org.db.selectFrom('receipts').selectAll().execute()).toEqual([]);
});
