import { InvalidArgumentError, Option, type Command } from 'commander';
import { perform, print } from './command';
import type { ServeOptions } from './serve';

const LOG_LEVELS = ['info', 'warn', 'error', 'silent'];

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  }
  return Number(text);
}

const serving = (command: Command, logLevel: string) =>
  command
    .option('--port <port>', '0 takes any free port', parsePort, 8080)
    .option('--host <host>', 'the address to listen on', '127.0.0.1')
    .option('--tls-cert <file>', 'serve HTTPS with this PEM certificate chain')
    .option('--tls-key <file>', "the certificate's PEM key")
    .option(
      '--trust-proxy <addresses>',
      'believe X-Forwarded-For from these addresses or ranges',
    )
    .addOption(
      new Option('--log-level <level>', 'logs are JSON lines on standard error')
        .choices(LOG_LEVELS)
        .default(logLevel),
    );

export function addServeCommands(program: Command): void {
  perform<ServeOptions>(
    serving(
      program.command('serve').description('serve the API and the browser app'),
      'info',
    ),
    async (org, options) => {
      const { serve } = await import('./serve');
      await serve(org, options, url =>
        print(options, { json: { url }, text: `Serving on ${url}` }),
      );
      return undefined;
    },
  );
}
