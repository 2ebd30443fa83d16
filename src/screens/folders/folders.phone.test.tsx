import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openDesk } from '../../../test/support/desk';
import { LockedContext, ToastHost } from '../../components/ui';
import type { Routes } from '../../config/routes';
import { WorkspaceContext } from '../../hooks/useWorkspace';
import { LanguageProvider } from '../../i18n';
import type { Workspace } from '../../usecases/Workspace';
import { FolderEditorScreen } from './FolderEditorScreen';
import { FoldersScreen } from './FoldersScreen';

const Stack = createNativeStackNavigator<Routes>();

const inRussian = (workspace: Workspace, locked = false) => (
  <LanguageProvider language="ru">
    <LockedContext value={locked}>
      <WorkspaceContext value={workspace}>
        <ToastHost>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Folders" component={FoldersScreen} />
              <Stack.Screen
                name="FolderEditor"
                component={FolderEditorScreen}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </ToastHost>
      </WorkspaceContext>
    </LockedContext>
  </LanguageProvider>
);

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('the editor keeps what was typed through a lock, a full disk and a deletion elsewhere', async () => {
  const desk = await openDesk();
  const { manager, assistant } = desk;
  const { workspace } = manager;
  const payload = {
    id: 'old',
    name: 'Разное',
    icon: 'folder',
    colour: '#fff',
    position: 1,
  };
  await assistant.workspace.outbox.submit([
    { entity: 'folder', op: 'create', payload },
  ]);
  await desk.load();
  await desk.settle();
  render(inRussian(workspace));
  expect(screen.getByLabelText('Входящие, 1 новый, 1 ждёт')).toBeTruthy();

  // A screen reader reaches the editor by an action, in place of the long press.
  fireEvent(screen.getByLabelText(/^Разное, /), 'accessibilityAction', {
    nativeEvent: { actionName: 'edit' },
  });
  fireEvent.changeText(screen.getByLabelText('Название'), 'Срочно');
  fireEvent(screen.getByLabelText('Светлота'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  await press('Все значки');
  expect(screen.getByLabelText('Найти значок')).toBeTruthy();
  screen.rerender(inRussian(workspace, true));
  expect(screen.queryByLabelText('Найти значок')).toBeNull();
  screen.rerender(inRussian(workspace));
  fireEvent.changeText(screen.getByLabelText('Найти значок'), 'экология');
  fireEvent.press(await screen.findByLabelText('Значок: экология'));

  const { capacity } = manager.disk;
  manager.disk.capacity = 0;
  await press('Сохранить');
  expect(screen.getByText(/Не удалось сохранить/)).toBeTruthy();
  manager.disk.capacity = capacity;

  await act(async () => {
    await assistant.workspace.outbox.submit([
      { entity: 'folder', op: 'delete', payload: { id: 'old' } },
    ]);
    await desk.settle();
  });
  expect(screen.getByText(/Папку удалили на другом устройстве/)).toBeTruthy();
  await press('Сохранить');
  expect(await screen.findByLabelText(/^Срочно, /)).toBeTruthy();
  expect(workspace.records.all('folder')).toContainEqual(
    expect.objectContaining({
      name: 'Срочно',
      icon: 'leaf',
      colour: '#F2F2F2',
    }),
  );
});
