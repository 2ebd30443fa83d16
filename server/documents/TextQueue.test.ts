import { statSync } from 'node:fs';
import { tinyPdf } from '../testing/tinyPdf';
import { openOffice, type Office } from '../testing/office';
import { loadDocument } from './loadDocument';
import { LEASE_MS, TextQueue } from './TextQueue';

const TEXT = { pages: [{ text: 'Letter', source: 'text' as const }] };
let office: Office;
let now: number;
const queues: TextQueue[] = [];

function queueWith(read: ConstructorParameters<typeof TextQueue>[1]) {
  const queue = new TextQueue(office.org, read, () => {});
  queues.push(queue);
  return queue;
}

async function textOf({ fileKey }: { fileKey: string }) {
  const reply = await office.manager.get(`/files/${fileKey}/text`);
  return reply.status === 200 ? reply.json() : reply.status;
}

beforeEach(async () => {
  now = Date.now();
  office = await openOffice({ now: () => now });
});
afterEach(async () => {
  await Promise.all(queues.splice(0).map(queue => queue.stop()));
  await office.close();
});

test('two servers read each file once, small ones first', async () => {
  const long = await loadDocument(office.org, tinyPdf('Long', 50), {
    manager: office.manager.email,
    number: '9',
    title: 'Long',
    sender: 'Legal',
    purpose: 'review',
  });
  const short = [await office.load(), await office.load()];
  expect(await textOf(long)).toBe(202);
  const sizes: number[] = [];
  const read = async (path: string) => {
    sizes.push(statSync(path).size);
    return TEXT;
  };
  await Promise.all([queueWith(read).wake(), queueWith(read).wake()]);
  expect(sizes).toHaveLength(3);
  expect(sizes[0]).toBe(short[0]?.size);
  expect(await Promise.all([long, ...short].map(textOf))).toEqual([
    TEXT,
    TEXT,
    TEXT,
  ]);
});

test('a stop hands the file back, with what OCR has read, for the next start', async () => {
  const document = await office.load();
  const first: TextQueue = queueWith(async (_path, signal, recognised = {}) => {
    recognised[0] = { text: 'First' };
    void first.stop();
    throw signal.reason;
  });
  await first.wake();
  expect(await textOf(document)).toBe(202);
  const read = jest.fn().mockResolvedValue(TEXT);
  await queueWith(read).wake();
  expect(read.mock.calls[0][2]).toEqual({ 0: { text: 'First' } });
  expect(await textOf(document)).toEqual(TEXT);
});

test('a file that fails three times is given up, and storage that is down is not counted', async () => {
  const document = await office.load();
  const read = jest.fn().mockRejectedValue(new Error('Crashed'));
  const queue = queueWith(read);
  async function rounds(count: number) {
    for (let round = 0; round < count; round++) {
      await queue.wake();
      now += LEASE_MS;
    }
  }
  const down = jest
    .spyOn(office.org.blobs, 'withFile')
    .mockRejectedValue(new Error('Down'));
  await rounds(5);
  down.mockRestore();
  expect(await textOf(document)).toBe(202);
  await rounds(5);
  expect(read).toHaveBeenCalledTimes(3);
  expect(await textOf(document)).toEqual({ pages: [] });
});

test('a long scan is not given up while each attempt reads more of it', async () => {
  const document = await office.load();
  const queue = queueWith(async (_path, _signal, recognised = {}) => {
    const next = Object.keys(recognised).length;
    if (next < 5) {
      recognised[next] = { text: 'Page' };
      throw new Error('Crashed');
    }
    return TEXT;
  });
  for (let round = 0; round < 6; round++) {
    await queue.wake();
    now += LEASE_MS;
  }
  expect(await textOf(document)).toEqual(TEXT);
});
