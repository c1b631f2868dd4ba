import { inflateSync } from 'node:zlib';
import { CodedError } from '@sightglass/domain/errors';
import { Piscina } from 'piscina';
import { createCellLimitError } from './importErrors.js';

const IDLE_TIMEOUT_MS = 30_000;
const PARSE_TIMEOUT_MS = 240_000;
const MAX_HEAP_MEGABYTES = 2048;

/** Yields the JSON of each of an import's `batches`, one at a time. */
export function* inflateBatches(batches) {
  for (const batch of batches) {
    yield inflateSync(batch).toString();
  }
}

/** Parses price lists in a worker thread, one at a time. The idle thread exits and frees its memory. */
export function createPriceListParser() {
  const pool = new Piscina({
    filename: import.meta.resolve('./priceListThread.js'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  return {
    async parseFile(task) {
      const { result, error } = await pool
        .run(task, { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) })
        .catch(threadError => {
          throw threadError.code === 'ERR_WORKER_OUT_OF_MEMORY' ||
            threadError.name === 'AbortError'
            ? createCellLimitError()
            : threadError;
        });
      if (error) {
        throw new CodedError(error.statusCode, error.code, error.message);
      }
      return result;
    },
    close: () => pool.destroy(),
  };
}
