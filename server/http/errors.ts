import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { LIMITS } from '../../src/domain/limits';
import { Refusal } from '../../src/domain/refusal';
import { Failure, tooLarge } from '../failure';

function explained(error: FastifyError): Failure | Refusal | undefined {
  if (error instanceof Failure || error instanceof Refusal) {
    return error;
  }
  if (error.statusCode === 413) {
    return tooLarge('The body', LIMITS.outboxItemBytes);
  }
  if (error.statusCode === 415) {
    return new Failure(
      'bad_request',
      "The Content-Type must be application/json or, for /media, the media's own",
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Failure('bad_request', error.message.slice(0, 500));
  }
  return undefined;
}

/** Every error leaves as `{error, message}`, and one that nobody foresaw gives no details. */
export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const known = explained(error);
  if (known instanceof Failure) {
    reply.headers(known.headers);
  }
  if (!known && !request.raw.readableAborted) {
    request.log.error({ err: error }, 'request failed');
  }
  reply
    .code(known?.status ?? 500)
    .type('application/json')
    .send(
      JSON.stringify(
        known ?? { error: 'server_error', message: 'The server failed' },
      ),
    );
}
