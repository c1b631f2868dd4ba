import os from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

const OPERATION_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 120_000;

/**
 * Returns `run(name, parameters)`, which calls an export of pdfThread.js in a pool of worker threads. An operation that
 * exceeds the timeout has its thread terminated and rejects with an AbortError. Idle threads exit and free their memory.
 */
export function createPdfThreads(maxThreadCount) {
  const maxThreads = Math.min(maxThreadCount, os.availableParallelism());
  const pool = new Piscina({
    filename: import.meta.resolve('./pdfThread.js'),
    minThreads: 0,
    maxThreads,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Operations wait here, so that the timeout does not count time in the queue.
  const limitConcurrency = pLimit(maxThreads);
  return (name, parameters) =>
    limitConcurrency(() =>
      pool.run(parameters, {
        name,
        signal: AbortSignal.timeout(OPERATION_TIMEOUT_MS),
      }),
    );
}
