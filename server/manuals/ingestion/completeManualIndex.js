import fs from 'node:fs/promises';
import { INDEX_FORMAT } from '@sightglass/domain/manuals/manualIndex';

// The main thread must load sharp before a worker thread does, or its libraries unload when that thread exits.
import 'sharp';
import { splitIntoBatches } from '@sightglass/domain/splitIntoBatches';
import { createThreadPool } from '../../threadPool.js';
import { publishIndex } from './publishIndex.js';

// A long scan becomes searchable in parts, and takes turns with other manuals.
const OCR_PAGES_PER_RUN = 25;
const OCR_THREAD_COUNT = 2;
const CHUNKS_PER_SAVE = 64;

const runInOcrThread = createThreadPool({
  moduleUrl: import.meta.resolve('./ocrThread.js'),
  maxThreadCount: OCR_THREAD_COUNT,
  timeoutMs: 300_000,
  isBackground: true,
});

export const isIndexCurrent = (manual, { models }) =>
  manual.indexComplete &&
  manual.indexFormat >= INDEX_FORMAT &&
  (!models.embedding || manual.embeddingModel === models.embedding);

async function recognizePages(
  { repositories: { manuals }, mediaStore, logger },
  manual,
  pages,
  signal,
) {
  const filePath = mediaStore.getPath(manual.fileKey);

  async function recognizePage(page) {
    try {
      return {
        ...page,
        ...(await runInOcrThread('recognizePage', {
          filePath,
          pageNumber: page.page,
          lines: page.lines,
        })),
      };
    } catch (error) {
      logger.warn(
        { err: error, manualId: manual.id, page: page.page },
        'OCR failed',
      );
      return { ...page, textStatus: 'unreadable' };
    }
  }

  for (const batch of splitIntoBatches(pages, OCR_THREAD_COUNT)) {
    signal.throwIfAborted();
    // A missing media volume is an outage, not an unreadable page.
    await fs.access(filePath);
    await manuals.savePages(
      manual.id,
      await Promise.all(batch.map(recognizePage)),
    );
  }
}

async function embedChunks(
  { repositories: { manuals }, aiProvider },
  manual,
  signal,
) {
  const embeddingModel = aiProvider.models.embedding;
  const chunks = await manuals.listChunksWithoutEmbedding(
    manual,
    embeddingModel,
  );
  for (const batch of splitIntoBatches(chunks, CHUNKS_PER_SAVE)) {
    const embeddings = await aiProvider.embedTexts({
      texts: batch.map(chunk => chunk.text),
      kind: 'passage',
      signal,
    });
    await manuals.saveEmbeddings(
      manual,
      embeddingModel,
      batch.map(({ id }, index) => ({ id, embedding: embeddings[index] })),
    );
  }
  await manuals.updateManual(
    manual.id,
    { embeddingModel },
    { indexVersion: manual.indexVersion },
  );
}

async function advanceIndex(services, manualId, signal) {
  const { manuals } = services.repositories;
  const pendingPages = await manuals.listPages(manualId, {
    textStatus: 'needs_ocr',
  });
  // A null format marks the stored index as outdated, so that it is rebuilt even after a crash.
  let manual = await manuals.updateManual(manualId, {
    indexComplete: false,
    ...(pendingPages.length > 0 && { indexFormat: null }),
  });
  await recognizePages(
    services,
    manual,
    pendingPages.slice(0, OCR_PAGES_PER_RUN),
    signal,
  );
  if (manual.indexFormat < INDEX_FORMAT) {
    manual = await publishIndex(
      manuals,
      manualId,
      await manuals.listPages(manualId),
    );
  }
  if (pendingPages.length > OCR_PAGES_PER_RUN) {
    return;
  }
  if (services.aiProvider.models.embedding) {
    await embedChunks(services, manual, signal);
  }
  await manuals.updateManual(
    manualId,
    { indexComplete: true },
    { indexVersion: manual.indexVersion },
  );
}

/**
 * Stage 2: OCR, a rebuild of an outdated index, then embeddings. Progress is saved as it is made, and resumeManuals
 * enqueues the task again until the index is current, so an outage needs no retry here.
 */
export async function completeManualIndex(services, { manualId }, signal) {
  const manual = await services.repositories.manuals.findManual(manualId);
  if (
    manual.status === 'ready' &&
    !isIndexCurrent(manual, services.aiProvider)
  ) {
    await advanceIndex(services, manualId, signal).catch(error =>
      services.logger.warn({ err: error, manualId }, 'indexing is postponed'),
    );
  }
}
