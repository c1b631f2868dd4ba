import { createAssistantUnavailableError } from '@sightglass/domain/errors';
import { removeMarkers } from './citations.js';
import { readModelOutput } from './modelOutput.js';
import { createReplyDraft } from './replyDraft.js';
import { createSentenceVerifier } from './sentenceVerifier.js';

export const NOT_COVERED_TEXT = "This unit's manual doesn't cover that.";
const DEFAULT_CLARIFICATION =
  'What is the unit doing, and does it show a fault code?';
const QUOTE_INTRODUCTION = 'This is the closest passage in the manual:';

const MARKDOWN_PATTERN = /[\\`*_[\]<>~|&]|^[#+=-]|(?<=^\d+)[.)](?= )/gm;

const appendDelta = (draft, text, grounded) => ({
  type: 'delta',
  ...draft.append(text),
  grounded,
});

/** Releases a grounded answer up to its first rejected sentence, and returns that rejection, if any. */
async function* releaseGroundedAnswer(
  sentences,
  { passages, valueCheck, draft },
) {
  const verifier = createSentenceVerifier({ passages, valueCheck, draft });
  const isContinuation = !draft.isEmpty();
  for await (const sentence of sentences) {
    if (!(isContinuation && draft.includesSentence(sentence))) {
      const { released, rejection } = verifier.addSentence(sentence);
      if (rejection) {
        return rejection;
      }
      yield* released.map(text => appendDelta(draft, text, true));
    }
  }
  return verifier.finish().rejection;
}

/** Next to a manual, even a labelled value would be taken for the manual's, so the advice ends before one. */
async function* releaseGeneralAdvice(
  sentences,
  { valueCheck, draft, hasManual },
) {
  if (hasManual) {
    yield appendDelta(draft, NOT_COVERED_TEXT, false);
  }
  for await (const sentence of sentences) {
    const text = removeMarkers(sentence);
    if (hasManual && !valueCheck.checkText(text, []).isVerified) {
      return;
    }
    yield appendDelta(draft, text, false);
  }
}

async function readThroughQuestion(sentences) {
  const readItems = [];
  for await (const sentence of sentences) {
    readItems.push(sentence);
    if (sentence.includes('?')) {
      break;
    }
  }
  return readItems;
}

/**
 * Runs the model once and releases what may be shown.
 *
 * @returns {{kind?: string, rejection?: object, needsAllPassages?: boolean}}
 */
async function* runModel(chunks, context) {
  const { passages, isShortlist, valueCheck, draft, hasManual } = context;
  const output = readModelOutput(chunks);
  try {
    const { value: kind } = await output.next();
    if (kind === 'answer' && passages.length > 0) {
      return { kind, rejection: yield* releaseGroundedAnswer(output, context) };
    }
    if (!draft.isEmpty()) {
      return { kind: 'answer' };
    }
    const sentences =
      kind === 'clarification' ? await readThroughQuestion(output) : output;
    if (kind === 'clarification' && sentences.at(-1)?.includes('?')) {
      const question = removeMarkers(sentences.join(''));
      const { isVerified } = valueCheck.checkText(question, passages, {
        isCiting: false,
      });
      yield appendDelta(
        draft,
        isVerified ? question : DEFAULT_CLARIFICATION,
        false,
      );
      return { kind };
    }
    if (isShortlist) {
      return { needsAllPassages: true };
    }
    yield* releaseGeneralAdvice(sentences, context);
    return { kind: hasManual ? 'not_covered' : 'answer' };
  } finally {
    await output.return();
  }
}

function formatQuote(passage, passageNumber) {
  const lines = passage.excerpt
    .trim()
    .replace(/\s*\n\s*/g, '\n')
    .replace(MARKDOWN_PATTERN, '\\$&');
  return `\n\n${QUOTE_INTRODUCTION}\n\n${removeMarkers(lines).replace(/^/gm, '> ')} [${passageNumber}]`;
}

/**
 * Yields one `delta` event per released sentence and returns the reply. A grounded answer that fails the value check or
 * cites nothing is regenerated once from the failing sentence; after a second failure the manual is quoted instead.
 *
 * @param {({passages, correction}) => AsyncIterable} streamAnswer calls the model
 * @param {object[]} [shortlist] the leading `passages`; the model gets the others only if it finds no answer in these
 */
export async function* composeReply({
  streamAnswer,
  passages,
  shortlist = passages,
  valueCheck,
  hasManual,
}) {
  const draft = createReplyDraft(passages);
  let promptPassages = shortlist;

  async function* runAttempt(correction) {
    const attempt = yield* runModel(
      streamAnswer({ passages: promptPassages, correction }),
      {
        passages: promptPassages,
        isShortlist: promptPassages.length < passages.length,
        valueCheck,
        draft,
        hasManual,
      },
    );
    if (!attempt.needsAllPassages) {
      return attempt;
    }
    promptPassages = passages;
    return yield* runAttempt(correction);
  }

  let result = yield* runAttempt();
  if (result.rejection) {
    const correction = {
      ...result.rejection,
      acceptedText: draft.getModelText(),
    };
    result = yield* runAttempt(correction);
    if (result.rejection || draft.getModelText() === correction.acceptedText) {
      const passage =
        result.rejection?.passage ?? correction.passage ?? passages[0];
      yield appendDelta(
        draft,
        formatQuote(passage, passages.indexOf(passage) + 1),
        true,
      );
    }
  }
  if (draft.isEmpty()) {
    throw createAssistantUnavailableError(
      new Error('Model returned an empty reply'),
    );
  }
  return draft.buildReply(result.kind);
}
