import { MemoryDisk } from '../../../test/support/MemoryDisk';
import { closable } from './closable';

test('a store opens once, but one that failed to open is tried again', async () => {
  const disk = new MemoryDisk();
  const mounted = disk.mount();
  jest.spyOn(mounted, 'openStore').mockRejectedValueOnce(new Error('Busy'));
  const storage = closable(mounted);

  await expect(storage.openStore('search')).rejects.toThrow('Busy');
  await Promise.all([storage.openStore('search'), storage.openStore('search')]);
  expect(disk.opened).toEqual(['search']);
});
