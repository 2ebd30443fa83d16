import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { press, type } from '../../../test/phone/screenSteps';
import { openDesk } from '../../../test/support/desk';
import { DocumentActionsHost } from '../../components/documents/DocumentActionsHost';
import { ToastHost } from '../../components/ui';
import type { Routes } from '../../config/routes';
import { WorkspaceContext } from '../../hooks/useWorkspace';
import { LanguageProvider } from '../../i18n';
import { searchOf } from '../../usecases/search/searchOf';
import type { ScreenProps } from '../screenSet';
import { SearchScreen } from './SearchScreen';

const Stack = createNativeStackNavigator<Routes>();

function Opened({ route: { params } }: ScreenProps<'DocumentViewer'>) {
  return <Text>{`${params.page} ${params.find}`}</Text>;
}

test('a search in the wrong layout is filtered with the system picker, and opens its page', async () => {
  const desk = await openDesk();
  const { workspace } = desk.manager;
  await desk.load({
    title: 'Смета',
    purpose: 'sign',
    pageTexts: ['Итого', 'График поставок на март'],
  });
  await searchOf(workspace).catchUp();
  render(
    <LanguageProvider language="ru">
      <WorkspaceContext value={workspace}>
        <ToastHost>
          <NavigationContainer>
            <DocumentActionsHost>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Search" component={SearchScreen} />
                <Stack.Screen name="DocumentViewer" component={Opened} />
              </Stack.Navigator>
            </DocumentActionsHost>
          </NavigationContainer>
        </ToastHost>
      </WorkspaceContext>
    </LanguageProvider>,
  );

  await type('Поиск', 'gjcnfdrf');
  expect(
    await screen.findByText('Показаны результаты по запросу «поставка»'),
  ).toBeTruthy();
  expect(
    await screen.findByText('Стр. 2 · График поставок на март'),
  ).toBeTruthy();

  if (Platform.OS === 'ios') {
    await press('Цель');
    await screen.findByText('Готово');
  }
  fireEvent(screen.getAllByLabelText('Цель').at(-1)!, 'valueChange', 'review');
  if (Platform.OS === 'ios') {
    await press('Готово');
  }
  await press('Убрать «Рассмотрение»: найдётся 1');

  await press('Смета');
  expect(await screen.findByText('2 поставка')).toBeTruthy();
  await act(() => workspace.close());
});
