import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { press } from '../../../test/phone/screenSteps';
import { openDesk } from '../../../test/support/desk';
import type { Routes } from '../../config/routes';
import { WorkspaceContext } from '../../hooks/useWorkspace';
import { LanguageProvider } from '../../i18n';
import type { ScreenProps } from '../../screens/screenSet';
import { DocumentActionsHost } from '../documents/DocumentActionsHost';
import { ToastHost, Txt } from '../ui';
import { UpNext } from './UpNext';

const Stack = createNativeStackNavigator<Routes>();

const Editor = ({ route }: ScreenProps<'ResolutionEditor'>) => (
  <Txt>{route.params.documentId}</Txt>
);

test('a card on home acts on its document, with Undo, and the next takes its place', async () => {
  const desk = await openDesk();
  const { workspace } = desk.manager;
  const [, , last] = (['approve', 'familiarise', 'review'] as const).map(
    (purpose, index) =>
      desk.admit({ purpose, dueAt: `2099-01-0${index + 1}T12:00:00.000Z` }),
  );
  await desk.settle();
  await renderAsync(
    <WorkspaceContext value={workspace}>
      <GestureHandlerRootView>
        <LanguageProvider language="en">
          <ToastHost>
            <NavigationContainer>
              <DocumentActionsHost>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Folders" component={UpNext} />
                  <Stack.Screen name="ResolutionEditor" component={Editor} />
                </Stack.Navigator>
              </DocumentActionsHost>
            </NavigationContainer>
          </ToastHost>
        </LanguageProvider>
      </GestureHandlerRootView>
    </WorkspaceContext>,
  );
  const kinds = () => workspace.records.all('decision').map(({ kind }) => kind);
  expect(screen.queryByText('Document 3')).toBeNull();

  await press('Approve N-1');
  await screen.findByText('Document 3');
  expect(kinds()).toEqual(['approved']);
  await screen.findByText('Undo');
  await press('Undo');
  await screen.findByText('Document 1');
  expect(kinds()).toEqual([]);

  await press('Acknowledge N-2');
  await press('Resolution N-3');
  await screen.findByText(last!.id);
  expect(kinds()).toEqual(['acknowledged']);
  await act(() => workspace.close());
});
