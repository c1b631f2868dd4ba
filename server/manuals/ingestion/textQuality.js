import { groupBy } from '@sightglass/domain/groupBy';
import { countCharacters, getStyleKey, isInMargin } from './pageLayout.js';

const MIN_BODY_CHARACTERS = 120;
const MIN_GARBLED_WORD_COUNT = 10;
const MIN_GARBLED_SHARE = 0.3;
const MIN_DISTINCT_SYMBOL_COUNT = 4;
// Spellings that a wrong character map produces and that words in a Latin script rarely have.
const IMPLAUSIBLE_SPELLING =
  /^[^aeiouy]+$|q[^u]|[bcdfghjklmnpqrstvwxz]{6}|[a-z][!#$%*<=>?@\\^`{|}~]+[a-z]|\ufffd/i;

const RARE_SYMBOLS = /[!"#$%&*<>?@]/g;

/** A font without a character map extracts as a variety of symbols with few letters. */
function hasSymbolsForLetters(lines) {
  const text = lines.map(line => line.text).join('');
  const symbols = text.match(RARE_SYMBOLS) ?? [];
  return (
    new Set(symbols).size >= MIN_DISTINCT_SYMBOL_COUNT &&
    symbols.length > (text.match(/\p{L}/gu)?.length ?? 0)
  );
}

function hasImplausibleWords(lines) {
  const words = lines.flatMap(
    line =>
      line.text.match(/[\p{sc=Latin}\ufffd!#$%*<=>?@\\^`{|}~]{4,}/gu) ?? [],
  );
  const distinctWords = [...new Set(words)];
  const garbledCount = distinctWords.filter(word =>
    IMPLAUSIBLE_SPELLING.test(word.normalize('NFD')),
  ).length;
  return (
    garbledCount >= MIN_GARBLED_WORD_COUNT &&
    garbledCount >= MIN_GARBLED_SHARE * distinctWords.length
  );
}

const isGarbled = lines =>
  hasSymbolsForLetters(lines) || hasImplausibleWords(lines);

/** Returns the lines that are not garbled. A wrong character map affects a whole font, so lines are judged by style. */
export function selectLegibleLines(lines) {
  const garbledLines = new Set(
    [...groupBy(lines, getStyleKey).values()].filter(isGarbled).flat(),
  );
  return lines.filter(line => !garbledLines.has(line));
}

export const needsOcr = lines =>
  countCharacters(lines.filter(line => !isInMargin(line))) <
    MIN_BODY_CHARACTERS || selectLegibleLines(lines).length < lines.length;
