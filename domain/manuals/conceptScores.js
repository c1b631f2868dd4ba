import { getLineChunk } from './manualIndex.js';

const BM25 = {
  saturation: 1.5,
  pageLengthWeight: 0.6,
  chunkLengthWeight: 0.5,
  // Below 1, since the rarest words of a spoken question are mostly not technical terms.
  rarityExponent: 0.4,
};
const WINDOW_LINE_COUNT = 3;

const createScores = () => ({
  pages: new Map(),
  chunks: new Map(),
  lines: new Map(),
  windows: new Map(),
  codeRows: new Map(),
  titles: new Map(),
  contexts: new Map(),
  headings: new Map(),
  headingTerms: new Map(),
});

const addScore = (scores, id, score = 1) =>
  scores.set(id, (scores.get(id) ?? 0) + score);

const raiseScore = (scores, id, score) =>
  scores.set(id, Math.max(scores.get(id) ?? 0, score));

const saturateFrequency = (frequency, relativeLength, lengthWeight) =>
  (frequency * (BM25.saturation + 1)) /
  (frequency +
    BM25.saturation * (1 - lengthWeight + lengthWeight * relativeLength));

function countByPage(index, term) {
  const counts = new Map();
  index.postings.lines
    .get(term)
    ?.forEach(line => addScore(counts, getLineChunk(index, line).page));
  return counts;
}

const computeRarity = (index, matchingPageCount) =>
  Math.log(
    1 + (index.pageCount - matchingPageCount + 0.5) / (matchingPageCount + 0.5),
  ) ** BM25.rarityExponent;

function scoreTerm(index, scores, { term, termWeight, value, pageCounts }) {
  const getIds = field => index.postings[field].get(term) ?? [];
  pageCounts.forEach((count, page) => {
    const relativeLength = index.pages[page].termCount / index.meanPageLength;
    raiseScore(
      scores.pages,
      page,
      value * saturateFrequency(count, relativeLength, BM25.pageLengthWeight),
    );
  });

  const chunkCounts = new Map(getIds('titles').map(chunkId => [chunkId, 1]));
  for (const line of getIds('lines')) {
    addScore(chunkCounts, index.chunkIdsByLine[line]);
    raiseScore(scores.lines, line, value);
    const { page } = getLineChunk(index, line);
    for (
      let start = line;
      start > line - WINDOW_LINE_COUNT &&
      getLineChunk(index, start)?.page === page;
      start--
    ) {
      raiseScore(scores.windows, start, value);
    }
  }
  chunkCounts.forEach((count, chunkId) => {
    const relativeLength =
      index.chunks[chunkId].termCount / index.meanChunkLength;
    raiseScore(
      scores.chunks,
      chunkId,
      value * saturateFrequency(count, relativeLength, BM25.chunkLengthWeight),
    );
  });

  for (const field of ['codeRows', 'titles', 'contexts', 'headings']) {
    getIds(field).forEach(id => raiseScore(scores[field], id, value));
  }
  getIds('headings').forEach(id =>
    raiseScore(scores.headingTerms, id, termWeight),
  );
}

/** A unit scores by the concept's best term in it, so that synonyms do not add up. Returns the best term's value. */
function scoreConcept(index, scores, concept) {
  // A rare synonym of a common word is no better evidence than the word.
  const maxRarity = computeRarity(index, countByPage(index, concept.term).size);
  let bestValue = 0;
  concept.terms.forEach((termWeight, term) => {
    const pageCounts = countByPage(index, term);
    if (pageCounts.size > 0) {
      const value =
        concept.weight *
        termWeight *
        Math.min(maxRarity, computeRarity(index, pageCounts.size));
      scoreTerm(index, scores, { term, termWeight, value, pageCounts });
      bestValue = Math.max(bestValue, value);
    }
  });
  return bestValue;
}

/**
 * Sums the scores of `concepts` for each unit of text. `scores` has one map from id to score per kind of unit; a window
 * is identified by its first line. `queryValue` is the score of a line that contains every concept.
 */
export function scoreConcepts(index, concepts) {
  const scores = createScores();
  let queryValue = 0;
  for (const concept of concepts) {
    const conceptScores = createScores();
    queryValue += scoreConcept(index, conceptScores, concept);
    Object.entries(conceptScores).forEach(([unit, scoresById]) =>
      scoresById.forEach((score, id) => addScore(scores[unit], id, score)),
    );
  }
  return { scores, queryValue };
}
