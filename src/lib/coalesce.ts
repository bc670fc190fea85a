/**
 * Wraps `task` so that it never runs twice at once. All calls made during a run share one further
 * run, so each caller's promise settles with a run that began after its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let currentRun: Promise<Result> | null = null;
  let nextRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    nextRun = null;
    currentRun = task().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return () => {
    if (nextRun) return nextRun;
    if (!currentRun) return startRun();
    nextRun = currentRun.then(startRun, startRun);
    return nextRun;
  };
}

/** Runs `task` at once, and at most once more per `intervalMs` for as long as calls keep coming. */
export function throttleCalls(
  task: () => void,
  intervalMs: number,
): { request: () => void; cancel: () => void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;

  function request(): void {
    isRequested = timer !== undefined;
    if (isRequested) return;
    timer = setTimeout(() => {
      timer = undefined;
      if (isRequested) request();
    }, intervalMs);
    task();
  }

  return { request, cancel: () => clearTimeout(timer) };
}
