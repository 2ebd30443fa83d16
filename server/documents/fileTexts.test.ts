import { fileTextsSchema, MAX_TEXT_KEYS } from '../../src/domain/wire';
import { openOffice, type Office } from '../testing/office';

let office: Office;
beforeEach(async () => {
  office = await openOffice();
});
afterEach(() => office.close());

const pagesOf = (text: string) => [{ text, source: 'text' }];

async function loadRead(text: string, to?: string) {
  const { fileKey } = await office.load('approve', to);
  await office.org.db
    .updateTable('texts')
    .set({ body: JSON.stringify({ pages: pagesOf(text) }) })
    .where('key', '=', fileKey)
    .execute();
  return fileKey;
}

const ask = async (keys: string[]) =>
  fileTextsSchema.parse((await office.assistant.texts(keys)).body);

test("texts come in the order asked, and another desk's file looks like an unknown or unread one", async () => {
  const [one, two] = [await loadRead('One "1"'), await loadRead('Два')];
  const foreign = await loadRead('Secret', office.stranger.email);
  const { fileKey: unread } = await office.load();
  const unknown = 'a'.repeat(64);
  expect(await ask([two, foreign, unread, one, unknown, two])).toEqual({
    texts: [
      { fileKey: two, pages: pagesOf('Два') },
      { fileKey: one, pages: pagesOf('One "1"') },
    ],
    pending: [foreign, unread, unknown],
  });
  expect(await ask([foreign])).toEqual({ texts: [], pending: [foreign] });
});

test('a reply stops at 1 MB, but always holds one text', async () => {
  const [small, half, huge] = [
    await loadRead('Short'),
    await loadRead('я'.repeat(300_000)),
    await loadRead('x'.repeat(1_500_000)),
  ];
  const keysFor = async (keys: string[]) => {
    const { texts, pending } = await ask(keys);
    expect(pending).toEqual([]);
    return texts.map(({ fileKey }) => fileKey);
  };
  expect(await keysFor([half, small, huge])).toEqual([half, small]);
  expect(await keysFor([huge, small])).toEqual([huge]);
});

test('no keys, too many, or one that is no key are refused', async () => {
  const tooMany = Array<string>(MAX_TEXT_KEYS + 1).fill('a'.repeat(64));
  for (const keys of [[], tooMany, ['"']]) {
    expect((await office.manager.texts(keys)).status).toBe(400);
  }
});
