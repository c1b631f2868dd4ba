import { matchesValue } from './matchValues.js';

const COMPARATOR_PATTERN =
  /\b(?:(?<greater>(?:more|greater|higher|longer) than|above|over|exceed\w*|at least)|(?:less|fewer|lower|shorter) than|below|under|at most) (?:about )?$/i;
const OFFSET_PATTERN =
  /^ (?:(?<positive>above|over|higher)|below|under|lower)\b/i;
const CONDITION_START_PATTERN = /\b(?:if|when|whenever)\b/i;
const NEGATION_PATTERN = /\b(?:no|not|never|cannot)\b|n't\b/i;
const REQUIREMENT_PATTERN =
  /\b(?:should|must|shall|confirm|ensure|verify|make sure|keep|at least|at most)\b/i;
const ACCEPTANCE_PATTERN =
  /\b(?:fine|good|ok|okay|normal|acceptable|within|do not|no need)\b/i;

/**
 * Returns how `phrases` bound `value`, or null without a comparator or a clear role. "Superheat is above 25 °F" has no
 * clear role: it can be a symptom or a requirement.
 */
function parseBound(phrases, value) {
  const phraseIndex = phrases.findIndex(({ values }) => values.includes(value));
  const { text, startIndex, statementIndex } = phrases[phraseIndex];
  const clauses = text
    .slice(0, value.startIndex - startIndex)
    .split(CONDITION_START_PATTERN);
  const precedingText = clauses.at(-1);
  const comparator = COMPARATOR_PATTERN.exec(precedingText);
  const isCondition = clauses.length > 1;
  const isNegated = NEGATION_PATTERN.test(precedingText);
  if (
    !comparator ||
    !(isCondition || isNegated || REQUIREMENT_PATTERN.test(precedingText))
  ) {
    return null;
  }
  const followingText = phrases
    .slice(phraseIndex)
    .filter(phrase => phrase.statementIndex === statementIndex)
    .map(phrase => phrase.text)
    .join(', ')
    .slice(value.endIndex - startIndex);
  const offset = OFFSET_PATTERN.exec(followingText);
  return {
    isCondition,
    isGreater: Boolean(comparator.groups.greater) !== isNegated,
    offsetSign: offset ? (offset.groups.positive ? 1 : -1) : 0,
    isAcceptableCase: isCondition && ACCEPTANCE_PATTERN.test(followingText),
  };
}

const listBounds = ({ phrases }, claim) =>
  phrases
    .flatMap(phrase => phrase.values)
    .filter(value => matchesValue(claim, value))
    .map(value => parseBound(phrases, value));

/** A condition describes the fault, so it may oppose a requirement, or a condition that describes the acceptable case. */
const isReverseOf = (bound, source) =>
  Boolean(bound && source) &&
  bound.isCondition === source.isCondition &&
  bound.isAcceptableCase === source.isAcceptableCase &&
  (bound.isGreater !== source.isGreater ||
    bound.offsetSign * source.offsetSign < 0);

/** True when `sentence` has "if it is less than 6%" wherever `pages` have "if it is more than 6%". */
export function hasReversedBound(sentence, claim, pages) {
  const bounds = listBounds(sentence, claim);
  if (!bounds.some(Boolean)) {
    return false;
  }
  const sources = pages.flatMap(page => listBounds(page, claim));
  return (
    sources.length > 0 &&
    bounds.every(bound => sources.every(source => isReverseOf(bound, source)))
  );
}
