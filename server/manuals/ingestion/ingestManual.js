import { CodedError, createInvalidInputError } from '@sightglass/domain/errors';
import pLimit from 'p-limit';
import { enqueueIndexCompletion, enqueueRematching } from '../manualTasks.js';
import { splitIntoBatches } from '@sightglass/domain/splitIntoBatches';
import { INGESTION_THREAD_COUNT } from './ingestionThreadPool.js';
import { publishIndex } from './publishIndex.js';
import {
  createDamagedPdfError,
  extractPdfPages,
  readPdfStructure,
} from './readPdf.js';
import { needsOcr } from './textQuality.js';

const MAX_BATCH_SIZE = 16;
const MAX_ATTEMPT_COUNT = 5;
const DAMAGED_PAGE = {
  width: 612,
  height: 792,
  label: null,
  lines: [],
  textStatus: 'unreadable',
};

export const needsIngestion = manual =>
  ['queued', 'processing'].includes(manual.status);

const buildPage = (page, extracted, outline) => ({
  page,
  bookmarks: outline.filter(entry => entry.page === page),
  ...(extracted
    ? {
        ...extracted,
        textStatus: needsOcr(extracted.lines) ? 'needs_ocr' : 'read',
      }
    : DAMAGED_PAGE),
});

async function extractAndSavePages(manuals, manualId, filePath) {
  const { pageCount, outline } = await readPdfStructure(filePath);
  await manuals.updateManual(manualId, { pageCount });
  const pageNumbers = Array.from(
    { length: pageCount },
    (_, index) => index + 1,
  );
  const batchSize = Math.min(
    MAX_BATCH_SIZE,
    Math.ceil(pageCount / INGESTION_THREAD_COUNT),
  );
  const limitConcurrency = pLimit(INGESTION_THREAD_COUNT);
  let processedPageCount = 0;

  async function processBatch(batch) {
    const extracted = await extractPdfPages(filePath, batch);
    const pages = batch.map((page, index) =>
      buildPage(page, extracted[index], outline),
    );
    await manuals.savePages(manualId, pages);
    processedPageCount += pages.length;
    await manuals.updateManual(manualId, { processedPageCount });
    return pages;
  }

  const batches = await Promise.all(
    splitIntoBatches(pageNumbers, batchSize).map(batch =>
      limitConcurrency(processBatch, batch),
    ),
  ).finally(limitConcurrency.clearQueue);
  const pages = batches.flat();
  if (pages.every(page => page.textStatus === 'unreadable')) {
    throw createDamagedPdfError();
  }
  return pages;
}

async function processManual(
  { repositories: { manuals }, mediaStore },
  { id, fileKey, attemptCount },
) {
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    throw createInvalidInputError(
      `Processing was interrupted ${attemptCount} times. Check the worker's log and memory, then retry.`,
    );
  }
  await manuals.updateManual(id, {
    status: 'processing',
    attemptCount: attemptCount + 1,
    processedPageCount: 0,
  });
  await publishIndex(
    manuals,
    id,
    await extractAndSavePages(manuals, id, mediaStore.getPath(fileKey)),
  );
}

/**
 * Stage 1: extracts the text layer and builds the lexical index. A defect of the file fails the manual; any other
 * error is thrown, so that the queue retries the task.
 */
export async function ingestManual(services, { manualId }) {
  const {
    repositories: { manuals },
    taskQueue,
  } = services;
  const manual = await manuals.findManual(manualId);
  try {
    if (needsIngestion(manual)) {
      await processManual(services, manual);
    }
    await enqueueRematching(taskQueue, manualId);
    await enqueueIndexCompletion(taskQueue, manualId);
  } catch (error) {
    if (!(error instanceof CodedError)) {
      throw error;
    }
    await manuals.updateManual(manualId, {
      status: 'failed',
      failureReason: error.message,
    });
  }
}
