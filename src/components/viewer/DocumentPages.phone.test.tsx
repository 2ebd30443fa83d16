import { PDFDocument } from '@cantoo/pdf-lib';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { handset } from '../../../test/phone/fakes/handset';
import { microphoneAccess } from '../../../test/phone/fakes/microphoneAccess';
import { camera } from '../../../test/phone/fakes/visionCamera';
import { posted } from '../../../test/phone/fakes/webView';
import { openDesk } from '../../../test/support/desk';
import type { ByteSource, Spot } from '../../domain/viewerMessages';
import { WorkspaceContext } from '../../hooks/useWorkspace';
import { LanguageProvider } from '../../i18n';
import { toBase64 } from '../../services/base64';
import { fromUtf8 } from '../../services/utf8';
import { ShareSheet } from '../annotations/ShareSheet';
import { ToastHost } from '../ui';
import { DocumentPages } from './DocumentPages';
import { PageLink } from './PageLink';

const SPOT: Spot = {
  page: 1,
  at: { x: 300, y: 400 },
  sheetHeight: 800,
  viewToSheet: [1, 0, 0, 1, 0, 0],
  sheetToPdf: [1, 0, 0, -1, 0, 800],
};

const webView = () => screen.getByLabelText('Document pages');
const lastPosted = (type: string) =>
  posted.filter(one => one.type === type).pop();
const pageSays = (message: unknown) =>
  act(async () =>
    fireEvent(webView(), 'message', {
      nativeEvent: { data: JSON.stringify(message) },
    }),
  );
async function press(name: string) {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(control));
}

// A sheet's animation then runs only while a test waits.
jest.useFakeTimers({
  doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
});

async function open(bytes: Uint8Array = Uint8Array.of(1, 2, 3, 4)) {
  const desk = await openDesk();
  const { workspace } = desk.manager;
  const document = await desk.load({ bytes });
  const app = (screenful: ReactNode) => (
    <LanguageProvider language="en">
      <WorkspaceContext value={workspace}>
        <GestureHandlerRootView>
          <ToastHost>{screenful}</ToastHost>
        </GestureHandlerRootView>
      </WorkspaceContext>
    </LanguageProvider>
  );
  render(app(<DocumentPages document={document} />));
  await pageSays({ type: 'ready' });
  await pageSays({ type: 'stage', id: document.id, stage: 'drawn' });
  return { desk, workspace, document, app };
}

test('the page gets only what it was shown, goes nowhere, and starts again when it is killed', async () => {
  const { desk, document } = await open();
  const other = await act(() => desk.load());
  const read = async (source: ByteSource) => {
    await pageSays({ type: 'read', request: 1, source });
    return lastPosted('bytes')?.base64;
  };
  const range = { kind: 'range', id: document.id, start: 1, end: 3 } as const;
  expect(await read(range)).toBe(toBase64(Uint8Array.of(2, 3)));
  expect(await read({ ...range, id: other.id })).toBeNull();
  expect(await read({ kind: 'asset', name: 'jbig2.wasm' })).toMatch(/^AGFzbQ/);
  expect(await read({ kind: 'asset', name: 'constructor' })).toBeNull();
  await pageSays({ type: 'position', page: 'one' });
  const mayLoad = webView().props.onShouldStartLoadWithRequest;
  expect(mayLoad({ url: 'https://example.test/' })).toBe(false);
  expect(mayLoad({ url: webView().props.source.baseUrl })).toBe(true);

  fireEvent(webView(), 'renderProcessGone');
  posted.length = 0;
  await pageSays({ type: 'ready' });
  expect(lastPosted('show')?.current).toMatchObject({
    id: document.id,
    size: 4,
  });
  fireEvent(webView(), 'contentProcessDidTerminate');
  await pageSays({ type: 'ready' });
  expect(lastPosted('show')?.current).toBeNull();
  expect(screen.getByText('This file could not be opened')).toBeTruthy();
});

