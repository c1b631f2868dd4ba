import { isSameKind, matchesValue } from './matchValues.js';
import { OPPOSITE_NAMES } from './oppositeNames.js';
import { listTerms } from './pageAgreement.js';

// An entry names its part in its title, and may state the value some sentences later.
const MAX_STATEMENT_DISTANCE = 3;

// Both sides may share their noun, as in "inlet and outlet valves".
const QUALIFIED_NAME_PATTERNS = OPPOSITE_NAMES.map(
  ([first, second]) =>
    new RegExp(
      `\\b(?:(?<first>${first})|${second})[ /-](?=(?:(?:or )?(?:${first}|${second})[ -])?(?<noun>\\p{L}+))`,
      'giu',
    ),
);

/** Returns `{key, isFirst}` for each name such as "low-pressure" in `phrases`. Opposite names have the same `key`. */
function listQualifiedNames(phrases) {
  const text = phrases.map(phrase => phrase.text).join(' ');
  return QUALIFIED_NAME_PATTERNS.flatMap((pattern, pairIndex) =>
    [...text.matchAll(pattern)].flatMap(({ groups }) =>
      [...listTerms(groups.noun)].map(term => ({
        key: `${pairIndex} ${term}`,
        isFirst: Boolean(groups.first),
      })),
    ),
  );
}

/** Returns the phrases of statement `statementIndex`, and of those before it back to the previous distractor of `claim`. */
function listNamingPhrases(page, statementIndex, claim) {
  const phrases = page.phrases.filter(
    phrase =>
      phrase.statementIndex <= statementIndex &&
      phrase.statementIndex >= statementIndex - MAX_STATEMENT_DISTANCE,
  );
  const distractor = phrases.findLast(
    phrase =>
      phrase.statementIndex < statementIndex &&
      phrase.values.some(value => isSameKind(claim, value)),
  );
  return phrases.filter(
    phrase => phrase.statementIndex > (distractor?.statementIndex ?? -1),
  );
}

const includesName = (names, key, isFirst) =>
  names.some(name => name.key === key && name.isFirst === isFirst);

/** True when `phrase` gives `claim` to the "low-pressure switch", and `pages` only to the "high-pressure switch". */
export function hasOppositeName(phrase, claim, pages) {
  const names = listQualifiedNames([phrase]);
  if (names.length === 0) {
    return false;
  }
  const namesByOccurrence = pages.flatMap(page =>
    page.phrases
      .filter(({ values }) => values.some(value => matchesValue(claim, value)))
      .map(({ statementIndex }) =>
        listQualifiedNames(listNamingPhrases(page, statementIndex, claim)),
      ),
  );
  return (
    namesByOccurrence.length > 0 &&
    names.some(
      ({ key, isFirst }) =>
        !includesName(names, key, !isFirst) &&
        namesByOccurrence.every(
          pageNames =>
            includesName(pageNames, key, !isFirst) &&
            !includesName(pageNames, key, isFirst),
        ),
    )
  );
}
