import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ActionScreens, Stack } from '../../../test/phone/ActionScreens';
import { openDesk, type DocumentOptions } from '../../../test/support/desk';
import { inboxIdOf } from '../../domain/desk';
import { SETTLE_MS } from '../../store/tapGuard';
import type { Workspace } from '../../usecases/Workspace';
import { DocumentListScreen } from './DocumentListScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';

const showInbox = (workspace: Workspace) =>
  render(
    <ActionScreens workspace={workspace}>
      <Stack.Screen
        name="DocumentList"
        component={DocumentListScreen}
        initialParams={{ folderId: inboxIdOf(workspace.me().id) }}
      />
      <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
    </ActionScreens>,
  );

const settled = () => act(async () => jest.advanceTimersByTime(SETTLE_MS));

const tap = (name: string) =>
  act(async () => fireEvent.press(screen.getAllByLabelText(name).at(-1)!));

async function press(name: string) {
  await settled();
  await tap(name);
}

beforeAll(() =>
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  }),
);
afterEach(settled);

/** A desk with these documents in Inbox, in this order, and Inbox on the screen. */
async function openInbox(...papers: DocumentOptions[]) {
  const desk = await openDesk();
  const documents = papers.map(desk.admit);
  await desk.settle();
  showInbox(desk.manager.workspace);
  await screen.findByLabelText(`All ${papers.length}`);
  return { ...desk, documents };
}

test('pull to sync, a run with a double tap, and a reason kept through a full disk', async () => {
  const desk = await openDesk();
  const { workspace, disk } = desk.manager;
  const outcomes = () =>
    workspace.records.all('document').flatMap(({ outcome }) => outcome ?? []);
  showInbox(workspace);
  expect(await screen.findByText('No documents here')).toBeTruthy();

  const run = jest.spyOn(workspace.sync, 'run');
  await act(async () => {
    desk.admit({ title: 'Older' });
    await desk.clock.advance(1000);
    desk.admit({ title: 'Newer' });
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
    await run.mock.results[0]?.value;
  });
  expect(run).toHaveBeenCalledTimes(1);

  await press('Newer');
  await press('Approve');
  expect(screen.getByText('2 of 2')).toBeTruthy();
  await tap('Approve');
  expect(outcomes()).toEqual(['approved']);

  await press('Reject');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Too dear');
  disk.capacity = 0;
  await press('Reject');
  expect(screen.getByText(/Could not save/)).toBeTruthy();
  expect(screen.getByDisplayValue('Too dear')).toBeTruthy();
  disk.capacity = Infinity;
  await press('Reject');
  expect(screen.getByText('All done')).toBeTruthy();
  expect(outcomes().sort()).toEqual(['approved', 'rejected']);
});

test('a run outlives its first document, and a sheet says that its own was withdrawn', async () => {
  const { server, documents, settle } = await openInbox({}, {}, {});
  const withdraw = (index: number) =>
    act(async () => {
      server.withdraw(documents[index]!.id);
      await settle();
    });
  await press('Document 1');
  await press('Skip');
  await withdraw(0);
  expect(screen.getByRole('heading', { name: 'N-2' })).toBeTruthy();

  await press('Reject');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'See page 2');
  await press('Needs more work');
  await withdraw(1);
  await press('Reject');
  expect(screen.getByText(/It was withdrawn or deleted/)).toBeTruthy();
  expect(screen.getByLabelText('Reason').props.value).toBe(
    'See page 2\nNeeds more work',
  );
});

test('a screen or a list that comes from under a tap ignores the next one', async () => {
  const { manager } = await openInbox({});
  const decisions = () => manager.workspace.records.all('decision');
  await press('Sort');
  await press('Sender, A to Z');
  await tap('Approve N-1');
  await press('Document 1');
  await press('Back');
  await tap('Approve N-1');
  expect(decisions()).toEqual([]);
  await press('Approve N-1');
  expect(decisions()).toHaveLength(1);
});

test('a selection outlasts a look at another purpose', async () => {
  await openInbox({}, { purpose: 'sign' });
  await press('Select');
  await press('Document 1');
  await press('Sign 1');
  expect(screen.getByText('0 selected')).toBeTruthy();
  await press('All 2');
  expect(screen.getByLabelText('Approve · 1')).toBeTruthy();
});

test('a draft that arrives under the finger is not issued unread', async () => {
  const { assistant, manager, documents, settle } = await openInbox({
    purpose: 'review',
  });
  const payload = {
    id: 'draft',
    documentId: documents[0]!.id,
    text: 'Agree',
    executorIds: [],
  };
  await press('Document 1');
  await settled();
  await act(async () => {
    await assistant.workspace.outbox.submit([
      { entity: 'resolutionDraft', op: 'create', payload },
    ]);
    await settle();
  });
  await tap('Issue draft');
  expect(manager.workspace.records.all('resolution')).toEqual([]);
  await press('Issue draft');
  expect(manager.workspace.records.all('resolution')).toHaveLength(1);
});

test('a comment whose action was undone is there when its sheet opens again', async () => {
  const { manager } = await openInbox({}, {});
  await press('Document 1');
  await press('Add a comment');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'From March only');
  await press('Approve');
  await press('Undo');
  expect(manager.workspace.records.all('decision')).toEqual([]);
  await press('Add a comment');
  expect(screen.getByLabelText('Comment').props.value).toBe('From March only');
  await press('Endorse');
  await press('Add a comment');
  expect(screen.getByLabelText('Comment').props.value).toBe('');
});
