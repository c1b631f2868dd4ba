import { splitSentences } from '../assistant/splitSentences.js';
import { listTerms } from '../assistant/valueCheck/pageAgreement.js';
import {
  LIST_MARKER_PATTERN,
  sliceLines,
  unwrapLines,
} from './passageLines.js';

const SENTENCE_COUNTS = [1, 2, 3];
const MIN_SHARED_TERM_FRACTION = 0.5;

// Without the model's own reference, only a near copy of some length identifies its source.
const MIN_COPIED_FRACTION = 0.8;
const MIN_COPIED_TOKEN_COUNT = 4;

// A further sentence must add more than one term, since a single term is often a coincidence.
const SENTENCE_PENALTY = 1.25;

const listNumbers = text => text.match(/\d+(?:[.,/]\d+)*/g) ?? [];

function listSentences(passage) {
  const { sentences, remainder } = splitSentences(unwrapLines(passage));
  const getLineIndex = offset =>
    passage.excerpt.slice(0, offset).split('\n').length - 1;
  let endOffset = 0;
  return [...sentences, remainder].map(sentence => {
    endOffset += sentence.length;
    const text = sentence.trim().replace(LIST_MARKER_PATTERN, '');
    return {
      text,
      tokens: new Set([...listTerms(text), ...listNumbers(text)]),
      firstLineIndex: getLineIndex(endOffset - sentence.trimStart().length),
      lastLineIndex: getLineIndex(endOffset),
    };
  });
}

/**
 * Finds the consecutive sentences of `passage` that `text` restates.
 *
 * @returns {{quote: string, passage: object, isCopy: boolean} | null} their wording and lines, and whether they have nearly
 *   all the terms and every number of `text`; null when the passage has no such sentences
 */
export function findSupport(text, passage) {
  const terms = [...listTerms(text)];
  const numbers = [...new Set(listNumbers(text))];
  const tokens = [...terms, ...numbers];
  const sentences = listSentences(passage);
  const listShared = (candidates, span) =>
    candidates.filter(token =>
      span.some(sentence => sentence.tokens.has(token)),
    );
  const scoreSpan = span =>
    listShared(tokens, span).length - SENTENCE_PENALTY * span.length;
  const bestSpan = SENTENCE_COUNTS.flatMap(count =>
    sentences.map((_, index) => sentences.slice(index, index + count)),
  ).reduce((best, span) => (scoreSpan(span) > scoreSpan(best) ? span : best));

  // A step may name the subject that the manual gives only in its heading.
  const titleTerms = listTerms(passage.sectionTitle ?? '');
  const sharedTerms = listShared(terms, bestSpan);
  const ownTerms = terms.filter(
    term => sharedTerms.includes(term) || !titleTerms.has(term),
  );
  const sharedTokenCount = listShared(tokens, bestSpan).length;
  const isSupported =
    sharedTokenCount >= Math.min(2, Math.max(1, tokens.length)) &&
    sharedTerms.length >= ownTerms.length * MIN_SHARED_TERM_FRACTION;
  return isSupported
    ? {
        quote: bestSpan.map(sentence => sentence.text).join(' '),
        passage: sliceLines(
          passage,
          bestSpan[0].firstLineIndex,
          bestSpan.at(-1).lastLineIndex + 1,
        ),
        isCopy:
          sharedTokenCount >=
            Math.max(
              MIN_COPIED_TOKEN_COUNT,
              tokens.length * MIN_COPIED_FRACTION,
            ) && listShared(numbers, bestSpan).length === numbers.length,
      }
    : null;
}
