import Sqlite from 'better-sqlite3';
import { openWorkOf } from '../sync/openWork';
import { openOffice } from '../testing/office';
import { testLocation } from '../testing/testLocation';

test("no device's request reads a whole table, or all records of a kind", async () => {
  const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
  const location = await testLocation(false);
  const office = await openOffice({ location });
  const { manager, executor } = office;
  const { id: documentId, fileKey } = await office.load('review');
  const { mediaKey } = (await manager.upload('spoken words')).body;
  await manager.watch();
  await manager.push('resolution', 'create', {
    documentId,
    audioKey: mediaKey,
    executorIds: [executor.id],
  });
  await manager.refresh();
  await manager.pull();
  await manager.statusOf(`/files/${fileKey}/text`);
  await manager.texts([fileKey]);
  await openWorkOf(office.org.db, {
    ...manager,
    role: 'manager',
    managerId: null,
  });
  await executor.statusOf(`/media/${mediaKey}`);

  const connection = prepare.mock.contexts.at(-1) as Sqlite.Database;
  const steps = prepare.mock.calls
    .map(([text]) => String(text))
    .filter(
      text =>
        /^(select|update|delete)/.test(text) &&
        !/kysely_|sqlite_master/.test(text),
    )
    .flatMap(text =>
      connection
        .prepare<unknown[], { detail: string }>(`explain query plan ${text}`)
        .all(Array(text.split('?').length - 1).fill(1)),
    )
    .map(({ detail }) => detail);
  await office.close();
  await location.remove();

  expect(steps).toContainEqual(expect.stringContaining('SEARCH mentions'));
  expect(
    steps.filter(step => /^SCAN (?!head|part|news)|\(entity=\?\)/.test(step)),
  ).toEqual([]);
});
