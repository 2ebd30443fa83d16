const ROWS_PER_STATEMENT = 500;

/** Cuts a list so that no statement passes the databases' limit on parameters. */
export function* slices<T>(items: readonly T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}
