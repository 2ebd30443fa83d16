import { NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { press } from '../../../test/phone/screenSteps';
import { openDesk } from '../../../test/support/desk';
import { approval, create, update } from '../../../test/support/intents';
import { WorkspaceContext } from '../../hooks/useWorkspace';
import { LanguageProvider } from '../../i18n';
import { RECENT_DOCUMENTS } from '../../repositories/shelving';
import { AssignmentList } from './AssignmentList';

const OLDER = 'Show older closed ones';

test('a closed assignment on an old archived document is one tap away', async () => {
  const desk = await openDesk();
  const { manager, assistant, server } = desk;
  [manager, assistant].forEach(device => device.goOffline());
  let sent = 0;
  const push = (intent: ReturnType<typeof create>) =>
    server.push(manager.user, { ...intent, id: `item-${sent++}` });
  const oldest = desk.admit();
  const task = create('assignment', {
    title: 'Count the chairs',
    documentId: oldest.id,
    executorIds: [assistant.user.id],
  });
  push(task);
  push(
    update('assignment', task.payload.id, {
      status: 'done',
      updatedAt: new Date(desk.clock.now()).toISOString(),
    }),
  );
  push(approval(oldest.id));
  await desk.clock.advance(1000);
  for (let count = 0; count <= 2 * RECENT_DOCUMENTS; count++) {
    push(approval(desk.admit().id));
  }
  await manager.goOnline();
  const workspace = await manager.restart();

  await renderAsync(
    <LanguageProvider language="en">
      <WorkspaceContext value={workspace}>
        <NavigationContainer>
          <AssignmentList tab="issued" />
        </NavigationContainer>
      </WorkspaceContext>
    </LanguageProvider>,
  );
  expect(screen.queryByText('Count the chairs')).toBeNull();
  await press(OLDER);
  expect(await screen.findByText('Count the chairs')).toBeTruthy();
  expect(screen.queryByText(OLDER)).toBeNull();
  await act(() => workspace.close());
});
