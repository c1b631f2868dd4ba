import { findLeadingCode } from '@sightglass/domain/manuals/faultCodes';
import { resolveFollowUp } from '@sightglass/domain/manuals/followUps';
import { rankPages } from '@sightglass/domain/manuals/pageRanking';
import {
  buildPassage,
  listPagePassages,
} from '@sightglass/domain/manuals/passages';
import { createIndexCache } from './indexCache.js';
import {
  createModelRanking,
  fuseSimilarities,
  RERANKED_PAGE_COUNT,
} from './modelRanking.js';

const listFaultCodes = index => [
  ...new Set(
    index.chunks
      .filter(chunk => chunk.intents?.symptom >= 0.5)
      .flatMap(chunk =>
        chunk.text.split('\n').flatMap(line => findLeadingCode(line) ?? []),
      ),
  ),
];

const addManualFields = (manual, passages) =>
  passages.map(passage => ({
    manualId: manual.id,
    manualTitle: manual.title,
    ...passage,
  }));

export function createRetrievalService(services) {
  const { manuals } = services.repositories;
  const getIndex = createIndexCache(manuals);
  const { findSimilarities, rerankCandidates } = createModelRanking(services);

  async function searchWithModels(
    index,
    manual,
    { query, previousQueries, limit = 10, signal },
  ) {
    const queryParts = resolveFollowUp(query, previousQueries);
    const modelQuery = queryParts
      .map(part => part.query)
      .join(' ')
      .trim();
    const ranking = rankPages(index, queryParts);
    const buildCandidates = ({ pages, scores }) =>
      pages
        .slice(0, Math.max(limit, RERANKED_PAGE_COUNT))
        .map(({ page, score }) => ({
          passage: buildPassage(index, page, scores),
          score,
        }));
    const selectPassages = candidates =>
      candidates
        .slice(0, limit)
        .map(({ passage, score }) => ({ ...passage, score }));
    // Models do not tell one code from another, so a code that has a row in the manual is ranked without them.
    if (!modelQuery || ranking.scores.codeRows.size > 0) {
      return selectPassages(buildCandidates(ranking));
    }
    const similarities = await findSimilarities(manual, modelQuery, signal);
    const fusedCandidates = buildCandidates(
      fuseSimilarities(index, ranking, similarities),
    );
    return selectPassages(
      await rerankCandidates(fusedCandidates, modelQuery, signal),
    );
  }

  /** Returns `listItems(index, manual)`, or no items when the manual is not ready. */
  async function listFromIndex(manualId, listItems) {
    const manual = await manuals.findManual(manualId);
    return manual?.status === 'ready'
      ? listItems(await getIndex(manual), manual)
      : [];
  }

  return {
    /** Returns the best passage of each of the best pages, best first. Differences in `score` are log-odds. */
    retrievePassages: ({ manualId, ...options }) =>
      listFromIndex(manualId, async (index, manual) =>
        addManualFields(manual, await searchWithModels(index, manual, options)),
      ),

    /** Returns every citable chunk of a page as a passage, in reading order. */
    listPagePassages: ({ manualId, page }) =>
      listFromIndex(manualId, (index, manual) =>
        addManualFields(manual, listPagePassages(index, page)),
      ),

    listOutline: manualId => listFromIndex(manualId, index => index.outline),

    /** Returns the lettered codes of the manual's fault tables, as printed. */
    listFaultCodes: manualId => listFromIndex(manualId, listFaultCodes),
  };
}
