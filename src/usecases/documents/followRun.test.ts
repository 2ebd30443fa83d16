import { openDesk, type Desk } from '../../../test/support/desk';
import type { Doc } from '../../domain/records/document';
import { tallyRun } from '../../domain/run';
import { HOLD_MS } from '../../sync/timing';
import { savePreferences } from '../savePreferences';
import type { Workspace } from '../Workspace';
import { clearDocuments } from './clearDocuments';
import { decideDocument } from './decideDocument';
import {
  documentsIn,
  followRun,
  previousIn,
  runFrom,
  type Run,
} from './followRun';
import { forwardDocuments } from './forwardDocuments';
import { planRun } from './planRun';

let desk: Desk;
let manager: Workspace;
let a: Doc, b: Doc, c: Doc;

beforeEach(async () => {
  desk = await openDesk();
  manager = desk.manager.workspace;
  const day = (offset: number) =>
    new Date(desk.clock.now() + offset * 86_400_000).toISOString();
  c = desk.admit({ purpose: 'familiarise' });
  b = desk.admit({ purpose: 'familiarise', dueAt: day(3) });
  a = desk.admit({ purpose: 'familiarise', dueAt: day(-2) });
  await desk.settle();
});

function start(workspace: Workspace, ids = planRun(workspace)) {
  const run: Run & { left?: true } = { ids, at: ids[0] };
  followRun(workspace, {
    current: () => run,
    show: id => (run.at = id),
    leave: () => (run.left = true),
  });
  return run;
}

const acknowledge = (document: Doc, workspace = manager) =>
  decideDocument(workspace, document, 'acknowledge');

async function send() {
  await desk.clock.advance(HOLD_MS);
  await desk.settle();
}

it('starts with the overdue, and leaves the undated until last', () => {
  expect(planRun(manager)).toEqual([a.id, b.id, c.id]);
});

it('holds only what is forwarded when the manager asks for that', async () => {
  const payload = { id: manager.me().id, receiveOnlyForwarded: true };
  await manager.outbox.submit([{ entity: 'user', op: 'update', payload }]);
  await forwardDocuments(desk.assistant.workspace, [b]);
  await send();
  expect(planRun(manager)).toEqual([b.id]);
  expect(planRun(desk.assistant.workspace)).toEqual([a.id, c.id]);
});

it('moves on after an action, back on Undo, and ends in a summary', async () => {
  const run = start(manager);
  const items = await acknowledge(a);
  expect(run.at).toBe(b.id);
  expect(previousIn(manager, run)?.id).toBe(a.id);
  await manager.outbox.undo(items);
  expect(run.at).toBe(a.id);

  run.at = b.id;
  await acknowledge(b);
  await send();
  expect(run.at).toBe(c.id);
  await acknowledge(c);
  expect(run.at).toBeUndefined();
  expect(tallyRun(documentsIn(manager, run.ids), 'manager')).toMatchObject({
    results: [['acknowledged', 2]],
    left: [{ id: a.id }],
  });
});

it('stays on a document closed elsewhere, and passes over others', async () => {
  const run = start(manager);
  await acknowledge(b, desk.assistant.workspace);
  await send();
  await acknowledge(a);
  expect(run.at).toBe(c.id);
  await acknowledge(c, desk.assistant.workspace);
  await send();
  expect(run.at).toBe(c.id);
});

it('passes over all of a selection that held the open document', async () => {
  const run = start(manager);
  await clearDocuments(manager, [a, b]);
  expect(run.at).toBe(c.id);
});

it('does not go back for a decision that lost to another device', async () => {
  const run = start(manager);
  desk.manager.goOffline();
  await acknowledge(a);
  await acknowledge(a, desk.assistant.workspace);
  await send();
  await desk.manager.goOnline();
  await send();
  expect(run.at).toBe(b.id);
});

it('moves an assistant on after forwarding', async () => {
  const run = start(desk.assistant.workspace);
  await forwardDocuments(desk.assistant.workspace, [a]);
  expect(run.at).toBe(b.id);
});

it('leaves after a lone document, or when Settings says so', async () => {
  const lone = start(manager, [a.id]);
  await acknowledge(a);
  expect(lone.left).toBe(true);

  await savePreferences(manager, { afterAction: 'list' });
  const run = start(manager);
  await acknowledge(b);
  expect(run).toMatchObject({ at: b.id, left: true });
});

it('stays on a document that the assistant’s other device forwards', async () => {
  const { workspace } = desk.assistant;
  const other = await desk.addDevice(workspace.me());
  const run = start(workspace);
  await forwardDocuments(other.workspace, [a]);
  await send();
  expect(workspace.records.get('document', a.id)?.status).toBe('forwarded');
  expect(run.at).toBe(a.id);
});

it('runs through those of a list that wait, and shows a done one alone', async () => {
  await acknowledge(b);
  const listed = [c.id, b.id, 'withdrawn', a.id];
  expect(runFrom(manager, listed, a.id).ids).toEqual([c.id, a.id]);
  expect(runFrom(manager, listed, b.id).ids).toEqual([b.id]);
});
