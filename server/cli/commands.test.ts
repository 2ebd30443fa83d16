import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Client, PASSWORD } from '../testing/Client';
import {
  addManager,
  command,
  json,
  load,
  location,
  MANAGER,
  run,
  scratch,
  serve,
} from '../testing/terminal';
import { onServices } from '../testing/testLocation';
import { tinyPdf } from '../testing/tinyPdf';

test('the back office works while the server runs, and devices hear of it', async () => {
  await chmod(location.data, 0o755);
  const [{ url }] = await Promise.all([
    serve(),
    addManager(),
    addManager('other@example.com'),
  ]);
  const manager = await Client.signIn(url, MANAGER);
  const socket = await manager.watch();
  const [document] = await Promise.all([
    json(load('lease.pdf')),
    once(socket, 'message'),
  ]);
  expect(await manager.ids('document')).toEqual([document.id]);
  expect((await run(`document list --manager ${MANAGER}`)).out).toMatch(
    /^ID +NUMBER +TITLE.*\n\S+ +007 +Lease +sign +new\n$/,
  );

  await manager.push('decision', 'create', {
    documentId: document.id,
    kind: 'signed',
    signature: manager.sign(tinyPdf('Lease')),
    certSerial: manager.login.certificate?.serial,
  });
  await json(`document export ${document.id} --out @out`);
  const verify =
    'cms -verify -binary -inform DER -in signature.p7s -content document.pdf -CAfile ca.pem';
  expect(
    execFileSync('openssl', verify.split(' '), {
      cwd: join(scratch.data, 'out'),
      stdio: 'pipe',
    }),
  ).toEqual(tinyPdf('Lease'));

  await json(
    `user add --email a@example.com --name Alex --role assistant --manager ${MANAGER} --password-stdin`,
  );
  const [contact] = await Promise.all([
    json('contact add --name Пётр --position Engineer'),
    json('user link a@example.com --manager other@example.com'),
    json(`document withdraw ${document.id}`),
    json('user passwd --email other@example.com --password-stdin'),
  ]);
  expect(await manager.ids('contact')).toContain(contact.id);
  expect(await manager.ids('document')).toEqual([]);

  await Promise.all([
    json(`contact remove ${contact.id}`),
    json(`device revoke ${manager.deviceId}`),
    json('user disable other@example.com'),
  ]);
  expect((await manager.refresh()).body.error).toBe('revoked');
  expect(
    await Promise.all(
      ['user', 'contact', 'device'].map(kind => json(`${kind} list`)),
    ),
  ).toMatchObject([
    [{ manager: 'other@example.com' }, { disabled: false }, { disabled: true }],
    [{ name: 'Alex' }, { name: 'Maria' }, { name: 'Maria' }],
    [{ id: manager.deviceId, status: 'revoked' }],
  ]);

  await json('backup @backup.tar');
  await json('restore @backup.tar --force');
  for (const name of [
    '.',
    ...(await readdir(location.data, { recursive: true })),
  ]) {
    expect([
      name,
      (await stat(join(location.data, name))).mode & 0o077,
    ]).toEqual([name, 0]);
  }
});

test('a failure is one line that names its cause', async () => {
  const [{ url }] = await Promise.all([serve(), addManager()]);
  await writeFile(
    join(scratch.data, 'bad.csv'),
    'file,number,title,sender,purpose\nnone.pdf,1,A,B,sign',
  );
  const failures = {
    [load('none.pdf')]: 'none.pdf: no such file',
    [load('bad.csv')]: 'not a PDF',
    [`${load('lease.pdf')} --due 03/04/2027`]: '--date-order',
    [`document import @bad.csv --manager ${MANAGER}`]: 'Line 2',
    [`user add --email ${MANAGER} --name M --role manager --password-stdin`]:
      'already exists',
    'user add --email a@example.com --name A --role assistant --password-stdin':
      'needs a --manager',
    'user add --email <a@example.com> --name A --role manager --password-stdin':
      'an address alone',
    'contact add --name Ivan Petrov': 'Put quotes round',
    [`user disable ${MANAGER} --email a@example.com`]: 'Name the user once',
    'backup @ --force': 'is not a file',
    'backup @absent/backup.tar': 'absent: no such file or directory',
    'user lisst': 'Did you mean list',
    [`serve --port ${new URL(url).port}`]: 'address already in use',
    'serve --tls-cert @lease.pdf --tls-key @lease.pdf': 'PEM certificate',
  };
  await Promise.all(
    Object.entries(failures).map(async ([line, cause]) =>
      expect(await run(line)).toMatchObject({
        code: 1,
        err: expect.stringMatching(new RegExp(`^execdocs: .*${cause}.*\\n$`)),
      }),
    ),
  );
});

test('a mistyped data folder is named, and is not made', async () => {
  const data = join(scratch.data, 'typo');
  const named = expect.stringContaining(`no organisation in ${data}`);
  expect(await command.run({ data }, ['user', 'list'])).toMatchObject({
    code: 0,
    out: named,
  });
  expect(await command.run({ data }, ['device', 'revoke', 'x'])).toMatchObject({
    code: 1,
    err: named,
  });
  expect(await readdir(scratch.data)).toEqual(['lease.pdf']);
});

test('a password file as Windows saves it is read, or refused if it is UTF-16', async () => {
  const add = (input: string | Buffer) =>
    command.run(
      location,
      `user add --email ${MANAGER} --name M --position= --role manager --password-stdin`.split(
        ' ',
      ),
      input,
    );
  expect(
    (await add(Buffer.from(`\ufeff${PASSWORD}`, 'utf16le'))).err,
  ).toContain('one line of UTF-8');
  expect((await add(`\ufeff${PASSWORD}\r\n\r\n`)).code).toBe(0);
  const manager = await Client.signIn((await serve()).url, MANAGER);
  expect(await manager.statusOf('/me')).toBe(200);
});

test('a folder that holds other things keeps its permissions', async () => {
  await mkdir(join(location.data, 'photos'));
  await chmod(location.data, 0o755);
  await json('user list');
  expect((await stat(location.data)).mode & 0o777).toBe(0o755);
});

(onServices ? test : test.skip)(
  'a command that forgets --s3-url is refused (.ci/services)',
  async () => {
    await addManager();
    const { err } = await command.run({ ...location, s3Url: undefined }, [
      'user',
      'list',
    ]);
    expect(err).toContain('Pass --s3-url');
  },
);
