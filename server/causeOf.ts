import { getSystemErrorMap } from 'node:util';

type SystemError = NodeJS.ErrnoException & { address?: string; port?: number };

/** An error in words for the back office: "report.pdf: no such file or directory". */
export function causeOf(error: unknown): string {
  const { errors } = error as Partial<AggregateError>;
  const { message, errno, path, address, port } = (errors?.[0] ??
    error) as SystemError;
  const [, meaning] = getSystemErrorMap().get(errno ?? 0) ?? [];
  const subject = path ?? (address && `${address}:${port}`);
  return meaning && subject ? `${subject}: ${meaning}` : message;
}
