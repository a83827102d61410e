/** Runs `prepare` on the first call and shares its result. A failure is tried again. */
export function onceUnlessFailed<T>(
  prepare: () => Promise<T>,
): () => Promise<T> {
  let result: Promise<T> | undefined;
  return () => {
    result ??= prepare().catch(error => {
      result = undefined;
      throw error;
    });
    return result;
  };
}
