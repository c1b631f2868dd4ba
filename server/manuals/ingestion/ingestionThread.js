// The operations of runInIngestionThread.
import { formatChunkForModel } from '../formatChunkForModel.js';
import { analyzePages } from './analyzePages.js';
import { buildChunks } from './buildChunks.js';
import { buildOutline } from './buildOutline.js';
import { serializeIndex } from './serializeIndex.js';

export {
  countPages,
  extractPages,
  readStructure,
} from '../pdf/pdfOperations.js';

/** Returns the serialized index and the citable chunks as they are embedded. */
export function buildIndex({ pages }) {
  const analyzedPages = analyzePages(pages);
  const chunks = buildChunks(analyzedPages);
  return {
    content: serializeIndex(chunks, buildOutline(analyzedPages)),
    chunks: chunks.flatMap((chunk, id) =>
      chunk.isCitable
        ? { id, page: chunk.page, text: formatChunkForModel(chunk) }
        : [],
    ),
  };
}
