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
