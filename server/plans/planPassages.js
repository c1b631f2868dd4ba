import {
  estimateTokenCount,
  fitPassages,
  formatPassages,
  truncateToTokens,
} from '../ai/promptData.js';
import { extractWarnings } from './manualWarnings.js';
import { mergeChunks } from './passageLines.js';

const SAFETY_QUERY =
  'Safety precautions before servicing: power off, electric shock, personal injury';
const HITS_PER_QUERY = 3;
const MAX_QUERY_TOKENS = 100;

// A procedure starts near the chunk that names it and continues below.
const CHUNKS_BEFORE_HIT = 1;
const CHUNKS_AFTER_HIT = 2;

const WARNING_BUDGET_SHARE = 0.25;

const getPassageKey = passage => `${passage.page}:${passage.excerpt}`;

const removeDuplicates = passages => [
  ...new Map(
    passages.map(passage => [getPassageKey(passage), passage]),
  ).values(),
];

const interleaveLists = lists =>
  lists
    .flatMap(list => [...list.entries()])
    .sort(([leftRank], [rightRank]) => leftRank - rightRank)
    .map(([, item]) => item);

const mergeByPage = chunks =>
  [...new Set(chunks.map(chunk => chunk.page))].map(page =>
    mergeChunks(chunks.filter(chunk => chunk.page === page)),
  );

/**
 * Loads the section around `hit`, as far as the adjacent pages.
 *
 * @returns {{chunks, hitIndex, warnings, pageWarnings}} `warnings` are those of the section, the hit's page first. A PDF's reading
 *   order can move a warning out of its section, so a section without any takes `pageWarnings`.
 */
async function loadSection(retrieval, { manualId, page, excerpt }) {
  const [previousPage, hitPage, nextPage] = await Promise.all(
    [page - 1, page, page + 1].map(pageNumber =>
      retrieval.listPagePassages({ manualId, page: pageNumber }),
    ),
  );
  const countHitLines = chunk =>
    excerpt.split('\n').filter(line => chunk.excerpt.includes(line)).length;
  const [hitChunk] = hitPage.toSorted(
    (left, right) => countHitLines(right) - countHitLines(left),
  );
  const chunks = [...previousPage, ...hitPage, ...nextPage].filter(
    chunk => chunk.sectionTitle === hitChunk?.sectionTitle,
  );
  const allWarnings = mergeByPage([
    ...hitPage,
    ...previousPage,
    ...nextPage,
  ]).flatMap(extractWarnings);
  const isInSection = ({ rectangles: [signalWord, firstLine = signalWord] }) =>
    chunks.some(chunk => chunk.rectangles.includes(firstLine));
  const sectionWarnings = allWarnings.filter(isInSection);
  const pageWarnings = allWarnings.filter(warning => warning.page === page);
  return {
    chunks,
    hitIndex: chunks.indexOf(hitChunk),
    warnings: sectionWarnings.length > 0 ? sectionWarnings : pageWarnings,
    pageWarnings,
  };
}

/** Returns one passage per page of each section, with that section's `warnings`. No chunk is used twice. */
function listProcedurePassages(sections) {
  const usedChunkKeys = new Set();
  return sections.flatMap(({ chunks, hitIndex, warnings }) => {
    const newChunks = chunks
      .slice(
        Math.max(0, hitIndex - CHUNKS_BEFORE_HIT),
        hitIndex + CHUNKS_AFTER_HIT + 1,
      )
      .filter(chunk => !usedChunkKeys.has(getPassageKey(chunk)));
    newChunks.forEach(chunk => usedChunkKeys.add(getPassageKey(chunk)));
    return mergeByPage(newChunks).map(passage => ({ ...passage, warnings }));
  });
}

/** Safety instructions without a signal word are offered as they are. */
const listSafetyPassages = ({ pageWarnings, chunks, hitIndex }) =>
  pageWarnings.length > 0 ? pageWarnings : chunks.slice(hitIndex, hitIndex + 1);

/** Returns the passages that a plan for `finding` may cite: procedures, then warnings. Together they fit `tokenBudget`. */
export async function retrievePlanPassages(
  retrieval,
  { manualId, finding, tokenBudget },
) {
  const [summary, cause] = [finding.summary, finding.probableCause].map(text =>
    truncateToTokens(text, MAX_QUERY_TOKENS),
  );
  const [procedureHits, faultHits, safetyHits] = await Promise.all(
    [
      `How to replace or adjust: ${cause || summary}`,
      `${summary}\n${cause}`,
      SAFETY_QUERY,
    ].map(query =>
      retrieval.retrievePassages({ manualId, query, limit: HITS_PER_QUERY }),
    ),
  );
  const citations = finding.citations
    .filter(citation => citation.manualId === manualId)
    .slice(0, HITS_PER_QUERY);
  const loadSections = hits =>
    Promise.all(hits.map(hit => loadSection(retrieval, hit)));
  const sections = await loadSections(
    interleaveLists([procedureHits, citations, faultHits]),
  );
  const safetySections = await loadSections(safetyHits);

  const procedures = fitPassages(
    listProcedurePassages(sections),
    tokenBudget * (1 - WARNING_BUDGET_SHARE),
  );
  const warnings = removeDuplicates(
    interleaveLists([
      sections.flatMap(section => section.pageWarnings),
      safetySections.flatMap(listSafetyPassages),
    ]),
  ).filter(
    warning =>
      !procedures.some(passage => passage.text.includes(warning.excerpt)),
  );
  return [
    ...procedures,
    ...fitPassages(
      warnings,
      tokenBudget - estimateTokenCount(formatPassages(procedures)),
    ),
  ];
}