test('a page that the system ends now and then comes back where the reader was', async () => {
  const { desk, document } = await open();
  const { id } = document;
  for (const page of [7, 8, 9]) {
    const position = { page, pages: 9, scale: 1, broken: false };
    await pageSays({ type: 'position', id, ...position });
    fireEvent(webView(), 'contentProcessDidTerminate');
    await pageSays({ type: 'ready' });
    expect(lastPosted('show')).toMatchObject({ current: { id }, page });
    await act(() => desk.clock.advance(60_000));
  }
});

test('a faulty answer about a place still arrives, so that later marks are not held up', async () => {
  const link = new PageLink(
    () => {},
    async () => undefined,
  );
  const boxes = Array(3000).fill({ x: 0, y: 0, width: 1, height: 1 });
  const spots = [{ ...SPOT, words: { quote: 'a', boxes } }, { page: 'one' }];
  const answers = spots.map((spot, index) => {
    const answer = link.locate('id');
    link.receive(JSON.stringify({ type: 'located', request: index + 1, spot }));
    return answer;
  });
  expect(await Promise.all(answers)).toEqual([SPOT, null]);
});

test('a refused microphone is explained, also where Android would ask again', async () => {
  const answer = Platform.OS === 'ios' ? 'denied' : 'not-determined';
  Object.assign(microphoneAccess, { status: 'not-determined', answer });
  await open();
  await press('Audio note');
  await screen.findByText('Allow the microphone to record.');
  await press('Allow');
  expect(Linking.openSettings).toHaveBeenCalled();
  jest.mocked(Linking.openSettings).mockClear();
});

test('a discarded audio note closes its tool', async () => {
  microphoneAccess.status = 'authorized';
  await open();
  await press('Audio note');
  await press('Discard recording');
  expect(screen.queryByRole('button', { name: 'Record voice' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Audio note' })).not.toBeSelected();
});

test('a photo is stored upright and small, with no location and no plain file left', async () => {
  const { workspace, document } = await open();
  await press('Photo');
  await pageSays({
    type: 'located',
    request: lastPosted('locate')?.request,
    spot: SPOT,
  });
  await press('Take photo');
  await press('Use photo');
  await screen.findByRole('button', { name: 'View photo' });

  const [mark] = workspace.records.children('annotation', document.id);
  const bytes = await workspace.files.readMedia(mark!.mediaKey!);
  expect(JSON.parse(fromUtf8(bytes!))).toEqual({ width: 1800, height: 2400 });
  expect(lastPosted('marks')?.put).toMatchObject([
    { geometry: { figure: { width: 135, height: 180 } } },
  ]);
  expect([...handset.files.keys()]).toEqual([]);
});

test('a stamp is placed by a tap, and its copy reaches the share sheet', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const { document, app } = await open(
    await pdf.save({ objectsPerTick: Infinity }),
  );
  await press('Pen');
  expect(screen.getByLabelText('Drawing area over the pages')).toBeTruthy();
  await press('Stamp');
  await press('AGREED');
  await pageSays({ type: 'tapped', id: document.id, spot: SPOT, markId: null });
  await screen.findByRole('button', { name: 'Delete mark' });

  screen.rerender(app(<ShareSheet document={document} onClose={() => {}} />));
  const share = { name: 'Share annotated copy', disabled: false };
  await screen.findByRole('button', share, { timeout: 30_000 });
  await press(share.name);
  await waitFor(() => expect(handset.shared).toHaveLength(1));
  expect(handset.shared[0]!.path).toMatch(/Annotated N-1 Document 1\.pdf$/);
  expect(handset.shared[0]!.bytes.length).toBeGreaterThan(
    document.size! + 1000,
  );
});

test('a denied camera turns Photo off, with a link to the settings', async () => {
  Object.assign(camera, { status: 'not-determined', answer: 'denied' });
  await open();
  await press('Photo');
  await press('Close');
  expect(screen.getByRole('button', { name: 'Photo' })).toBeDisabled();
  await press('Why some tools are off');
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
