// The operations of runInIngestionThread.
import { formatChunkForModel } from '../formatChunkForModel.js';
import { buildChunks } from './buildChunks.js';
import { serializeIndex } from './serializeIndex.js';

export {
  countPages,
  extractPages,
  readStructure,
} from '../pdf/pdfOperations.js';

/** Returns the serialized index and the citable chunks as they are embedded. */
export function buildIndex({ pages }) {
  const chunks = buildChunks(pages);
  return {
    content: serializeIndex(chunks),
    chunks: chunks.flatMap((chunk, id) =>
      chunk.isCitable
        ? { id, page: chunk.page, text: formatChunkForModel(chunk) }
        : [],
    ),
  };
}
