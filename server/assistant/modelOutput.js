import { removeUnstorableCharacters } from '@sightglass/domain/schemas';
import { splitSentences } from './splitSentences.js';

const BLOCK_START_PATTERN = /^(?:\d+[.)] |[-*#])/;
const LINE_WRAP_PATTERN = /(?<=\S) ?\n(?=[a-z]{2})/g;
const LEADING_MARKERS_PATTERN = /^(\s*)((?:\[\d{1,2}\])+):?\s*(\S[^]*)$/;

// A small model may continue after its reply with a second one of another kind, or with the tags of its prompt.
const OVERRUN_PATTERN =
  /^[\s*]*(?:ANSWER|NOT_COVERED|CLARIFICATION)\b|^\s*<\/?[a-z_]+>/;

/** Moves a leading marker to the end, and separates a first sentence from text that is already released. */
function normalizeSentence(rawSentence) {
  const sentence = removeUnstorableCharacters(rawSentence)
    .replace(LINE_WRAP_PATTERN, ' ')
    .replace(LEADING_MARKERS_PATTERN, '$1$3 $2');
  return /^\s/.test(sentence)
    ? sentence
    : (BLOCK_START_PATTERN.test(sentence) ? '\n\n' : ' ') + sentence;
}

/** Yields the kind that `streamAnswer`'s `chunks` declare, then each sentence. A truncated last sentence is dropped. */
export async function* readModelOutput(chunks) {
  let kind;
  let remainder = '';
  let isTruncated = false;
  for await (const chunk of chunks) {
    if (!kind) {
      kind = chunk.kind ?? 'answer';
      yield kind;
    }
    isTruncated ||= chunk.isTruncated;
    const result = splitSentences(
      remainder + (chunk.text ?? '').replaceAll('\r', ''),
    );
    for (const sentence of result.sentences) {
      if (OVERRUN_PATTERN.test(sentence)) {
        return;
      }
      yield normalizeSentence(sentence);
    }
    remainder = result.remainder;
  }
  if (remainder.trim() && !isTruncated && !OVERRUN_PATTERN.test(remainder)) {
    yield normalizeSentence(remainder.trimEnd());
  }
}
