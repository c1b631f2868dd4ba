/** Increment after a change to chunking or to indexed terms; workers then rebuild every stored index. */
export const INDEX_FORMAT = 3;

/**
 * Loads the JSON text of `GET /manuals/:id/index`.
 *
 * `chunks` are in reading order, and their lines are numbered through the whole manual from `firstLine`. Each map in
 * `postings` gives, for a term, ids with one entry per occurrence: of lines in `lines` and `codeRows`, of chunks in
 * `titles` and `contexts`, and of `headings` in `headings`.
 */
export function loadManualIndex(content) {
  const { outline, pages, chunks, headings, lineCount, postings } =
    JSON.parse(content);
  const chunkIdsByLine = new Int32Array(lineCount);
  chunks.forEach(({ firstLine, boxes }, id) =>
    chunkIdsByLine.fill(id, firstLine, firstLine + boxes.length / 4),
  );
  const termCount = chunks.reduce((sum, chunk) => sum + chunk.termCount, 0);
  const pageCount = Object.keys(pages).length;
  return {
    outline,
    pages,
    pageCount,
    chunks,
    chunkIdsByLine,
    headings,
    postings: Object.fromEntries(
      postings.map(([field, entries]) => [field, new Map(entries)]),
    ),
    meanPageLength: termCount / pageCount,
    meanChunkLength: termCount / chunks.length,
  };
}

export const getLineChunk = (index, line) =>
  index.chunks[index.chunkIdsByLine[line]];

export const listPageChunks = (index, page) =>
  index.chunks.filter(chunk => chunk.page === page);

export const getPageText = (index, page) =>
  listPageChunks(index, page)
    .map(chunk => chunk.text)
    .join('\n');
