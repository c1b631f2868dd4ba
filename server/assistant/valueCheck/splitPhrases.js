import { listTerms } from './pageAgreement.js';

// A line that starts with a bracket, such as "(2.4 bar)", continues the row before it.
const BOUNDARY_PATTERN =
  /(?<statementEnd>[.!?]\s+(?![a-z(])|; |\n(?!\())|,? (?:and|or(?= \d)|but|so|then|while|because|before) |, |$/g;

const getTextBetweenValues = (text, { startIndex, values }, endIndex) =>
  [...values, { startIndex: endIndex }]
    .map((value, index) =>
      text.slice(values[index - 1]?.endIndex ?? startIndex, value.startIndex),
    )
    .join(' ');

/** False for a `boundary` inside a value, a range, or a list such as "terminals 4 and 5" or "208 and 230 V". */
function isSplittable({ 0: separator, index, groups }, left, right) {
  if (!left || !separator) {
    return true;
  }
  const isInList =
    !groups.statementEnd &&
    left.endIndex === index &&
    right?.startIndex === index + separator.length &&
    (left.hasInheritedUnit || left.units.length + right.units.length === 0);
  return !(
    isInList ||
    left.endIndex > index ||
    left.rangePartner?.startIndex > index
  );
}

/**
 * Splits normalized `text` into statements (sentences and table rows), and those at commas and conjunctions into
 * phrases. Returns the phrases, each with `statementIndex`, `text`, `terms` and `values`.
 */
export function splitPhrases(text, values) {
  const phrases = [];
  let phrase = { startIndex: 0, statementIndex: 0, values: [] };
  let valueIndex = 0;
  for (const boundary of text.matchAll(BOUNDARY_PATTERN)) {
    const { index } = boundary;
    while (values[valueIndex]?.startIndex < index) {
      phrase.values.push(values[valueIndex++]);
    }
    if (!isSplittable(boundary, phrase.values.at(-1), values[valueIndex])) {
      continue;
    }
    phrases.push({
      ...phrase,
      text: text.slice(phrase.startIndex, index),
      terms: listTerms(getTextBetweenValues(text, phrase, index)),
    });
    phrase = {
      startIndex: index + boundary[0].length,
      statementIndex:
        phrase.statementIndex + (boundary.groups.statementEnd ? 1 : 0),
      values: [],
    };
  }
  return phrases;
}
