import { resolveFollowUp } from './followUps.js';
import { rankPages } from './pageRanking.js';
import { buildPassage } from './passages.js';

/** Returns the best passage of each of the best pages: `{page, sectionTitle, text, excerpt, rectangles}`. */
export function searchManual(index, { query, previousQueries, limit }) {
  const { pages, scores } = rankPages(
    index,
    resolveFollowUp(query, previousQueries),
  );
  return pages.slice(0, limit).map(({ page, score }) => ({
    ...buildPassage(index, page, scores),
    score,
  }));
}
