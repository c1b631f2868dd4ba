import { formatChunkForModel } from './formatChunkForModel.js';

const NEAREST_CHUNK_COUNT = 100;
export const RERANKED_PAGE_COUNT = 10;
// Fitted with the lexical score's weight at 1; docs/retrieval.md gives the method.
const EMBEDDING_WEIGHT = 1.2;
const RERANK_WEIGHT = 0.3;
const TIMEOUTS_MS = { embedding: 2000, rerank: 4000 };
const OUTAGE_BACKOFF_MS = 15_000;
const MAX_QUERY_LENGTH = 600;

const sortByScore = items =>
  items.sort((left, right) => right.score - left.score);

/** Models differ in the range of their similarities, so each becomes its standard deviations above the lowest. */
function standardizeSimilarities(chunks) {
  const computeMean = getValue =>
    chunks.reduce((sum, chunk) => sum + getValue(chunk), 0) / chunks.length;
  const mean = computeMean(chunk => chunk.similarity);
  const deviation = Math.sqrt(
    computeMean(chunk => (chunk.similarity - mean) ** 2),
  );
  return new Map(
    chunks.map(({ id, similarity }) => [
      id,
      (similarity - chunks.at(-1).similarity) / deviation || 0,
    ]),
  );
}

/** Adds `similarities`, by chunk id, to the result of `rankPages`. A page gains that of its nearest chunk. */
export function fuseSimilarities(index, { pages, scores }, similarities) {
  const lexicalScores = new Map(pages.map(({ page, score }) => [page, score]));
  const pageScores = new Map(lexicalScores);
  const chunkScores = new Map(scores.chunks);
  similarities.forEach((similarity, chunkId) => {
    const { page } = index.chunks[chunkId];
    const gain = EMBEDDING_WEIGHT * similarity;
    pageScores.set(
      page,
      Math.max(
        pageScores.get(page) ?? 0,
        (lexicalScores.get(page) ?? 0) + gain,
      ),
    );
    chunkScores.set(chunkId, (chunkScores.get(chunkId) ?? 0) + gain);
  });
  return {
    pages: sortByScore(
      [...pageScores].map(([page, score]) => ({ page, score })),
    ),
    scores: { ...scores, chunks: chunkScores },
  };
}

/** Rerankers return probabilities or logits, so only the order of their scores is used. */
function fuseRerankScores(candidates, rerankScores) {
  const getRank = score =>
    1 + rerankScores.filter(other => other > score).length;
  return sortByScore(
    rerankScores.map((rerankScore, position) => ({
      passage: { ...candidates[position].passage, rerankScore },
      score:
        candidates[position].score -
        RERANK_WEIGHT * Math.log(getRank(rerankScore)),
    })),
  );
}

/** The steps of retrieval that call a model. Each does nothing when its model is absent, slow or failing. */
export function createModelRanking({
  repositories: { manuals },
  aiProvider,
  logger,
}) {
  const backoffDeadlines = { embedding: 0, rerank: 0 };

  /** Returns the array from `callModel(signal)`, or an empty one during an outage. */
  async function callOptionalModel(role, signal, callModel) {
    if (!aiProvider.models[role] || Date.now() < backoffDeadlines[role]) {
      return [];
    }
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUTS_MS[role]);
    try {
      return await callModel(
        AbortSignal.any([controller.signal, signal].filter(Boolean)),
      );
    } catch (error) {
      signal?.throwIfAborted();
      backoffDeadlines[role] = Date.now() + OUTAGE_BACKOFF_MS;
      logger.warn({ err: error, role }, 'searching without a model');
      return [];
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    /** Returns the standardized similarity of the manual's nearest chunks, by chunk id. */
    async findSimilarities(manual, query, signal) {
      if (manual.embeddingModel !== aiProvider.models.embedding) {
        return new Map();
      }
      const chunks = await callOptionalModel(
        'embedding',
        signal,
        async modelSignal => {
          const [embedding] = await aiProvider.embedTexts({
            texts: [query.slice(0, MAX_QUERY_LENGTH)],
            kind: 'query',
            signal: modelSignal,
          });
          return manuals.findNearestChunks(
            manual,
            manual.embeddingModel,
            embedding,
            NEAREST_CHUNK_COUNT,
          );
        },
      );
      return standardizeSimilarities(chunks);
    },

    /** Reorders the leading `candidates`, `{passage, score}`, and gives their passages a `rerankScore`. */
    async rerankCandidates(candidates, query, signal) {
      const rerankScores = await callOptionalModel(
        'rerank',
        signal,
        modelSignal =>
          aiProvider.rerankPassages({
            query: query.slice(0, MAX_QUERY_LENGTH),
            passages: candidates
              .slice(0, RERANKED_PAGE_COUNT)
              .map(({ passage }) =>
                formatChunkForModel({ ...passage, text: passage.excerpt }),
              ),
            signal: modelSignal,
          }),
      );
      return [
        ...fuseRerankScores(candidates, rerankScores),
        ...candidates.slice(rerankScores.length),
      ];
    },
  };
}
