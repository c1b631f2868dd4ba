import {
  estimateTokenCount,
  fitPassages,
  formatPassages,
  truncateToTokens,
} from '../ai/promptData.js';
import { extractWarnings } from './manualWarnings.js';
import { mergeChunks } from './passageLines.js';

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

/** Returns the chunks of the section around `hit`, as far as the adjacent pages, and the index of the hit's chunk. */
async function loadSection(retrieval, { manualId, page, excerpt }) {
  const pages = await Promise.all(
    [page - 1, page, page + 1].map(pageNumber =>
      retrieval.listPagePassages({ manualId, page: pageNumber }),
    ),
  );
  const countHitLines = chunk =>
    excerpt.split('\n').filter(line => chunk.excerpt.includes(line)).length;
  const [hitChunk] = pages[1].toSorted(
    (left, right) => countHitLines(right) - countHitLines(left),
  );
  const chunks = pages
    .flat()
    .filter(chunk => chunk.sectionTitle === hitChunk?.sectionTitle);
  return {
    page,
    pageChunks: pages[1],
    chunks,
    hitIndex: chunks.indexOf(hitChunk),
  };
}

/** Returns one passage per page of each section. `warnings` are those of its section, the nearest first. */
function listProcedurePassages(sections) {
  const usedChunkKeys = new Set();
  return sections.flatMap(({ page, chunks, hitIndex }) => {
    const newChunks = chunks
      .slice(
        Math.max(0, hitIndex - CHUNKS_BEFORE_HIT),
        hitIndex + CHUNKS_AFTER_HIT + 1,
      )
      .filter(chunk => !usedChunkKeys.has(getPassageKey(chunk)));
    newChunks.forEach(chunk => usedChunkKeys.add(getPassageKey(chunk)));
    const warnings = mergeByPage(chunks)
      .flatMap(extractWarnings)
      .sort(
        (left, right) =>
          Math.abs(left.page - page) - Math.abs(right.page - page),
      );
    return mergeByPage(newChunks).map(passage => ({ ...passage, warnings }));
  });
}

const listPageWarnings = section =>
  mergeByPage(section.pageChunks).flatMap(extractWarnings);

/** Safety instructions without a signal word are offered as they are. */
function listSafetyPassages(section) {
  const warnings = listPageWarnings(section);
  return warnings.length > 0
    ? warnings
    : section.chunks.slice(section.hitIndex, section.hitIndex + 1);
}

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
      'safety warning danger before servicing',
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
  // PDF reading order can move a warning box out of its section, so the model also sees the rest of the page's warnings.
  const warnings = removeDuplicates([
    ...safetySections.slice(0, 1).flatMap(listSafetyPassages),
    ...sections.flatMap(listPageWarnings),
    ...safetySections.slice(1).flatMap(listSafetyPassages),
  ]).filter(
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
