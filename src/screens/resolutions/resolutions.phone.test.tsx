import { PDFDocument } from '@cantoo/pdf-lib';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  PointerType,
} from 'react-native-gesture-handler';
import { handset, resetHandset } from '../../../test/phone/fakes/handset';
import { microphoneAccess } from '../../../test/phone/fakes/microphoneAccess';
import { sounds } from '../../../test/phone/fakes/nitroSound';
import { adtsFrames } from '../../../test/support/adtsFrames';
import { openDesk } from '../../../test/support/desk';
import { cursive, strokeOf } from '../../../test/support/handwriting';
import { DocumentActionsHost } from '../../components/documents/DocumentActionsHost';
import { InkView } from '../../components/ink/InkView';
import { PointerField } from '../../components/ink/PointerField';
import { ToastHost } from '../../components/ui';
import type { Routes } from '../../config/routes';
import { PEN_GRACE_MS } from '../../domain/ink/PalmRules';
import { sheetFromBytes } from '../../domain/ink/sheet';
import { WorkspaceContext } from '../../hooks/useWorkspace';
import { LanguageProvider } from '../../i18n';
import { openForm } from '../../usecases/resolutions/openForm';
import { issueForm } from '../../usecases/resolutions/saveForm';
import type { Workspace } from '../../usecases/Workspace';
import { ResolutionDetailScreen } from './ResolutionDetailScreen';
import { ResolutionEditorScreen } from './ResolutionEditorScreen';

jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'iVBORw==',
}));

const Stack = createNativeStackNavigator<Routes>();
const Blank = () => null;

const show = <Name extends keyof Routes>(
  workspace: Workspace,
  name: Name,
  params: Routes[Name],
) =>
  renderAsync(
    <GestureHandlerRootView>
      <LanguageProvider language="en">
        <WorkspaceContext value={workspace}>
          <ToastHost>
            <NavigationContainer
              initialState={{ routes: [{ name: 'Folders' }, { name, params }] }}
            >
              <DocumentActionsHost>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Folders" component={Blank} />
                  <Stack.Screen
                    name="ResolutionEditor"
                    component={ResolutionEditorScreen}
                  />
                  <Stack.Screen
                    name="ResolutionDetail"
                    component={ResolutionDetailScreen}
                  />
                </Stack.Navigator>
              </DocumentActionsHost>
            </NavigationContainer>
          </ToastHost>
        </WorkspaceContext>
      </LanguageProvider>
    </GestureHandlerRootView>,
  );

const control = (name: string) => screen.getByRole('button', { name });
const press = (name: string) =>
  act(async () => {
    fireEvent.press(control(name));
  });
const sound = () => sounds[sounds.length - 1]!;
const layout = {
  nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 128 } },
};

async function inEditor() {
  const desk = await openDesk();
  const document = await desk.load({ purpose: 'review' });
  const { workspace } = desk.manager;
  await show(workspace, 'ResolutionEditor', { documentId: document.id });
  return { ...desk, workspace, form: openForm(workspace, document.id).form };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  resetHandset();
  Object.assign(microphoneAccess, {
    status: 'not-determined',
    answer: 'authorized',
  });
});

test('a denied microphone disables recording and links to the settings, until it is allowed there', async () => {
  microphoneAccess.answer = 'denied';
  const { manager } = await inEditor();
  await press('Record voice');
  expect(control('Record voice')).toBeDisabled();
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await act(async () => manager.foreground.set(false));
  microphoneAccess.status = 'authorized';
  await act(async () => manager.foreground.set(true));
  expect(control('Record voice')).toBeEnabled();
});

test('a recording is playable as it grows, counts down, stops at the cap and leaves no plain file', async () => {
  const { form } = await inEditor();
  await press('Record voice');
  const recorder = sound();
  await act(async () => recorder.hear(4000));
  await waitFor(() =>
    expect(form.current().clip?.audioInfo?.ms).toBeGreaterThan(3900),
  );
  await press('Pause recording');
  await press('Resume recording');
  await act(async () => recorder.hear(276_000));
  expect(screen.getByText('0:20 left')).toBeTruthy();
  await act(async () => recorder.hear(21_000));
  await screen.findByText('Stopped at 5 minutes. The recording is kept.');
  expect(screen.getByText('5:00')).toBeTruthy();
  expect(handset.files.size).toBe(0);

  await press('Speed 1×');
  await act(async () =>
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );
  await press('Play');
  await waitFor(() =>
    expect(sound().player).toMatchObject({ ms: 5000, speed: 1.5 }),
  );
  expect(sound().player!.path).toMatch(/\.aac$/);
  await act(async () => sound().playFor(10_000, 300_000));
  expect(screen.getByText('0:20')).toBeTruthy();
  await act(async () => sound().playFor(300_000, 300_000));
  await screen.findByRole('button', { name: 'Play' });
  expect(handset.files.size).toBe(0);
});

