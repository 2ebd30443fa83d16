import type { ErrorBody } from '../src/domain/wire';

const STATUS = {
  bad_request: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  revoked: 401,
  not_found: 404,
  too_large: 413,
  bad_range: 416,
  too_many_attempts: 429,
} as const;

/** A request that the server turns down for a reason outside the records' rules. */
export class Failure extends Error {
  constructor(
    readonly code: keyof typeof STATUS,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }

  get status(): number {
    return STATUS[this.code];
  }

  toJSON(): ErrorBody {
    return { error: this.code, message: this.message };
  }
}

export const tooLarge = (what: string, maxBytes: number) =>
  new Failure(
    'too_large',
    `${what} is larger than the limit of ${maxBytes / 1024 / 1024} MB`,
  );
