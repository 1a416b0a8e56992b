/**
 * Runs `task` one at a time. Calls made during a run share one further run, so
 * every caller gets a run that began after its call. `task` must not reject.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let hasQueuedRun = false;
  return () => {
    if (!hasQueuedRun) {
      hasQueuedRun = true;
      latestRun = latestRun.then(() => {
        hasQueuedRun = false;
        return task();
      });
    }
    return latestRun;
  };
}
