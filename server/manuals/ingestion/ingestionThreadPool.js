import { createThreadPool } from '../../threadPool.js';

export const INGESTION_THREAD_COUNT = 4;

export const runInIngestionThread = createThreadPool({
  moduleUrl: import.meta.resolve('./ingestionThread.js'),
  maxThreadCount: INGESTION_THREAD_COUNT,
  timeoutMs: 120_000,
  isBackground: true,
});
