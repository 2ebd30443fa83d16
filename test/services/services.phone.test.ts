import { DeviceEventEmitter, Platform } from 'react-native';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { randomBytes } from '../../src/services/crypto/webCrypto';
import { DiskFullError } from '../../src/services/ports';
import { safeFileName } from '../../src/services/sharedContent';
import { shareFile } from '../../src/services/shareFile';
import {
  BLOCK_BYTES,
  CHUNK_BYTES,
} from '../../src/services/storage/sealedFiles';
import { takeTempFile, writeTempFile } from '../../src/services/tempFiles';
import { fromUtf8, toUtf8 } from '../../src/services/utf8';
import {
  everythingStored,
  handset,
  killAtChange,
  resetHandset,
} from '../phone/fakes/handset';
import { closeMmkv } from '../phone/fakes/mmkv';
import { moveAppTo } from '../phone/fakes/appState';
import { setConnected } from '../phone/fakes/netInfo';
import { CONTRACT } from './contract';
import { startEchoServer } from './echoServer';

const device = createDeviceServices();
let echo: Awaited<ReturnType<typeof startEchoServer>>;

beforeAll(async () => {
  echo = await startEchoServer();
});
afterAll(() => echo.stop());
beforeEach(() => {
  resetHandset();
  closeMmkv();
});

test.each(Object.entries(CONTRACT))('%s', async (_, { run, expected }) => {
  expect(await run(device, echo.url)).toEqual(expected);
});

test('a keychain write that is cut short leaves the old value or the new', async () => {
  for (let step = 0; step < 3; step++) {
    await device.keychain.write('count', 'old');
    killAtChange(step);
    await device.keychain.write('count', 'new').catch(() => undefined);
    killAtChange(Infinity);
    expect(await device.keychain.read('count')).toMatch(/^(old|new)$/);
  }
  expect([...handset.keychain.values()]).not.toContainEqual(
    expect.not.objectContaining({
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    }),
  );
});

test('a full disk is reported, and the old value stays', async () => {
  const storage = await device.disk.open(randomBytes(32));
  const store = await storage.openStore('outbox');
  await store.set('items', 'old');
  handset.diskFull = true;
  await expect(store.set('items', 'new')).rejects.toThrow(DiskFullError);
  expect(store.get('items')).toBe('old');
  const writer = await storage.files.create('clip');
  await expect(writer.commit()).rejects.toThrow(DiskFullError);
  await expect(store.remove('items')).rejects.toThrow(DiskFullError);
});

test('a disk that fills in the middle of a file is reported', async () => {
  const { files } = await device.disk.open(randomBytes(32));
  const writer = await files.create('pdf');
  await writer.append(new Uint8Array(CHUNK_BYTES + 1));
  handset.diskFull = true;
  await expect(writer.commit()).rejects.toThrow(DiskFullError);
});

test('a value is written to the store once', async () => {
  const storage = await device.disk.open(randomBytes(32));
  const store = await storage.openStore('outbox');
  handset.beforeChange = jest.fn();
  await store.set('items', 'new');
  expect(handset.beforeChange).toHaveBeenCalledTimes(1);
});

test('a transfer leaves no listener that would keep its bytes in memory', async () => {
  for (const path of ['/', '/hang-up']) {
    await device
      .sendBytes({ method: 'GET', url: echo.url + path, headers: {} })
      .catch(() => undefined);
  }
  const left = ['Progress', 'Progress-upload', 'State', 'Expire', 'ServerPush']
    .map(event => `ReactNativeBlobUtil${event}`)
    .filter(event => DeviceEventEmitter.listenerCount(event) > 0);
  expect(left).toEqual([]);
});

test('a network that came back in the background is noticed on return', () => {
  setConnected(false);
  moveAppTo('background');
  setConnected(true, { unannounced: true });
  expect(device.connected.current()).toBe(false);
  moveAppTo('active');
  expect(device.connected.current()).toBe(true);
});

test('text is decoded from its own part of a buffer', () => {
  expect(fromUtf8(toUtf8('<Приказ 🖊>').subarray(1, -1))).toBe('Приказ 🖊');
});

test('a file that has lost its last chunk does not read as a shorter file', async () => {
  const { files } = await device.disk.open(randomBytes(32));
  const writer = await files.create('pdf');
  await writer.append(new Uint8Array(CHUNK_BYTES + 1));
  await writer.commit();
  const [path, stored] = [...handset.files].at(-1)!;
  handset.files.set(path, stored.subarray(0, BLOCK_BYTES));
  await expect(files.read('pdf')).rejects.toThrow();
});

test('a plain file is gone once it is taken, or at the next start', async () => {
  const taken = await writeTempFile(toUtf8('first clip'), 'm4a');
  await writeTempFile(toUtf8('second clip'), 'm4a');
  expect(await takeTempFile(`file://${taken}`)).toEqual(toUtf8('first clip'));
  expect(everythingStored()).not.toContain('first clip');
  await device.disk.sweep();
  expect(everythingStored()).not.toContain('second clip');
});

test.each([false, true])(
  'a shared copy is removed once the other app has had it (cancelled: %s)',
  async cancelled => {
    jest.useFakeTimers();
    handset.shareCancelled = cancelled;
    await shareFile(
      async write => {
        await write(toUtf8('%PDF '));
        await write(toUtf8('lease'));
      },
      'Приказ 01-15/2347.pdf',
      'application/pdf',
    );
    const [{ path, bytes } = {}] = handset.shared;
    expect(path).toMatch(/\/Приказ 01-15-2347\.pdf$/);
    expect(String(bytes)).toBe('%PDF lease');
    expect(handset.files.has(path!)).toBe(Platform.OS === 'android');
    await jest.runAllTimersAsync();
    jest.useRealTimers();
    expect(handset.files.has(path!)).toBe(false);
  },
);

test.each([
  ['../../etc/passwd.pdf', '-..-etc-passwd.pdf'],
  ['.pdf', 'document.pdf'],
  ['a\nb?.zip', 'a-b-.zip'],
  [`${'я'.repeat(300)}.pdf`, `${'я'.repeat(60)}.pdf`],
])('the name %j is shared as a plain file name', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});
