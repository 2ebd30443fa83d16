import { openDesk, type Desk, type DeskDevice } from '../../test/support/desk';
import {
  approval,
  create,
  newFolder,
  update,
} from '../../test/support/intents';
import { HttpError } from '../api/SyncApi';
import { inboxIdOf } from '../domain/desk';
import { DiskFullError } from '../services/ports';
import { HOLD_MS } from './timing';

const HOUR = 3_600_000;

let desk: Desk;
let phone: DeskDevice;
beforeEach(async () => {
  desk = await openDesk();
  phone = desk.manager;
});

const outbox = () => phone.workspace.outbox;
const summary = () => phone.workspace.sync.summary.current();
const shown = (id: string) => phone.workspace.records.get('document', id);
const decisions = () => desk.server.records.all('decision');

describe('hold and undo', () => {
  test('Undo after 4 s puts the document back, and the server never hears of it', async () => {
    const document = await desk.load();
    const push = jest.spyOn(phone.api, 'push');
    const ids = await outbox().submit([approval(document.id)], { hold: true });
    expect(shown(document.id)?.status).toBe('done');
    expect(outbox().closes(document.id)).toBe(true);
    await desk.clock.advance(4000);
    await desk.settle();

    expect(await outbox().undo(ids)).toBe(true);
    await phone.restart();
    await desk.clock.advance(HOUR);
    expect(shown(document.id)).toEqual(document);
    expect(push).not.toHaveBeenCalled();
  });

  test.each([
    ['five seconds pass', () => desk.clock.advance(HOLD_MS)],
    ['the app goes to the background', () => phone.foreground.set(false)],
    ['the app is killed and starts again', () => phone.restart()],
  ])('a held decision is sent when %s', async (_, happen) => {
    const { id } = await desk.load();
    const ids = await outbox().submit([approval(id)], { hold: true });
    await happen();
    await desk.clock.advance(0);
    expect(decisions()).toHaveLength(1);
    expect(await outbox().undo(ids)).toBe(false);
  });

  test('what was never sent can be undone at any time, but for a signature', async () => {
    const letter = await desk.load();
    const order = await desk.load({ purpose: 'sign' });
    phone.api.force('offline');
    const approved = await outbox().submit([approval(letter.id)]);
    const signed = await outbox().submit([
      create('decision', {
        documentId: order.id,
        kind: 'signed',
        signature: 'AAAA',
        certSerial: '01',
      }),
    ]);
    await desk.clock.advance(HOUR);
    await phone.restart();
    expect(await outbox().undo([...approved, ...signed])).toBe(false);
    expect(await outbox().undo(approved)).toBe(true);
    expect(summary().pending).toBe(1);
  });

  test('after a push with no reply only that item is past undoing, also after a restart', async () => {
    const documents = [await desk.load(), await desk.load()];
    jest.spyOn(phone.api, 'push').mockRejectedValue(new Error('No reply'));
    const [first = '', second = ''] = await outbox().submit(
      documents.map(({ id }) => approval(id)),
    );
    await desk.clock.advance(0);
    phone.goOffline();
    await phone.restart();
    expect(await outbox().undo([first])).toBe(false);
    expect(await outbox().undo([second])).toBe(true);
  });
});

describe('retries', () => {
  test('they come at 5 s, 30 s and 2 min, with the whole queue waiting in order', async () => {
    const start = desk.clock.now();
    const tried: unknown[] = [];
    const push = jest.spyOn(phone.api, 'push').mockImplementation(item => {
      tried.push([(desk.clock.now() - start) / 1000, item.payload.name]);
      throw new HttpError(503, { error: 'unavailable', message: '' });
    });
    const [first = ''] = await outbox().submit([
      newFolder('A'),
      newFolder('B'),
    ]);
    await desk.clock.advance(HOUR);
    expect(tried).toEqual([0, 5, 35, 155].map(second => [second, 'A']));
    expect(summary()).toMatchObject({ failed: true, pending: 2 });

    push.mockRestore();
    outbox().retry(first);
    await desk.clock.advance(0);
    expect(summary()).toMatchObject({ failed: false, pending: 0 });
    expect(desk.server.records.all('folder').map(({ name }) => name)).toEqual([
      'Inbox',
      'Archive',
      'A',
      'B',
    ]);
  });

  test('time offline uses none, and opening a document is not counted', async () => {
    const { id } = await desk.load({ purpose: 'review' });
    phone.goOffline();
    const audioKey = await phone.workspace.files.saveMedia(
      Buffer.from('voice'),
      'audio/aac',
    );
    const executorIds = ['A', 'B', 'C'].map(n => desk.server.addContact(n).id);
    await outbox().submit([update('document', id, { status: 'opened' })]);
    await outbox().submit([
      create('resolution', { documentId: id, audioKey, executorIds }),
    ]);
    await desk.clock.advance(10 * HOUR);
    expect(summary()).toMatchObject({
      online: false,
      pending: 1,
      failed: false,
    });

    await phone.goOnline();
    await desk.settle();
    const { records, files } = desk.assistant.workspace;
    expect(summary()).toMatchObject({ online: true, pending: 0 });
    expect(records.all('assignment')).toHaveLength(3);
    expect(await files.readMedia(audioKey)).toEqual(
      new Uint8Array(Buffer.from('voice')),
    );
  });

  test('an unreachable server ends in Sync failed, and its return sends the queue', async () => {
    phone.api.force('offline');
    await outbox().submit([newFolder('A')]);
    await desk.clock.advance(154_000);
    expect(summary()).toMatchObject({ online: false, failed: false });
    await desk.clock.advance(1000);
    expect(summary().failed).toBe(true);
    phone.api.force(null);
    await desk.clock.advance(10_000);
    expect(summary()).toMatchObject({
      online: true,
      failed: false,
      pending: 0,
    });
  });

  test('a refused item holds back only what builds on it, and Discard drops both', async () => {
    const [moved, other] = [await desk.load(), await desk.load()];
    const folder = newFolder('Refused');
    const push = phone.api.push;
    jest.spyOn(phone.api, 'push').mockImplementation(async item => {
      if (item.entity === 'folder') {
        throw new HttpError(422, { error: 'invalid', message: 'No' });
      }
      return push(item);
    });
    const [refused = ''] = await outbox().submit([
      folder,
      update('document', moved.id, { folderId: folder.payload.id }),
      approval(other.id),
    ]);
    await desk.clock.advance(0);
    expect(decisions()).toHaveLength(1);
    await desk.clock.advance(HOUR);
    expect(outbox().waiting.current()).toMatchObject([
      { attempts: 4, problem: { kind: 'refused', message: 'No' } },
      { attempts: 0 },
    ]);

    await outbox().discard(refused);
    expect(summary()).toMatchObject({ failed: false, pending: 0 });
    expect(shown(moved.id)).toEqual(moved);
  });

  test('the author of a decision on a withdrawn document is told', async () => {
    const { id } = await desk.load({ title: 'Wrong file' });
    phone.goOffline();
    await outbox().submit([approval(id)]);
    desk.server.withdraw(id);
    await phone.goOnline();
    await desk.clock.advance(HOUR);
    expect(summary().failed).toBe(true);
    expect(outbox().waiting.current()).toMatchObject([
      { about: 'Wrong file', problem: { code: 'not_found' } },
    ]);
  });

  test('a refused refresh signs out and keeps the outbox', async () => {
    phone.api.force('401');
    await outbox().submit([newFolder('Kept')]);
    await desk.clock.advance(HOUR);
    expect(phone.signedOut).toMatchObject({ revoked: false });
    phone.api.force(null);
    await phone.restart();
    await desk.settle();
    expect(desk.server.records.all('folder')).toHaveLength(3);
  });
});

