import { normalizeSearchText } from '@sightglass/domain/jobSearch';
import { buildCitation } from '../assistant/citations.js';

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

/** Whether `text` lists `mpn` for the part `name`: no other line with a number fits `name` better than its line does. */
function isListedForPart(text, { mpn, name }) {
  const nameWords = new Set(listNameWords(name));
  const lines = text.split('\n').map(line => {
    const words = new Set(listNameWords(line));
    return {
      hasPartNumber: findPrintedPartNumber(line, mpn) !== null,
      hasDigit: /\d/.test(line),
      hasWords: words.size > 0,
      score: [...words].filter(word => nameWords.has(word)).length,
    };
  });
  const getBestScore = candidates =>
    Math.max(0, ...candidates.map(({ score }) => score));
  const bestRowScore = getBestScore(lines.filter(({ hasDigit }) => hasDigit));
  // A line of numbers alone takes its meaning from the headings around it.
  return lines.some(
    ({ hasPartNumber, hasWords, score }) =>
      hasPartNumber &&
      (hasWords ? score > 0 && score >= bestRowScore : getBestScore(lines) > 0),
  );
}

/** Finds `part.mpn` in the manual of `unit`. Resolves `{mpn, citation}`, with `mpn` as the manual prints it, or null. */
export async function findInManual(retrieval, unit, part, signal) {
  if (!unit?.manualId) {
    return null;
  }
  const [passages, namedPassages] = await Promise.all(
    [part.mpn, part.name].map(query =>
      retrieval.retrievePassages({ manualId: unit.manualId, query, signal }),
    ),
  );
  // A parts table spans passages, so the row that fits the name best may be elsewhere on the page.
  const passage = passages.find(({ page, text }) => {
    const named = namedPassages.find(other => other.page === page);
    return (
      findPrintedPartNumber(text, part.mpn) &&
      isListedForPart(`${text}\n${named?.text ?? ''}`, part)
    );
  });
  return passage
    ? {
        mpn: findPrintedPartNumber(passage.text, part.mpn),
        citation: buildCitation(passage),
      }
    : null;
}
