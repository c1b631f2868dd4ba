import os from 'node:os';
import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 60 * 60 * 1000;
const CORES_PER_THREAD = 4;

/** Runs Silero voice activity detection off the event loop. No thread starts before the first connection. */
export function createSileroPool() {
  const pool = new Piscina({
    filename: import.meta.resolve('./sileroThread.js'),
    minThreads: 0,
    maxThreads: Math.ceil(os.availableParallelism() / CORES_PER_THREAD),
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return {
    loadModel: () => pool.run({ windows: [] }),
    scoreWindows: (windows, state) => pool.run({ windows, state }),
    close: () => pool.destroy(),
  };
}
