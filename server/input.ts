import { z } from 'zod';
import { nameUpTo } from '../src/domain/characters';

/** A name or title typed in the back office. Line breaks and tabs in it become spaces. */
export const lineUpTo = (max: number) =>
  z
    .string()
    .transform(text => text.replace(/\s*\p{Cc}[\s\p{Cc}]*/gu, ' ').normalize())
    .pipe(nameUpTo(max));

/** Throws one line that names each bad field. */
export function checked<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new Error(describeIssues(result.error));
  }
  return result.data;
}

export const describeIssues = ({ issues }: z.ZodError): string =>
  issues
    .slice(0, 6)
    .map(({ path, message }) =>
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    )
    .join('; ');
