import { isSameKind, matchesValue } from './matchValues.js';

const MAX_PHRASE_DISTANCE = 30;

/** Marks the phrases that state `claim`, and the rivals, which state only other values of its kind. */
function classifyPhrases(phrases, claim) {
  return phrases.map(phrase => {
    const { values } = phrase;
    const isMatch = values.some(value => matchesValue(claim, value));
    return {
      ...phrase,
      isMatch,
      isRival: !isMatch && values.some(value => isSameKind(claim, value)),
      startsEntry: values[0]?.isEntryKey && isSameKind(claim, values[0]),
    };
  });
}

function takeUntil(phrases, isEnd) {
  const endIndex = phrases.findIndex(isEnd);
  return endIndex < 0 ? phrases : phrases.slice(0, endIndex);
}

const addDistances = phrases =>
  phrases.map((phrase, index) => ({ phrase, distance: index + 1 }));

function listNeighbors(phrases, index, rivalStatementIndexes) {
  const origin = phrases[index];
  const following = phrases.slice(index + 1, index + 1 + MAX_PHRASE_DISTANCE);
  if (origin.startsEntry) {
    return takeUntil(following, phrase => phrase.startsEntry).map(phrase => ({
      phrase,
      distance: 1,
    }));
  }
  const preceding = phrases
    .slice(Math.max(0, index - MAX_PHRASE_DISTANCE), index)
    .reverse();
  const belongsToRival = ({ statementIndex, isRival }) =>
    statementIndex === origin.statementIndex
      ? isRival
      : rivalStatementIndexes.has(statementIndex);
  return [
    ...addDistances(
      takeUntil(
        preceding,
        (phrase, offset) => preceding[offset - 1]?.startsEntry,
      ),
    ).filter(({ phrase }) => !belongsToRival(phrase)),
    ...addDistances(
      takeUntil(
        following,
        phrase => phrase.startsEntry || belongsToRival(phrase),
      ),
    ),
  ];
}

/**
 * Returns `{origin, neighbors}` for each phrase that states `claim` or a rival. `neighbors` are the `{phrase, distance}`
 * that can describe its value. For an entry key they are the rest of the entry. Otherwise they are the text before it,
 * which holds its headings, without that of rivals, and the text after it up to the next rival.
 */
export function listContexts(phrases, claim) {
  const classified = classifyPhrases(phrases, claim);
  const rivalStatementIndexes = new Set(
    classified
      .filter(phrase => phrase.isRival)
      .map(phrase => phrase.statementIndex),
  );
  return classified.flatMap((origin, index) =>
    origin.isMatch || origin.isRival
      ? {
          origin,
          neighbors: listNeighbors(classified, index, rivalStatementIndexes),
        }
      : [],
  );
}
