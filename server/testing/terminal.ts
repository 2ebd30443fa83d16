// Importing this gives each test of a file the built command, an empty place and a scratch folder.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PASSWORD } from './Client';
import { buildCommand } from './command';
import { testLocation, type TestLocation } from './testLocation';
import { tinyPdf } from './tinyPdf';

export const MANAGER = 'manager@example.com';
export let command: ReturnType<typeof buildCommand>;
export let location: TestLocation;
export let scratch: TestLocation;
const servers: Awaited<ReturnType<typeof command.serve>>[] = [];

/** Arguments are separated by spaces, and `@name` is a file in the scratch folder. */
export const run = (line: string) =>
  command.run(
    location,
    line.split(' ').map(word => word.replace(/^@/, `${scratch.data}/`)),
    `${PASSWORD}\n`,
  );

export async function json(line: string) {
  const { out, err, code } = await run(`${line} --json`);
  expect([code, err]).toEqual([0, '']);
  return JSON.parse(out);
}

export async function serve(...args: string[]) {
  const server = await command.serve(location, ...args);
  servers.push(server);
  return server;
}

export const addManager = (email = MANAGER) =>
  json(
    `user add --email ${email} --name Maria --role manager --password-stdin`,
  );
export const load = (file: string) =>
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
