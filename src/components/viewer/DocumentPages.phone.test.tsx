import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { handset } from '../../../test/phone/fakes/handset';
import { camera } from '../../../test/phone/fakes/visionCamera';
import { posted } from '../../../test/phone/fakes/webView';
import { openDesk } from '../../../test/support/desk';
import type { ByteSource, Spot } from '../../domain/viewerMessages';
import { WorkspaceContext } from '../../hooks/useWorkspace';
import { LanguageProvider } from '../../i18n';
import { toBase64 } from '../../services/base64';
import { fromUtf8 } from '../../services/utf8';
import { DocumentPages } from './DocumentPages';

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

async function open() {
  const desk = await openDesk();
  const { workspace } = desk.manager;
  const document = await desk.load({ bytes: Uint8Array.of(1, 2, 3, 4) });
  render(
    <LanguageProvider language="en">
      <WorkspaceContext value={workspace}>
        <DocumentPages document={document} />
      </WorkspaceContext>
    </LanguageProvider>,
  );
  await pageSays({ type: 'ready' });
  await pageSays({ type: 'stage', id: document.id, stage: 'drawn' });
  return { desk, workspace, document };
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
