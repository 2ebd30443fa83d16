import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { createHttpApi } from '../../src/api/httpApi';
import { connectTo } from '../../src/api/standIn/connectTo';
import { LOCK_AFTER_MS } from '../../src/usecases/session/lockWhenAway';
import { moveAppTo } from './fakes/appState';
import { handset } from './fakes/handset';
import { press, type } from './screenSteps';
import { openOffice, PASSWORD, PIN } from './TestPhone';

jest.mock('../../src/api/httpApi');

async function enter(pin: string) {
  await type('PIN', pin);
  await press('Unlock');
}

function leaveForAMinute() {
  const back = Date.now() + LOCK_AFTER_MS + 1000;
  act(() => moveAppTo('background'));
  const later = jest.spyOn(Date, 'now').mockReturnValue(back);
  act(() => moveAppTo('active'));
  later.mockRestore();
}

test('the whole app goes from sign-in through an approval to the lock and the Wipe', async () => {
  const { server, manager, document } = openOffice();
  jest
    .mocked(createHttpApi)
    .mockImplementation(({ tokens }) =>
      connectTo(server, tokens.read()?.accessToken),
    );
  render(<App />);

  await type('E-mail', manager.email);
  await type('Password', PASSWORD);
  await type('Server address', 'http://docs.example.org');
  await press('Sign in');
  await screen.findByText('The address must start with https://.');
  await type('Server address', 'docs.example.org');
  await press('Sign in');
  await type('PIN', PIN);
  await type('Repeat PIN', PIN);
  await press('Continue');

  await press(/Inbox/);
  await press(`Approve ${document.number}`);
  await screen.findByText('No documents here');

  leaveForAMinute();
  await screen.findByText('3 attempts left');
  expect(screen.queryByText('No documents here')).toBeNull();
  await waitFor(() =>
    expect(server.records.all('decision')).toMatchObject([
      { kind: 'approved' },
    ]),
  );
  await enter(PIN);
  await screen.findByText('No documents here');

  leaveForAMinute();
  await enter('0001');
  await screen.findByText('2 attempts left');
  await enter('0002');
  await screen.findByText(/The next mistake erases/);
  await enter('0003');
  await screen.findByLabelText('E-mail');
  expect([...handset.keychain.keys()]).toEqual([]);
  expect([...handset.files.keys()].join()).not.toContain('sealed');
  // With an empty cache, React Native's modules are compiled as the test first uses them.
}, 300_000);
