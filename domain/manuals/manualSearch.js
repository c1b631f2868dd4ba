import { convertBoxToRectangle } from './boxes.js';

/** Returns the best passage of each of the best pages: `{page, sectionTitle, text, excerpt, rectangles}`. */
export function searchManual(index, { query, limit }) {
  const passages = new Map();
  for (const { id } of index.terms.search(query)) {
    const { page, sectionTitle, text, boxes } = index.chunks[id];
    if (!passages.has(page) && passages.size < limit) {
      passages.set(page, {
        page,
        sectionTitle,
        text,
        excerpt: text,
        rectangles: boxes.map(convertBoxToRectangle),
      });
    }
  }
  return [...passages.values()];
}
