import { INDEX_FORMAT } from '@sightglass/domain/manuals/manualIndex';
import { runInIngestionThread } from './ingestionThreadPool.js';

/** Builds the lexical index of `pages` and makes the manual ready. Returns the changed manual. */
export const publishIndex = async (manuals, manualId, pages) =>
  manuals.replaceIndex(manualId, {
    ...(await runInIngestionThread('buildIndex', { pages })),
    changes: {
      status: 'ready',
      processedPageCount: pages.length,
      unreadablePages: pages
        .filter(page => page.textStatus === 'unreadable')
        .map(({ page }) => page),
      indexFormat: INDEX_FORMAT,
      indexComplete: false,
      embeddingModel: null,
    },
  });
