import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import type { Location } from '../organisation';

const flagsFor = ({ data, databaseUrl, s3Url }: Location) => [
  ...['--data', data],
  ...(databaseUrl ? ['--database-url', databaseUrl] : []),
  ...(s3Url ? ['--s3-url', s3Url] : []),
];

/** Runs the built command at `script` as its own process. */
export function commandAt(script: string) {
  const start = (location: Location, args: string[]) =>
    spawn(process.execPath, [script, ...args, ...flagsFor(location)]);

  return {
    async run(location: Location, args: string[], input: string | Buffer = '') {
      const child = start(location, args);
      child.stdin.on('error', () => {}).end(input);
      const [out, err, [code]] = await Promise.all([
        text(child.stdout),
        text(child.stderr),
        once(child, 'exit'),
      ]);
      return { out, err, code: code as number };
    },

    async serve(location: Location, ...args: string[]) {
      const child = start(location, ['serve', '--port=0', '--json', ...args]);
      const log = text(child.stderr);
      const exit = once(child, 'exit');
      for await (const line of createInterface(child.stdout)) {
        return {
          url: (JSON.parse(line) as { url: string }).url,
          pid: child.pid,
          async stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal);
            return { code: (await exit)[0] as number | null, log: await log };
          },
        };
      }
      throw new Error(`The server did not start: ${await log}`);
    },
  };
}

/** Builds the command from today's source, in a folder from which it finds node_modules. */
export function buildCommand() {
  const folder = join(process.cwd(), 'dist', `test-${randomUUID()}`);
  execFileSync(process.execPath, ['server/build.mjs', folder]);
  return {
    ...commandAt(join(folder, 'execdocs.mjs')),
    remove: () => rmSync(folder, { recursive: true }),
  };
}
