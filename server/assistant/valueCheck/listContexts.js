import { isSameKind, matchesValue } from './matchValues.js';

const MAX_PHRASE_DISTANCE = 30;

/** Marks the phrases that state `claim`, and the distractors, which state only other values of its kind. */
function classifyPhrases(phrases, claim) {
  return phrases.map(phrase => {
    const { values } = phrase;
    const isMatch = values.some(value => matchesValue(claim, value));
    return {
      ...phrase,
      isMatch,
      isDistractor: !isMatch && values.some(value => isSameKind(claim, value)),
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

function listNeighbors(phrases, index, distractorStatementIndexes) {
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
  const belongsToDistractor = ({ statementIndex, isDistractor }) =>
    statementIndex === origin.statementIndex
      ? isDistractor
      : distractorStatementIndexes.has(statementIndex);
  return [
    ...addDistances(
      takeUntil(
        preceding,
        (phrase, offset) => preceding[offset - 1]?.startsEntry,
      ),
    ).filter(({ phrase }) => !belongsToDistractor(phrase)),
    ...addDistances(
      takeUntil(
        following,
        phrase => phrase.startsEntry || belongsToDistractor(phrase),
      ),
    ),
  ];
}

/**
 * Returns `{origin, neighbors}` for each phrase that states `claim` or a distractor. `neighbors` are the `{phrase, distance}`
 * that can describe its value. For an entry key they are the rest of the entry. Otherwise they are the text before it,
 * which holds its headings, without that of distractors, and the text after it up to the next distractor.
 */
export function listContexts(phrases, claim) {
  const classified = classifyPhrases(phrases, claim);
  const distractorStatementIndexes = new Set(
    classified
      .filter(phrase => phrase.isDistractor)
      .map(phrase => phrase.statementIndex),
  );
  return classified.flatMap((origin, index) =>
    origin.isMatch || origin.isDistractor
      ? {
          origin,
          neighbors: listNeighbors(
            classified,
            index,
            distractorStatementIndexes,
          ),
        }
      : [],
  );
}
