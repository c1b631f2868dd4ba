import { normalizeSearchText } from '@sightglass/domain/jobSearch';
import { buildCitation } from '../assistant/citations.js';
import { sliceLines } from '../plans/passageLines.js';

const MIN_PART_NUMBER_LENGTH = 3;
const MAX_PART_NUMBER_WORDS = 5;
const WORD_PATTERN = /[\p{L}\d]+(?:[\p{Pd}./+_][\p{L}\d]+)*/gu;
const RATING_PATTERN = /^[\d./+]+(v|vac|vdc|va|hz|hp|[uμ]f|mfd|rpm|psig?)$/;

/** Returns `mpn` as `text` prints it, or null. It must span whole words, so that a truncated number does not match. */
export function findPrintedPartNumber(text, mpn) {
  const key = normalizeSearchText(mpn);
  const words = text.match(WORD_PATTERN) ?? [];
  for (const start of words.keys()) {
    for (let count = 1; count <= MAX_PART_NUMBER_WORDS; count++) {
      const printed = words.slice(start, start + count).join(' ');
      if (normalizeSearchText(printed) === key) {
        return printed;
      }
    }
  }
  return null;
}

/** Rejects other text that labels and manuals print: words, ratings, and the unit's own model and serial numbers. */
export function isPlausiblePartNumber(mpn, unit) {
  const key = normalizeSearchText(mpn);
  return (
    key.length >= MIN_PART_NUMBER_LENGTH &&
    /\d/.test(key) &&
    !RATING_PATTERN.test(key) &&
    ![unit?.model, unit?.serial].some(
      value => value && normalizeSearchText(value) === key,
    )
  );
}

const listNameWords = text =>
  (text.toLowerCase().match(WORD_PATTERN) ?? [])
    .filter(word => !/\d/.test(word))
    .flatMap(word => word.match(/\p{L}{3,}/gu) ?? [])
    .map(word => word.replace(/s$/, ''));

/** Returns the line of a page that lists `mpn` for the part `name`, unless another row fits `name` better. */
function findPartRow(pagePassages, { mpn, name }) {
  const nameWords = new Set(listNameWords(name));
  const lines = pagePassages.flatMap(passage =>
    passage.excerpt.split('\n').map((text, index) => {
      const words = [...new Set(listNameWords(text))];
      return {
        ...sliceLines(passage, index, index + 1),
        hasWords: words.length > 0,
        score: words.filter(word => nameWords.has(word)).length,
      };
    }),
  );
  const getBestScore = candidates =>
    Math.max(0, ...candidates.map(({ score }) => score));
  const bestRowScore = getBestScore(
    lines.filter(({ text }) => /\d/.test(text)),
  );
  // A line of numbers alone takes its meaning from the headings around it.
  return lines.find(
    ({ text, hasWords, score }) =>
      (hasWords
        ? score > 0 && score >= bestRowScore
        : getBestScore(lines) > 0) && findPrintedPartNumber(text, mpn),
  );
}

/** Finds `part.mpn` in the manual of `unit`. Resolves `{mpn, citation}`, with `mpn` as the manual prints it, or null. */
export async function findInManual(retrieval, unit, part, signal) {
  const manualId = unit?.manualId;
  if (!manualId) {
    return null;
  }
  const query = `${part.mpn} ${part.name}`;
  for (const { page } of await retrieval.retrievePassages({
    manualId,
    query,
    signal,
  })) {
    const row = findPartRow(
      await retrieval.listPagePassages({ manualId, page }),
      part,
    );
    if (row) {
      return {
        mpn: findPrintedPartNumber(row.text, part.mpn),
        citation: buildCitation(row),
      };
    }
  }
  return null;
}
