import { scoreConcepts } from './conceptScores.js';
import { getLineChunk } from './manualIndex.js';
import { extractConcepts } from './queryConcepts.js';
import { classifyIntent } from './queryIntent.js';

// Fitted as log-odds that a page answers the question; docs/retrieval.md gives the method.
const SIGNAL_WEIGHTS = {
  page: 1.3,
  chunk: 0.9,
  window: 1.1,
  title: 1,
  context: 0.6,
  heading: 1.5,
  intent: 1.5,
  codeRow: 0.4,
  troubleshooting: 2.3,
};

/** Returns `{page, signals}` for each matching page. A signal is the score of the page's best unit of one kind. */
function collectSignals(index, { scores, queryValue }, intent) {
  const candidates = new Map();
  const scale = Math.sqrt(queryValue);
  scores.pages.forEach((score, page) => {
    const troubleshooting =
      intent === 'symptom' ? index.pages[page].troubleshooting : 0;
    candidates.set(page, {
      page,
      signals: { page: score / scale, troubleshooting },
    });
  });

  function addSignal(name, scoresById, getChunk, getFactor = () => 1) {
    scoresById.forEach((score, id) => {
      const signals = candidates.get(getChunk(id).page)?.signals ?? {};
      signals[name] = Math.max(
        signals[name] ?? 0,
        (score * getFactor(id)) / scale,
      );
    });
  }

  const getChunk = id => index.chunks[id];
  const getChunkOfLine = line => getLineChunk(index, line);
  const getIntentFit = id => getChunk(id).intents[intent] ?? 0;
  addSignal('chunk', scores.chunks, getChunk);
  addSignal('intent', scores.chunks, getChunk, getIntentFit);
  addSignal('title', scores.titles, getChunk);
  addSignal('context', scores.contexts, getChunk);
  addSignal('window', scores.windows, getChunkOfLine);
  addSignal(
    'codeRow',
    scores.codeRows,
    getChunkOfLine,
    line => getChunkOfLine(line).intents.symptom,
  );
  addSignal(
    'heading',
    scores.headings,
    id => getChunk(index.headings[id].chunkId),
    id =>
      Math.sqrt(
        Math.min(1, scores.headingTerms.get(id) / index.headings[id].termCount),
      ),
  );
  return [...candidates.values()];
}

/**
 * Ranks the pages that share a concept with the query.
 *
 * @param {{text: string, weight: number}[]} queryParts the result of `resolveFollowUp`
 * @returns {{pages: {page, score, signals}[], scores: object}} `scores` is for `buildPassage`
 */
export function rankPages(index, queryParts) {
  const match = scoreConcepts(index, extractConcepts(index, queryParts));
  const pages = collectSignals(index, match, classifyIntent(queryParts[0].text))
    .map(({ page, signals }) => ({
      page,
      signals,
      score: Object.entries(signals).reduce(
        (sum, [name, value]) => sum + SIGNAL_WEIGHTS[name] * value,
        0,
      ),
    }))
    .sort((left, right) => right.score - left.score || left.page - right.page);
  return { pages, scores: match.scores };
}
