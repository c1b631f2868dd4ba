import { findCodeTerms, findCodeWording, getNumberTerm } from './faultCodes.js';
import { findPhrases, findVocabularyEntries } from './vocabulary.js';
import { isStopWord, splitWords, stemWord } from './words.js';

const CONCEPT_WEIGHTS = {
  word: 1,
  wordOutsideVocabulary: 0.85,
  wordInPhrase: 0.4,
  phrase: 0.8,
  code: 3,
  codeTableWord: 0.3,
};
const TERM_WEIGHTS = {
  synonym: 0.9,
  related: 0.6,
  prefix: 0.5,
  codeNumber: 0.3,
};
const MIN_PREFIX_LENGTH = 4;
const MAX_WORD_COUNT = 200;
const DISPLAY_WORDING =
  /\b(show(s|ing)|display(s|ing)|says|throw(s|ing)|message)\b/;

function buildConcept(term, weight, variants = []) {
  const entries = findVocabularyEntries(term);
  // A later pair overrides an earlier one.
  const terms = new Map([
    ...variants,
    ...entries.flatMap(entry =>
      entry.related.map(related => [related, TERM_WEIGHTS.related]),
    ),
    ...entries.flatMap(entry =>
      entry.synonyms.map(synonym => [synonym, TERM_WEIGHTS.synonym]),
    ),
    [term, 1],
  ]);
  return { term, weight, terms };
}

/** Finds abbreviations and compounds: indexed words that start with `stem`, or that `stem` starts with. */
function findPrefixVariants(stem, indexedTerms) {
  const isPrefixOf = (prefix, word) =>
    prefix.length >= MIN_PREFIX_LENGTH && word.startsWith(prefix);
  return /\d/.test(stem)
    ? []
    : indexedTerms
        .filter(
          term =>
            (isPrefixOf(stem, term) || isPrefixOf(term, stem)) &&
            !term.includes(' '),
        )
        .map(term => [term, TERM_WEIGHTS.prefix]);
}

/** Joins the word at `index` with each neighbour, so that "heat sink" finds "heatsink". */
const findJoinedVariants = (words, index) =>
  [index - 1, index]
    .filter(
      first => words[first] && words[first + 1] && !/^\d/.test(words[first]),
    )
    .map(first => [stemWord(words[first] + words[first + 1]), 1]);

function extractWordConcepts(text, indexedTerms) {
  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  const stems = words.map(stemWord);
  const phrases = findPhrases(stems);
  const codeWords = splitWords(findCodeWording(text));

  function getWordWeight(stem, index) {
    if (
      codeWords.includes(words[index]) ||
      phrases.some(({ start, end }) => start <= index && index < end)
    ) {
      return CONCEPT_WEIGHTS.wordInPhrase;
    }
    return findVocabularyEntries(stem).length > 0
      ? CONCEPT_WEIGHTS.word
      : CONCEPT_WEIGHTS.wordOutsideVocabulary;
  }

  return [
    ...stems.flatMap((stem, index) =>
      isStopWord(stem)
        ? []
        : buildConcept(stem, getWordWeight(stem, index), [
            ...findPrefixVariants(stem, indexedTerms),
            ...findJoinedVariants(words, index),
          ]),
    ),
    ...phrases.map(({ term }) => buildConcept(term, CONCEPT_WEIGHTS.phrase)),
  ];
}

function extractCodeConcepts(text) {
  const codes = findCodeTerms(text).map(term =>
    buildConcept(term, CONCEPT_WEIGHTS.code, [
      [getNumberTerm(term), TERM_WEIGHTS.codeNumber],
    ]),
  );
  // These find the code table where the code itself is printed as a picture.
  const tableWords =
    codes.length > 0 || DISPLAY_WORDING.test(text)
      ? ['error', 'code', 'error code']
      : [];
  return [
    ...codes,
    ...tableWords.map(term =>
      buildConcept(term, CONCEPT_WEIGHTS.codeTableWord),
    ),
  ];
}

/**
 * Returns the concepts of weighted, normalized `texts`: `{term, weight, terms}` for each word, vocabulary phrase and
 * fault code. `terms` maps every term that expresses the concept to its weight.
 */
export function extractConcepts(index, texts) {
  const indexedTerms = [...index.postings.lines.keys()];
  const concepts = new Map();
  for (const { text, weight } of texts) {
    for (const concept of [
      ...extractWordConcepts(text, indexedTerms),
      ...extractCodeConcepts(text),
    ]) {
      if (!concepts.has(concept.term)) {
        concepts.set(concept.term, {
          ...concept,
          weight: concept.weight * weight,
        });
      }
    }
  }
  return [...concepts.values()];
}
