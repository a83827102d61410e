export const ignore = (): undefined => undefined;

export type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another. One that fails does not hold up the rest. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(ignore);
    return result;
  };
}

/** Runs a task one at a time. All calls made during a run share the next one. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createQueue();
  let waiting: Promise<void> | undefined;
  return () => {
    waiting ??= enqueue(() => {
      waiting = undefined;
      return task();
    });
    return waiting;
  };
}
