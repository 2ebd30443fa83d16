/** The fields of `edited` that differ from `original`: all that an update should send. */
export const changedFields = <T extends object>(
  original: T,
  edited: Partial<T>,
): Partial<T> =>
  Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) =>
        JSON.stringify(value ?? null) !==
        JSON.stringify(original[field as keyof T] ?? null),
    ),
  ) as Partial<T>;
