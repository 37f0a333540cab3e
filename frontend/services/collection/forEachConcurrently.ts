/**
 * Processes `values` in order, at most `concurrency` at a time. After a failure it starts no further value,
 * waits for the running ones, and then rejects with the first error.
 */
export async function forEachConcurrently<Value>(
  values: readonly Value[],
  concurrency: number,
  processValue: (value: Value) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function runWorker(): Promise<void> {
    while (nextIndex < values.length && errors.length === 0) {
      await processValue(values[nextIndex++]).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}
