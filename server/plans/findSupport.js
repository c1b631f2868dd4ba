import { findRestatedSpan } from '../assistant/findRestatedSpan.js';
import { splitSentences } from '../assistant/splitSentences.js';
import {
  LIST_MARKER_PATTERN,
  sliceLines,
  unwrapLines,
} from './passageLines.js';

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
      firstLineIndex: getLineIndex(endOffset - sentence.trimStart().length),
      lastLineIndex: getLineIndex(endOffset),
    };
  });
}

/**
 * Finds the consecutive sentences of `passage` that `text` restates.
 *
 * @returns {{quote: string, passage: object, isCopy: boolean} | null} their wording and lines; null when the passage has no such sentences
 */
export function findSupport(text, passage) {
  const match = findRestatedSpan(
    text,
    listSentences(passage),
    passage.sectionTitle,
  );
  return (
    match && {
      quote: match.span.map(sentence => sentence.text).join(' '),
      passage: sliceLines(
        passage,
        match.span[0].firstLineIndex,
        match.span.at(-1).lastLineIndex + 1,
      ),
      isCopy: match.isCopy,
    }
  );
}
