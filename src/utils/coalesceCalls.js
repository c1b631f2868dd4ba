/**
 * Wraps an async `operation` so that it never runs twice at once. Calls made during a run share one following run,
 * so the promise of every call covers a run that started after that call.
 */
export function coalesceCalls(operation) {
  let currentRun = Promise.resolve();
  let nextRun = null;
  const startRun = () => {
    nextRun = null;
    return operation();
  };
  return () => {
    if (!nextRun) {
      nextRun = currentRun.then(startRun, startRun);
      currentRun = nextRun;
    }
    return nextRun;
  };
}
