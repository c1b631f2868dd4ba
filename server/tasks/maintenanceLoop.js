const INTERVAL_MS = 5000;

/** Calls `runMaintenance` now and at each interval, never concurrently. Returns a function that ends the loop. */
export function startMaintenanceLoop(logger, runMaintenance) {
  let currentRun = null;
  function startRun() {
    currentRun ??= runMaintenance()
      .catch(error => logger.warn({ err: error }, 'worker maintenance failed'))
      .finally(() => {
        currentRun = null;
      });
  }
  const timer = setInterval(startRun, INTERVAL_MS);
  startRun();
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
