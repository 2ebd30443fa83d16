import { concatBytes } from '@noble/hashes/utils.js';
import { fromBase64, toBase64 } from '../../src/services/base64';
import { randomBytes } from '../../src/services/crypto/webCrypto';
import type { DeviceServices } from '../../src/services/DeviceServices';
import type { SealedFiles } from '../../src/services/ports';
import { CHUNK_BYTES } from '../../src/services/storage/sealedFiles';
import { toUtf8 } from '../../src/services/utf8';

interface Clause {
  /** Resolves to what was seen, as plain data, so that it can come back from a browser. */
  run(device: DeviceServices, echoUrl: string): Promise<unknown>;
  expected: unknown;
}

const pattern = (length: number) =>
  Uint8Array.from({ length }, (_, at) => (at * 31 + (at >> 8)) % 256);

const same = (a: Uint8Array, b: Uint8Array) => toBase64(a) === toBase64(b);

const outcome = (work: Promise<unknown>) =>
  work.then(
    () => 'done',
    () => 'refused',
  );

async function save(files: SealedFiles, name: string, ...parts: Uint8Array[]) {
  const writer = await files.create(name);
  for (const part of parts) {
    await writer.append(part);
  }
  await writer.commit();
}

const SIZES = [0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1];

/** What the phone's services and the browser's must both do. Each clause starts on an empty device. */
export const CONTRACT: Record<string, Clause> = {
  'a store shows a write at once, keeps order, and outlives a reopening': {
    async run({ disk }) {
      const key = randomBytes(32);
      const first = await disk.open(key);
      const store = await first.openStore('records');
      const writes = [
        store.set('a', 'one'),
        store.set('a', 'Приказ 📄'),
        store.set('b', 'gone'),
        store.remove('b'),
      ];
      const atOnce = [store.get('a'), store.get('b') ?? null];
      await Promise.all(writes);
      await first.close();
      const second = await disk.open(key);
      const again = await second.openStore('records');
      const other = await second.openStore('outbox');
      return [atOnce, again.get('a'), again.get('b') ?? other.get('a') ?? null];
    },
    expected: [['Приказ 📄', null], 'Приказ 📄', null],
  },

  'files keep their size and bytes on either side of a chunk': {
    async run({ disk }) {
      const { files } = await disk.open(randomBytes(32));
      const seen = [];
      for (const size of SIZES) {
        await save(files, `f${size}`, pattern(size));
        const listed = (await files.list()).find(f => f.name === `f${size}`);
        seen.push([
          listed?.size,
          same(await files.read(`f${size}`), pattern(size)),
        ]);
      }
      return seen;
    },
    expected: SIZES.map(size => [size, true]),
  },

  'any range of a file can be read': {
    async run({ disk }) {
      const { files } = await disk.open(randomBytes(32));
      const bytes = pattern(2 * CHUNK_BYTES + 100);
      await save(files, 'f', bytes.subarray(0, 7), bytes.subarray(7));
      const ranges = [
        { start: 0, end: 5 },
        { start: CHUNK_BYTES - 3, end: 2 * CHUNK_BYTES + 3 },
        { start: CHUNK_BYTES, end: 2 * CHUNK_BYTES },
        { start: bytes.length - 2, end: bytes.length + 50 },
        { start: bytes.length + 1, end: bytes.length + 50 },
      ];
      return Promise.all(
        ranges.map(async range =>
          same(
            await files.read('f', range),
            bytes.slice(range.start, range.end),
          ),
        ),
      );
    },
    expected: [true, true, true, true, true],
  },

  'a file shows only once committed, and can be replaced and removed': {
    async run({ disk }) {
      const { files, texts } = await disk.open(randomBytes(32));
      const names = async () => (await files.list()).map(({ name }) => name);
      const unfinished = await files.create('half');
      await unfinished.append(pattern(CHUNK_BYTES + 1));
      await save(texts, 'apart', pattern(3));
      const before = await names();
      await unfinished.abort();
      await save(files, '../odd/имя', pattern(9));
      await save(files, '../odd/имя', pattern(2));
      const replaced = [await names(), (await files.read('../odd/имя')).length];
      await files.remove('../odd/имя');
      await files.remove('never there');
      return [before, replaced, await names(), await outcome(files.read('x'))];
    },
    expected: [[], [['../odd/имя'], 2], [], 'refused'],
  },

  'another key reads nothing': {
    async run({ disk }) {
      const ours = await disk.open(randomBytes(32));
      await (await ours.openStore('records')).set('title', 'Lease');
      await save(ours.files, 'f', pattern(9));
      const theirs = await disk.open(randomBytes(32));
      const title = await theirs.openStore('records').then(
        store => store.get('title'),
        () => undefined,
      );
      return [title ?? null, await outcome(theirs.files.read('f'))];
    },
    expected: [null, 'refused'],
  },

  'closed storage takes no writes, and an erase leaves no files': {
    async run({ disk }) {
      const key = randomBytes(32);
      const storage = await disk.open(key);
      const store = await storage.openStore('records');
      await save(storage.files, 'f', pattern(9));
      await save(storage.texts, 't', pattern(9));
      const writer = await storage.files.create('late');
      await storage.close();
      await disk.erase();
      const late = [
        await outcome(store.set('a', 'b')),
        await outcome(writer.commit()),
      ];
      const { files, texts } = await disk.open(key);
      return [late, await files.list(), await texts.list()];
    },
    expected: [['refused', 'refused'], [], []],
  },

  'the keychain keeps the last value until it is removed or cleared': {
    async run({ keychain }) {
      const read = async (name: string) => (await keychain.read(name)) ?? null;
      for (const value of ['one', 'two', 'three']) {
        await keychain.write('a', value);
        await keychain.write('b', value);
      }
      const written = await read('a');
      await keychain.remove('a');
      const removed = [await read('a'), await read('b')];
      await keychain.clear();
      return [written, removed, await read('b')];
    },
    expected: ['three', [null, 'three'], null],
  },

  'a hash made in steps is SHA-256': {
    async run({ createSha256 }) {
      const hash = createSha256();
      hash.update(toUtf8('a'));
      hash.update(toUtf8('-bc-').subarray(1, 3));
      return hash.hex();
    },
    expected:
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  },

  'a signature made in steps is DER that OpenSSL accepts': {
    async run({ signingKeys, sendBytes }, echoUrl) {
      const { publicKey, privateKey } = await signingKeys.create();
      const parts = [pattern(70_000), pattern(5)];
      const signing = signingKeys.start(privateKey);
      parts.forEach(part => signing.update(part));
      const headers = { publicKey, signature: await signing.finish() };
      const verify = async (body: Uint8Array) =>
        (
          await sendBytes({
            method: 'POST',
            url: `${echoUrl}/verify`,
            headers,
            body,
          })
        ).status;
      return [await verify(concatBytes(...parts)), await verify(pattern(5))];
    },
    expected: [200, 422],
  },

  'bytes travel unchanged, and only silence is an error': {
    async run({ sendBytes }, echoUrl) {
      const body = fromBase64(toBase64(pattern(100_000)));
      const reply = await sendBytes({
        method: 'POST',
        url: `${echoUrl}/echo`,
        headers: { 'Content-Type': 'audio/mp4' },
        body,
      });
      const get = (path: string) =>
        sendBytes({ method: 'GET', url: echoUrl + path, headers: {} });
      return [
        reply.headers['content-type'],
        same(reply.body, pattern(100_000)),
        (await get('/missing')).status,
        await outcome(get('/hang-up')),
      ];
    },
    expected: ['audio/mp4', true, 404, 'refused'],
  },
};
