import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { openDesk } from '../../../test/support/desk';
import { DocumentActionsHost } from '../../components/documents/DocumentActionsHost';
import { ToastHost } from '../../components/ui';
import type { Routes } from '../../config/routes';
import { inboxIdOf } from '../../domain/desk';
import { WorkspaceContext } from '../../hooks/useWorkspace';
import { LanguageProvider } from '../../i18n';
import { SETTLE_MS } from '../../store/tapGuard';
import type { Workspace } from '../../usecases/Workspace';
import { DocumentListScreen } from './DocumentListScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';

jest.mock('@react-native-community/datetimepicker', () => ({}));

const Stack = createNativeStackNavigator<Routes>();

const showInbox = (workspace: Workspace) =>
  render(
    <WorkspaceContext value={workspace}>
      <GestureHandlerRootView>
        <LanguageProvider language="en">
          <ToastHost>
            <NavigationContainer>
              <DocumentActionsHost>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen
                    name="DocumentList"
                    component={DocumentListScreen}
                    initialParams={{ folderId: inboxIdOf(workspace.me().id) }}
                  />
                  <Stack.Screen
                    name="DocumentViewer"
                    component={DocumentViewerScreen}
                  />
                </Stack.Navigator>
              </DocumentActionsHost>
            </NavigationContainer>
          </ToastHost>
        </LanguageProvider>
      </GestureHandlerRootView>
    </WorkspaceContext>,
  );

const settled = () => act(async () => jest.advanceTimersByTime(SETTLE_MS));

const tap = (name: string) =>
  act(async () => fireEvent.press(screen.getAllByLabelText(name).at(-1)!));

async function press(name: string) {
  await settled();
  await tap(name);
}

test('pull to sync, a run with a double tap, and a reason kept through a full disk', async () => {
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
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
