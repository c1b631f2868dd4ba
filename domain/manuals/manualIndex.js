import MiniSearch from 'minisearch';
import { extractTerms } from './terms.js';

/** Increment after a change to chunking or to indexed terms; workers then rebuild every stored index. */
export const INDEX_FORMAT = 1;

const OPTIONS = {
  fields: ['sectionTitle', 'text'],
  tokenize: extractTerms,
  processTerm: term => term,
};

/** Returns the JSON text that `GET /manuals/:id/index` serves. */
export function serializeManualIndex(chunks) {
  const terms = new MiniSearch(OPTIONS);
  terms.addAll(
    chunks
      .map((chunk, id) => ({ ...chunk, id }))
      .filter(chunk => chunk.isCitable),
  );
  return JSON.stringify({ chunks, terms });
}

/** Loads the JSON text of `GET /manuals/:id/index`, yielding to the event loop between batches of terms. */
export async function loadManualIndex(content) {
  const { chunks, terms } = JSON.parse(content);
  return { chunks, terms: await MiniSearch.loadJSAsync(terms, OPTIONS) };
}

export const getPageText = (index, page) =>
  index.chunks
    .filter(chunk => chunk.page === page)
    .map(chunk => chunk.text)
    .join('\n');
