import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';
import { createPublicKey, verify } from 'node:crypto';
import { App } from '../../App';
import { createHttpApi } from '../../src/api/httpApi';
import { connectTo, type StandInApi } from '../../src/api/standIn/connectTo';
import type { Entity } from '../../src/domain/entities';
import type { Op } from '../../src/domain/outboxItem';
import type { Purpose } from '../../src/domain/records/document';
import type { User } from '../../src/domain/records/people';
import { toUtf8 } from '../../src/services/utf8';
import { resetHandset } from './fakes/handset';
import { closeMmkv } from './fakes/mmkv';
import { setConnected } from './fakes/netInfo';
import { sounds } from './fakes/nitroSound';
import { press, type } from './screenSteps';
import { openOffice, PASSWORD, PIN } from './TestPhone';

// The spec's checks 4 to 12 on the phone's own modules. Checks 1 to 3 are in app.phone.test.tsx.

jest.mock('../../src/api/httpApi');

let { server, manager } = openOffice();
let assistant: User;
let api: StandInApi;
let publicKey = '';

const load = (title: string, purpose: Purpose, dueAt: string | null = null) =>
  server.loadDocument(toUtf8(`%PDF-1.7 ${title}`), {
    managerId: manager.id,
    number: `01-15/${2340 + server.records.all('document').length}`,
    title,
    sender: 'Example Office',
    purpose,
    dueAt,
    pages: 1,
  });

/** What another device sends. */
const send = (
  user: User,
  entity: Entity,
  op: Op,
  payload: Record<string, unknown>,
) =>
  act(() => {
    server.push(user, { id: `${entity}-${op}`, entity, op, payload });
  });

const setOnline = (online: boolean) =>
  act(() => {
    api.force(online ? null : 'offline');
    setConnected(online);
  });

const expectStored = (entity: Entity, records: object[]) =>
  waitFor(() => expect(server.records.all(entity)).toMatchObject(records));

beforeEach(async () => {
  resetHandset();
  closeMmkv();
  setConnected(true);
  ({ server, manager } = openOffice());
  assistant = server.addUser({
    name: 'Alex',
    role: 'assistant',
    managerId: manager.id,
    email: 'alex@example.com',
    password: PASSWORD,
  });
  jest.mocked(createHttpApi).mockImplementation(({ tokens }) => {
    api = connectTo(server, tokens.read()?.accessToken);
    const { login } = api;
    return Object.assign(api, {
      async login(body: Parameters<typeof login>[0]) {
        publicKey = body.device!.publicKey;
        return {
          ...(await login(body)),
          certificate: { pem: 'PEM', serial: '01', holder: manager.name },
        };
      },
    });
  });
  render(<App />);
  await type('E-mail', manager.email);
  await type('Password', PASSWORD);
  await type('Server address', 'docs.example.org');
  await press('Sign in');
  await type('PIN', PIN);
  await type('Repeat PIN', PIN);
  await press('Continue');
  await screen.findByText('Ready offline: 1 of 1');
}, 120_000);

test('checks 6, 10, 4, 5 and 12: documents arrive, and are found, signed and resolved offline', async () => {
  const [order, , note] = await act(async () => [
    load('Stocktake', 'sign'),
    load('Letter', 'review'),
    load('Budget', 'approve'),
  ]);
  await screen.findByText('Ready offline: 4 of 4');
  setOnline(false);

  await press('Search');
  await type('Search', '15/2341');
  await screen.findByText('1 document');
  await press(`Sign ${order!.number}`);
  await screen.findByText(new RegExp(order!.sha256.slice(0, 4)));
  await type('PIN', PIN);
  await press('Sign');
  await screen.findByText(`Signed · ${order!.number}`);

  await type('Search', 'letter');
  await press(/^Resolution/);
  await press('Record voice');
  await waitFor(() => expect(sounds.at(-1)?.recorder).toBeDefined());
  act(() => sounds.at(-1)!.hear(3000));
  await press('Save');

  await type('Search', 'budget');
  await press(`Approve ${note!.number}`);
  await press('Back');
  await screen.findByText('Offline · Pending 3');
  send(manager, 'decision', 'create', {
    id: 'elsewhere',
    documentId: note!.id,
    kind: 'rejected',
  });
  setOnline(true);

  await screen.findByText('Already processed on another device');
  await expectStored('decision', [
    { kind: 'rejected' },
    { kind: 'signed', certSerial: '01' },
  ]);
  const key = createPublicKey({
    key: Buffer.from(publicKey, 'base64'),
    format: 'der',
    type: 'spki',
  });
  const signature = Buffer.from(
    server.records.all('decision')[1]!.signature!,
    'base64',
  );
  expect(verify('sha256', toUtf8('%PDF-1.7 Stocktake'), key, signature)).toBe(
    true,
  );
  const [resolution] = server.records.all('resolution');
  expect(server.mediaFor(assistant, resolution!.audioKey!)).toBeDefined();
}, 120_000);

test('checks 11, 8, 9 and 7: an assignment, a folder, hidden buttons and forwarding', async () => {
  await press('New assignment');
  await type('Title', 'Book the hotel');
  await press('Alex');
  await press('Attach from the gallery');
  await screen.findByText('map.jpg');
  await press('Save');

  const [later, sooner] = await act(async () => [
    load('Paper later', 'approve', '2099-02-01T00:00:00.000Z'),
    load('Paper sooner', 'approve', '2099-01-01T00:00:00.000Z'),
  ]);
  await press('Settings');
  await press('Folders');
  await press('Edit Inbox');
  await type('Name', 'Urgent');
  await press('Due date');
  await press('Save');
  await screen.findByRole('button', { name: 'Edit Urgent' });
  await press('Back');
  await press('Buttons');
  await press('Endorse', 'switch');
  await press('Back');
  await press('Back');
  await press(/^Urgent/);
  const titles = async () =>
    (await screen.findAllByText(/^(Paper|Warehouse)/)).map(
      text => text.props.children,
    );
  expect(await titles()).toEqual([
    sooner!.title,
    later!.title,
    'Warehouse lease',
  ]);

  await press(/Paper sooner/);
  await screen.findByRole('button', { name: 'Reject' });
  expect(screen.queryByRole('button', { name: 'Endorse' })).toBeNull();
  await press('Back');

  send(manager, 'user', 'update', {
    id: manager.id,
    receiveOnlyForwarded: true,
  });
  await screen.findByText('No documents here');
  send(assistant, 'document', 'update', {
    id: later!.id,
    forwardedByAssistant: true,
  });
  expect(await titles()).toEqual([later!.title]);
  await expectStored('assignment', [
    {
      status: 'issued',
      executorIds: [assistant.id],
      attachments: [{ type: 'image/jpeg' }],
    },
  ]);
}, 120_000);
