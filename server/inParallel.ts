/** Runs `work` on every item, a few at a time. After a failure it starts no more. */
export async function inParallel<T>(
  items: Iterable<T>,
  width: number,
  work: (item: T) => Promise<void>,
): Promise<void> {
  const queue = [...items].reverse();
  const errors: unknown[] = [];
  await Promise.all(
    Array.from({ length: width }, async () => {
      while (queue.length > 0 && errors.length === 0) {
        await work(queue.pop() as T).catch(error => errors.push(error));
      }
    }),
  );
  if (errors.length > 0) {
    throw errors[0];
  }
}
