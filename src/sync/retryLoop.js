import { coalesceCalls } from '../utils/coalesceCalls.js';

const MIN_RETRY_DELAY_MS = 500;

/**
 * Runs `operation` on request, `intervalMs` after a success, and with jittered exponential backoff after a failure.
 * Timers run only between `start` and `stop`.
 */
export function createRetryLoop(
  operation,
  { intervalMs = null, maxRetryDelayMs },
) {
  let isStarted = false;
  let failureCount = 0;
  let timer;

  const getRetryDelayMs = () =>
    Math.min(maxRetryDelayMs, MIN_RETRY_DELAY_MS * 2 ** failureCount) *
    (0.5 + Math.random() / 2);

  /** Resolves whether the operation succeeded. */
  const runNow = coalesceCalls(async () => {
    clearTimeout(timer);
    try {
      await operation();
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    const delayMs = failureCount > 0 ? getRetryDelayMs() : intervalMs;
    if (isStarted && delayMs !== null) {
      timer = setTimeout(runNow, delayMs);
    }
    return failureCount === 0;
  });

  return {
    runNow,
    /** Runs the operation unless the loop is stopped or is waiting to retry. */
    requestRun() {
      if (isStarted && failureCount === 0) {
        runNow();
      }
    },
    start() {
      isStarted = true;
      runNow();
    },
    stop() {
      isStarted = false;
      clearTimeout(timer);
    },
  };
}