describe('conflicts', () => {
  test('a second decision is reported with who and when, and its comment outlives a restart', async () => {
    const { id } = await desk.load({ title: 'Lease' });
    const tablet = await desk.addDevice(phone.user);
    phone.goOffline();
    await outbox().submit([approval(id, 'Only for a year')]);
    await tablet.workspace.outbox.submit([approval(id)]);
    await desk.settle();
    await phone.goOnline();
    await phone.restart();

    const processed = { by: phone.user.id, at: decisions()[0]?.createdAt };
    const notice = { title: 'Lease', comment: 'Only for a year', processed };
    expect(outbox().overtaken.current()).toMatchObject([notice]);
    await outbox().markSeen();
    expect(outbox().overtaken.current()).toMatchObject([{ seen: true }]);

    await expect(outbox().submit([approval(id)])).rejects.toMatchObject({
      code: 'already_processed',
    });
    expect(outbox().overtaken.current()).toMatchObject([notice]);
    expect(outbox().overtaken.current()[0]?.seen).toBeUndefined();
    expect([decisions().length, summary().pending]).toEqual([1, 0]);
  });

  test.each(['before its last pull', 'while it was offline'])(
    'a clock that went an hour fast %s does not beat a later edit',
    async when => {
      const inbox = inboxIdOf(phone.user.id);
      phone.skew = HOUR;
      if (when === 'before its last pull') {
        await desk.settle();
      }
      phone.goOffline();
      await desk.clock.advance(60_000);
      await outbox().submit([update('folder', inbox, { name: 'Earlier' })]);
      await desk.clock.advance(60_000);
      await desk.assistant.workspace.outbox.submit([
        update('folder', inbox, { name: 'Later' }),
      ]);
      await desk.clock.advance(60_000);
      await phone.goOnline();
      expect(phone.workspace.records.get('folder', inbox)?.name).toBe('Later');
      expect(summary().pending).toBe(0);
    },
  );
});

describe('saving', () => {
  test('on a full disk the action is refused whole, and earlier ones are still sent', async () => {
    const [first, second] = [await desk.load(), await desk.load()];
    phone.goOffline();
    await outbox().submit([approval(first.id)]);
    phone.disk.capacity = phone.disk.used();
    await expect(outbox().submit([approval(second.id)])).rejects.toThrow(
      DiskFullError,
    );
    expect(shown(second.id)).toEqual(second);
    expect(phone.workspace.files.savesWithoutRoom.current()).toBe(1);
    await phone.goOnline();
    expect(decisions()).toMatchObject([{ documentId: first.id }]);
  });

  test('an item over 1 MB is refused at once', async () => {
    const { id: documentId } = await desk.load();
    const geometry = 'я'.repeat(600_000);
    await expect(
      outbox().submit([
        create('annotation', { documentId, page: 1, type: 'ink', geometry }),
      ]),
    ).rejects.toThrow('1 MB');
  });

  test('the view never flickers back, and untouched records keep their identity', async () => {
    const [decided, other] = [await desk.load(), await desk.load()];
    const before = shown(other.id);
    const statuses = new Set<unknown>();
    phone.workspace.records.subscribe(() =>
      statuses.add(shown(decided.id)?.status),
    );
    phone.api.force('slow');
    await outbox().submit([approval(decided.id)]);
    await desk.clock.advance(60_000);
    expect([...statuses]).toEqual(['done']);
    expect(shown(other.id)).toBe(before);
    expect(summary().pending).toBe(0);
  });
});
