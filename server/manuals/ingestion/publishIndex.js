import {
  INDEX_FORMAT,
  serializeManualIndex,
} from '@sightglass/domain/manuals/manualIndex';
import { buildChunks } from './buildChunks.js';

/** Builds the lexical index of `pages` and makes the manual ready. Returns the changed manual. */
export function publishIndex(manuals, manualId, pages) {
  const chunks = buildChunks(pages);
  return manuals.replaceIndex(manualId, {
    chunks: chunks.map(({ page, text }, id) => ({ id, page, text })),
    content: serializeManualIndex(chunks),
    changes: {
      status: 'ready',
      indexFormat: INDEX_FORMAT,
      indexComplete: true,
      processedPageCount: pages.length,
    },
  });
}
