import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  chmod,
  mkdir,
  readdir,
  readFile,
  stat,
  writeFile,
} from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { Client, PASSWORD } from '../testing/Client';
import { buildCommand } from '../testing/command';
import { FOLDER } from '../testing/office';
import {
  onServices,
  testLocation,
  type TestLocation,
} from '../testing/testLocation';
import { tinyPdf } from '../testing/tinyPdf';

const MANAGER = 'manager@example.com';
let command: ReturnType<typeof buildCommand>;
let location: TestLocation;
let scratch: TestLocation;
const servers: Awaited<ReturnType<typeof command.serve>>[] = [];

/** Arguments are separated by spaces, and `@name` is a file in the scratch folder. */
const run = (line: string) =>
  command.run(
    location,
    line.split(' ').map(word => word.replace(/^@/, `${scratch.data}/`)),
    `${PASSWORD}\n`,
  );

async function json(line: string) {
  const { out, err, code } = await run(`${line} --json`);
  expect([code, err]).toEqual([0, '']);
  return JSON.parse(out);
}

async function serve(...args: string[]) {
  const server = await command.serve(location, ...args);
  servers.push(server);
  return server;
}

const addManager = (email = MANAGER) =>
  json(
    `user add --email ${email} --name Maria --role manager --password-stdin`,
  );
const load = (file: string) =>
  `document load @${file} --manager ${MANAGER} --purpose sign --number 007 --title Lease --sender Legal`;

beforeAll(() => {
  command = buildCommand();
});
afterAll(() => command.remove());
beforeEach(async () => {
  [location, scratch] = await Promise.all([
    testLocation(),
    testLocation(false),
  ]);
  await writeFile(join(scratch.data, 'lease.pdf'), tinyPdf('Lease'));
});
afterEach(async () => {
  await Promise.all(servers.splice(0).map(server => server.stop()));
  await Promise.all([location.remove(), scratch.remove()]);
});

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

test('serves HTTPS with a given certificate', async () => {
  const [cert = '', key = ''] = ['cert', 'key'].map(name =>
    join(scratch.data, name),
  );
  const make =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...make.split(' '), '-out', cert, '-keyout', key], {
    stdio: 'ignore',
  });
  const { url } = await serve('--tls-cert', cert, '--tls-key', key);
  const [reply] = await once(
    get(`${url}/health`, { ca: await readFile(cert) }),
    'response',
  );
  expect((reply as IncomingMessage).resume().statusCode).toBe(200);
});

test('a stop closes sockets, finishes the request under way, and exits with 0', async () => {
  const [server] = await Promise.all([serve(), addManager()]);
  const manager = await Client.signIn(server.url, MANAGER);
  const socket = await manager.watch();
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      ...manager.headers,
      'content-type': 'audio/aac',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  upload.write('first half');
  const stopped = server.stop();
  await once(socket, 'close');
  const [reply] = await once(upload.end('second half'), 'response');
  expect((reply as IncomingMessage).resume().statusCode).toBe(200);

  const { code, log } = await stopped;
  expect(code).toBe(0);
  const messages = log
    .trim()
    .split('\n')
    .map(line => JSON.parse(line).msg);
  expect(messages.slice(-2)).toEqual(['stopping', 'request']);
});

test('kill -9 under load loses no push that was answered', async () => {
  await addManager();
  const answered: unknown[] = [];
  let server = await serve();
  const manager = await Client.signIn(server.url, MANAGER);
  for (const killAt of [150, 400]) {
    const victim = server;
    await Promise.allSettled(
      Array.from({ length: 32 }, async () => {
        for (let sent = 0; sent < killAt; sent++) {
          const { body } = await manager.push('folder', 'create', FOLDER);
          if (answered.push(body.id) === killAt) {
            await victim.stop('SIGKILL');
          }
        }
      }),
    );
    expect((await victim.stop()).code).toBeNull();
    server = await serve();
    manager.url = server.url;
    expect(await manager.ids('folder')).toEqual(
      expect.arrayContaining(answered),
    );
  }
});
