import { listTerms } from './valueCheck/pageAgreement.js';

const SENTENCE_COUNTS = [1, 2, 3];
const MIN_SHARED_TERM_FRACTION = 0.5;

// Without the model's own reference, only a near copy of some length identifies its source.
const MIN_COPIED_FRACTION = 0.8;
const MIN_COPIED_TOKEN_COUNT = 4;

// A further sentence must add more than one term, since a single term is often a coincidence.
const SENTENCE_PENALTY = 1.25;

const listNumbers = text => text.match(/\d+(?:[.,/]\d+)*/g) ?? [];

/**
 * Finds the consecutive `sentences` of a manual that `text` restates.
 *
 * @param {{text: string}[]} sentences
 * @returns {{span: object[], isCopy: boolean} | null} `isCopy` when they have nearly all the terms and every number of `text`
 */
export function findRestatedSpan(text, sentences, sectionTitle) {
  const terms = [...listTerms(text)];
  const numbers = [...new Set(listNumbers(text))];
  const tokens = [...terms, ...numbers];
  const tokensBySentence = new Map(
    sentences.map(sentence => [
      sentence,
      new Set([...listTerms(sentence.text), ...listNumbers(sentence.text)]),
    ]),
  );
  const listShared = (candidates, span) =>
    candidates.filter(token =>
      span.some(sentence => tokensBySentence.get(sentence).has(token)),
    );
  const scoreSpan = span =>
    listShared(tokens, span).length - SENTENCE_PENALTY * span.length;
  const bestSpan = SENTENCE_COUNTS.flatMap(count =>
    sentences.map((_, index) => sentences.slice(index, index + count)),
  ).reduce((best, span) => (scoreSpan(span) > scoreSpan(best) ? span : best));

  // `text` may name the subject that the manual gives only in its heading.
  const titleTerms = listTerms(sectionTitle ?? '');
  const sharedTerms = listShared(terms, bestSpan);
  const ownTerms = terms.filter(
    term => sharedTerms.includes(term) || !titleTerms.has(term),
  );
  const sharedTokenCount = listShared(tokens, bestSpan).length;
  const isSupported =
    sharedTokenCount >= Math.min(2, Math.max(1, tokens.length)) &&
    sharedTerms.length >= ownTerms.length * MIN_SHARED_TERM_FRACTION;
  const isCopy =
    sharedTokenCount >=
      Math.max(MIN_COPIED_TOKEN_COUNT, tokens.length * MIN_COPIED_FRACTION) &&
    listShared(numbers, bestSpan).length === numbers.length;
  return isSupported ? { span: bestSpan, isCopy } : null;
}
