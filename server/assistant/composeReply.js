import { createAssistantUnavailableError } from '@sightglass/domain/errors';
import { removeUnstorableCharacters } from '@sightglass/domain/schemas';
import { removeMarkers } from './citations.js';
import { createReplyDraft } from './replyDraft.js';
import { createSentenceVerifier } from './sentenceVerifier.js';
import { splitSentences } from './splitSentences.js';

export const NOT_COVERED_TEXT = "This unit's manual doesn't cover that.";
const DEFAULT_CLARIFICATION =
  'What is the unit doing, and does it show a fault code?';
const QUOTE_INTRODUCTION = "Here is the manual's own wording:";

const BLOCK_START_PATTERN = /^(?:\d+[.)] |[-*#])/;
const MARKDOWN_PATTERN = /[\\`*_[\]<>~|&]|^[#+=-]|(?<=^\d+)[.)](?= )/gm;

const appendDelta = (draft, text, grounded) => ({
  type: 'delta',
  ...draft.append(text),
  grounded,
});

/** Yields `{kind, sentences}` for each chunk of model output. The unfinished sentence of a truncated reply is dropped. */
async function* readSentences(chunks) {
  let state = { kind: 'answer' };
  let remainder = '';
  for await (const { text = '', ...fields } of chunks) {
    state = { ...state, ...fields };
    const result = splitSentences(remainder + text.replaceAll('\r', ''));
    remainder = result.remainder;
    yield {
      kind: state.kind,
      sentences: result.sentences.map(removeUnstorableCharacters),
    };
  }
  if (remainder.trim() && !state.isTruncated) {
    yield {
      kind: state.kind,
      sentences: [removeUnstorableCharacters(remainder.trimEnd())],
    };
  }
}

/** Gives the first sentence of a model's output the whitespace that separates it from released text. */
const addSeparator = sentence =>
  /^\s/.test(sentence)
    ? sentence
    : (BLOCK_START_PATTERN.test(sentence) ? '\n\n' : ' ') + sentence;

/**
 * Runs the model once and releases what may be shown.
 *
 * @returns {{kind: string, rejection?: object}}
 */
async function* runAttempt({
  aiProvider,
  request,
  valueCheck,
  draft,
  hasManual,
}) {
  const { passages } = request;
  const verifier = createSentenceVerifier({ passages, valueCheck, draft });
  const isContinuation = !draft.isEmpty();
  let kind = 'answer';

  for await (const output of readSentences(aiProvider.streamAnswer(request))) {
    yield { type: 'progress' };
    kind =
      output.kind === 'answer' && hasManual && passages.length === 0
        ? 'not_covered'
        : output.kind;
    if (isContinuation && kind !== 'answer') {
      return { kind: 'answer', rejection: request.correction };
    }
    if (kind === 'not_covered' && hasManual && draft.isEmpty()) {
      yield appendDelta(draft, NOT_COVERED_TEXT, false);
    }
    for (const sentence of output.sentences.map(addSeparator)) {
      if (isContinuation && draft.includesSentence(sentence)) {
        continue;
      }
      if (kind === 'answer' && passages.length > 0) {
        const { released, rejection } = verifier.addSentence(sentence);
        if (rejection) {
          return { kind, rejection };
        }
        yield* released.map(text => appendDelta(draft, text, true));
        continue;
      }
      // Next to a manual, even a labelled value would be taken for the manual's, so the reply ends before it.
      const text = removeMarkers(sentence);
      const sources = kind === 'clarification' ? passages : [];
      if (
        hasManual &&
        !valueCheck.checkText(text, sources, { isCiting: false }).isVerified
      ) {
        return { kind };
      }
      yield appendDelta(draft, text, false);
    }
  }
  return kind === 'answer' && passages.length > 0
    ? { kind, ...verifier.finish() }
    : { kind };
}

function formatQuote(passage, passageNumber) {
  const lines = passage.excerpt
    .trim()
    .replace(/\s*\n\s*/g, '\n')
    .replace(MARKDOWN_PATTERN, '\\$&');
  return `\n\n${QUOTE_INTRODUCTION}\n\n${removeMarkers(lines).replace(/^/gm, '> ')} [${passageNumber}]`;
}

/**
 * Yields `delta` events, one per released sentence, and `progress` events while the model writes. Returns the reply.
 * A grounded answer that fails the value check or cites nothing is regenerated once from the failing sentence; after a
 * second failure the manual is quoted instead.
 */
export async function* composeReply({
  aiProvider,
  request,
  valueCheck,
  hasManual,
}) {
  const { passages } = request;
  const draft = createReplyDraft(passages);
  const attempt = { aiProvider, valueCheck, draft, hasManual };

  let result = yield* runAttempt({ ...attempt, request });
  if (result.rejection) {
    const correction = {
      ...result.rejection,
      acceptedText: draft.getModelText().trim(),
    };
    result = yield* runAttempt({
      ...attempt,
      request: { ...request, correction },
    });
    const hasAddedNothing =
      result.kind === 'answer' &&
      draft.getModelText().trim() === correction.acceptedText;
    if (result.rejection || hasAddedNothing) {
      const valueRejection = [result.rejection, correction].find(
        rejection => rejection?.unverifiedValues.length > 0,
      );
      const passage = valueRejection?.passage ?? passages[0];
      yield appendDelta(
        draft,
        formatQuote(passage, passages.indexOf(passage) + 1),
        true,
      );
    }
  }
  if (draft.isEmpty()) {
    if (result.kind === 'answer') {
      throw createAssistantUnavailableError(
        new Error('Model returned an empty reply'),
      );
    }
    yield appendDelta(draft, DEFAULT_CLARIFICATION, false);
    return draft.buildReply('clarification');
  }
  return draft.buildReply(result.kind);
}
