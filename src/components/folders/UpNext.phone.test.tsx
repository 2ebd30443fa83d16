import { act, renderAsync, screen } from '@testing-library/react-native';
import { ActionScreens, Stack } from '../../../test/phone/ActionScreens';
import { press } from '../../../test/phone/screenSteps';
import { openDesk } from '../../../test/support/desk';
import type { ScreenProps } from '../../screens/screenSet';
import { Txt } from '../ui';
import { UpNext } from './UpNext';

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
    <ActionScreens workspace={workspace}>
      <Stack.Screen name="Folders" component={UpNext} />
      <Stack.Screen name="ResolutionEditor" component={Editor} />
    </ActionScreens>,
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
