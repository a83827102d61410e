const STALL_MS = 10_000;

/**
 * Aborts work that makes no progress for ten seconds. A plain timeout would cut
 * off a long list on a slow line.
 */
export async function guardAgainstStall<T>(
  controller: AbortController,
  work: (onProgress: () => void) => Promise<T>,
): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;
  const onProgress = (): void => {
    clearTimeout(timer);
    if (!isSettled) {
      timer = setTimeout(() => controller.abort(), STALL_MS);
    }
  };
  onProgress();
  try {
    return await work(onProgress);
  } finally {
    isSettled = true;
    clearTimeout(timer);
  }
}