test("a stylus beside a resting palm writes one stroke with the gesture's pressure, saved with a picture", async () => {
  const { workspace, form } = await inEditor();
  fireEvent(
    screen.getByText('Write here by hand', { includeHiddenElements: true }),
    'layout',
    layout,
  );
  const touch = (
    callback: string,
    pointerType: PointerType,
    id: number,
    x: number,
  ) =>
    act(async () => {
      const { config } = screen
        .UNSAFE_getByType(PointerField)
        .findByType(GestureDetector).props.gesture;
      config.onUpdate({
        stylusData: { pressure: Platform.OS === 'ios' ? 0.5 : 1 },
      });
      config[callback]({ pointerType, changedTouches: [{ id, x, y: 20 }] });
      await jest.advanceTimersByTimeAsync(20);
    });
  await touch('onTouchesDown', PointerType.TOUCH, 0, 250);
  await touch('onTouchesDown', PointerType.STYLUS, 1, 10);
  // From here on the gesture reports one type for every pointer.
  await touch('onTouchesMove', PointerType.STYLUS, 0, 280);
  for (const x of [20, 30, 40, 50]) {
    await touch('onTouchesMove', PointerType.STYLUS, 1, x);
  }
  await touch('onTouchesUp', PointerType.STYLUS, 1, 50);
  await touch('onTouchesUp', PointerType.STYLUS, 0, 280);

  const { strokes, id } = form.current();
  expect(strokes.map(({ points }) => points.map(({ x }) => x))).toEqual([
    [20, 40, 60, 80, 100],
  ]);
  expect(strokes[0]!.points[4]!.force).toBe(1);

  // Save ignores the hand for a moment after the pen lifts.
  await press('Save');
  expect(screen.UNSAFE_queryByType(InkView.type)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(PEN_GRACE_MS));
  await press('Save');
  fireEvent(screen.UNSAFE_getByType(InkView.type), 'layout', layout);
  await waitFor(() =>
    expect(workspace.records.get('resolution', id)).toBeDefined(),
  );
  const { inkKey, inkImageKey } = workspace.records.get('resolution', id)!;
  expect(sheetFromBytes((await workspace.files.readMedia(inkKey!))!)).toEqual(
    strokes,
  );
  expect([...(await workspace.files.readMedia(inkImageKey!))!]).toEqual([
    0x89, 0x50, 0x4e, 0x47,
  ]);
});

test('a slip is shared offline, with Cyrillic', async () => {
  const desk = await openDesk();
  const document = await desk.load({ purpose: 'review', number: 'ВХ-01/15' });
  const { workspace } = desk.manager;
  desk.manager.goOffline();
  const open = openForm(workspace, document.id);
  await open.change({
    points: [{ text: 'Подготовить ответ', executorIds: [], dueAt: null }],
    strokes: [strokeOf(cursive(50))],
    clip: {
      audioKey: await workspace.files.saveMedia(adtsFrames(900), 'audio/aac'),
    },
  });
  await issueForm(workspace, open, async () => Uint8Array.of(1), 'Resolution');

  await show(workspace, 'ResolutionDetail', {
    resolutionId: open.form.current().id,
  });
  await screen.findByRole('img', { name: 'Handwriting' });
  await press('Share as PDF');
  await waitFor(() => expect(control('Share as PDF')).not.toBeBusy(), {
    timeout: 40_000,
  });
  const [{ path, bytes }] = handset.shared as [(typeof handset.shared)[0]];
  expect(path).toMatch(/\/Resolution ВХ-01-15\.pdf$/);
  expect((await PDFDocument.load(Uint8Array.from(bytes))).getTitle()).toBe(
    'Resolution ВХ-01/15',
  );
});
