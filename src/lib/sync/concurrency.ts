const MAX_REQUEST_COUNT = 4;

/** Runs `task` on a few values at once. After a failure it starts no more, and awaits the rest. */
export async function forEachConcurrently<Value>(
  values: readonly Value[],
  task: (value: Value) => Promise<void>,
): Promise<void> {
  const remainingValues = values.toReversed();
  const errors: unknown[] = [];

  async function runWorker(): Promise<void> {
    while (errors.length === 0 && remainingValues.length > 0) {
      await task(remainingValues.pop() as Value).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: MAX_REQUEST_COUNT }, runWorker));
  if (errors.length > 0) throw errors[0];
}
