import { listContexts } from './listContexts.js';
import { isSameKind, matchesValue } from './matchValues.js';

const CONNECTOR_PATTERN = /^\W*(?:and|or|to|through|at)?\W*$/i;

// The factors by which a phrase's weight falls with each step away from a value. A heading or a wrapped row can
// support the claimed value from further away than it can support a distractor.
const MATCH_DECAY = 0.9;
const DISTRACTOR_DECAY = 0.5;
const SENTENCE_DECAY = 0.5;

const TERM_WEIGHT = 1;
const BIGRAM_WEIGHT = 0.5;
const VALUE_WEIGHT = 2;

// One shared term is often a coincidence, unless it is in the title of an entry.
const MIN_ENTRY_SCORE = TERM_WEIGHT;
const MIN_DISTRACTOR_SCORE = 1.25;
const MIN_SCORE_MARGIN = 0.75;
const MIN_SCORE_RATIO = 1.25;

/** Returns `[feature, weight]` for the terms of a phrase, its pairs of adjacent terms, and the `claims` that it states. */
function listFeatures({ terms: [...terms], values }, claims) {
  const bigrams = terms
    .slice(1)
    .map((term, index) => [term, terms[index]].sort().join());
  return [
    ...terms.map(term => [term, TERM_WEIGHT]),
    ...bigrams.map(bigram => [bigram, BIGRAM_WEIGHT]),
    ...claims
      .filter(claim => values.some(value => matchesValue(claim, value)))
      .map(claim => [claim, VALUE_WEIGHT]),
  ];
}

const addFeatures = (phrases, claims) =>
  phrases.map(phrase => ({
    ...phrase,
    features: listFeatures(phrase, claims),
  }));

/** Maps each feature of a context to `{weight, proximity}`. `proximity` is 1 in the value's own phrase. */
function collectFeatures({ origin, neighbors }, decay) {
  const features = new Map();
  for (const { phrase, distance } of [
    { phrase: origin, distance: 0 },
    ...neighbors,
  ]) {
    const proximity = decay ** distance;
    for (const [feature, weight] of phrase.features) {
      if (proximity > (features.get(feature)?.proximity ?? 0)) {
        features.set(feature, { weight, proximity });
      }
    }
  }
  return features;
}

/** Returns the other claims that select a row for `claim`: codes, and quantities of a kind that its own rows have. */
function listRowSelectors(sentence, claim, pages) {
  const rowValues = pages
    .flatMap(page => page.phrases)
    .filter(({ values }) => values.some(value => matchesValue(claim, value)))
    .flatMap(phrase => phrase.values);
  return sentence.claims.filter(
    other =>
      other !== claim &&
      !isSameKind(claim, other) &&
      (other.key ||
        other.isCode ||
        rowValues.some(value => isSameKind(other, value))),
  );
}

/** In "hold it 3 seconds for a 10 minute test", the terms cannot be divided between the values. */
const isAmbiguous = (phrase, claim) =>
  phrase.values
    .filter(value => isSameKind(claim, value))
    .slice(1)
    .some(value => !CONNECTOR_PATTERN.test(value.precedingText));

/** Returns `{isMatch, minScore, features}` for each occurrence of `claim` on `page`, and for each of its distractors. */
function listCandidates(page, claim, selectors) {
  const [title] = addFeatures([{ terms: page.titleTerms, values: [] }], []);
  return listContexts(addFeatures(page.phrases, selectors), claim).map(
    ({ origin, neighbors }) => {
      const { isMatch, startsEntry, statementIndex } = origin;
      const context = {
        origin,
        neighbors: isMatch
          ? [...neighbors, { phrase: title, distance: 1 }]
          : neighbors.filter(
              ({ phrase }) =>
                startsEntry || phrase.statementIndex === statementIndex,
            ),
      };
      return {
        isMatch,
        minScore: startsEntry ? MIN_ENTRY_SCORE : MIN_DISTRACTOR_SCORE,
        features: collectFeatures(
          context,
          isMatch ? MATCH_DECAY : DISTRACTOR_DECAY,
        ),
      };
    },
  );
}

/**
 * True when `claim` is on `pages` but under another name or in another row: the terms and values around it in
 * `sentence` are clearly closer to a distractor, which is another value of its kind.
 */
export function isMisattributed(sentence, claim, pages) {
  const selectors = listRowSelectors(sentence, claim, pages);
  const context = listContexts(
    addFeatures(sentence.phrases, selectors),
    claim,
  ).find(({ origin }) => origin.values.includes(claim));
  if (isAmbiguous(context.origin, claim)) {
    return false;
  }
  const isEntryKey =
    claim.key &&
    pages.some(page =>
      page.values.some(value => value.isEntryKey && value.key === claim.key),
    );
  const candidates = pages.flatMap(page =>
    listCandidates(page, { ...claim, isEntryKey }, selectors),
  );
  const claimFeatures = [...collectFeatures(context, SENTENCE_DECAY)];
  const getScore = ({ features }) =>
    claimFeatures.reduce(
      (sum, [feature, { weight, proximity }]) =>
        sum + weight * proximity * (features.get(feature)?.proximity ?? 0),
      0,
    );
  // A value that only `listAlternativeValues` reads is in no phrase, so it has no score to compare.
  const matchScores = candidates.filter(({ isMatch }) => isMatch).map(getScore);
  const matchScore = Math.max(...matchScores);
  const requiredScore = Math.max(
    matchScore + MIN_SCORE_MARGIN,
    matchScore * MIN_SCORE_RATIO,
  );
  return (
    matchScores.length > 0 &&
    candidates.some(
      candidate =>
        getScore(candidate) >= Math.max(requiredScore, candidate.minScore),
    )
  );
}
