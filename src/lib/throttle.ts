/**
 * Runs `task` at once, and at most once more per interval for as long as calls keep coming. The
 * interval doubles up to `maxIntervalMs`, and resets after one that had no call.
 */
export function throttleCalls(
  task: () => void,
  minIntervalMs: number,
  maxIntervalMs = minIntervalMs,
): { request: () => void; cancel: () => void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;

  function runTask(intervalMs: number): void {
    isRequested = false;
    timer = setTimeout(() => {
      timer = undefined;
      if (isRequested) runTask(Math.min(intervalMs * 2, maxIntervalMs));
    }, intervalMs);
    task();
  }

  return {
    request() {
      if (timer === undefined) runTask(minIntervalMs);
      else isRequested = true;
    },
    cancel() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
