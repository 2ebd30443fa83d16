import { openDesk } from '../../../test/support/desk';
import { approval } from '../../../test/support/intents';
import { SignedOutError, UnreachableError } from '../SyncApi';
import { SLOW_MS } from './connectTo';

test('each forced mode fails in its own way, until it is lifted', async () => {
  const { manager, clock, load } = await openDesk();
  const { api } = manager;
  const decision = { ...approval((await load()).id), id: 'item' };
  manager.goOffline();

  api.force('offline');
  await expect(api.me()).rejects.toThrow(UnreachableError);
  api.force('401');
  await expect(api.me()).rejects.toThrow(SignedOutError);
  api.force('409');
  await expect(api.push(decision)).rejects.toMatchObject({ status: 409 });

  api.force('slow');
  const answered = jest.fn();
  void api.me().then(answered);
  await clock.advance(SLOW_MS - 1);
  expect(answered).not.toHaveBeenCalled();
  await clock.advance(1);
  expect(answered).toHaveBeenCalled();

  api.force(null);
  expect(await api.push(decision)).toMatchObject({ kind: 'approved' });
});
