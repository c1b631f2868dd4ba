import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { findBestQuoteIndex, isWarning, listQuotes } from './passageQuotes.js';

const MAX_CHECK_COUNT = 3;
const VAGUE_QUESTION_PATTERN =
  /^(help|(it'?s |it is |it |the unit is )?(broken|not working|does ?n[o']t work))\W*$/i;

const LOOKUP_QUESTION_PATTERN =
  /^(what(?! does this show)|which|where|how)\b|part number/i;

const CLARIFICATION =
  'What does the unit do when it is called to run: nothing at all, start and stop, or show a fault code?';

const UNGROUNDED_ANSWER = `**Likely cause:** A safety control or the power supply is interrupting the unit.

**Check next**
1. Read any fault code before you cycle the power.
2. Compare the supply voltage with the nameplate rating.
3. Look for loose terminals, blocked filters and tripped switches.

**Warning:** Lock out the power before you open a panel.`;

const PHOTO_DESCRIPTION = {
  observation: 'A compressor contactor with burnt, pitted contacts.',
  readings: '',
};

/** Quotes the best passage from its most relevant sentence on, then the second passage and the first warning. */
function composeGroundedAnswer(passages, query) {
  const quotesByPassage = passages.slice(0, 2).map(listQuotes);
  const [[cause, ...checks], [related] = []] = quotesByPassage.map(
    (quotes, index) => {
      const statements = quotes.filter(quote => !isWarning(quote));
      return statements
        .slice(findBestQuoteIndex(statements, query))
        .map(quote => `${quote} [${index + 1}].`);
    },
  );
  const warning = quotesByPassage[0].find(isWarning);
  const steps = checks
    .slice(0, MAX_CHECK_COUNT)
    .map((check, index) => `${index + 1}. ${check}`);
  return [
    cause &&
      `**${LOOKUP_QUESTION_PATTERN.test(query) ? 'From the manual' : 'Likely cause'}:** ${cause}`,
    steps.length > 0 && ['**Check next**', ...steps].join('\n'),
    related && `**Also in the manual:** ${related}`,
    warning && `**Warning:** ${warning.replace(/^\w+\W+/, '')} [1].`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function composeReply({ question, photoDescription, passages }) {
  if (!photoDescription && VAGUE_QUESTION_PATTERN.test(question)) {
    return { kind: 'clarification', text: CLARIFICATION };
  }
  const groundedAnswer =
    passages.length > 0 &&
    composeGroundedAnswer(passages, `${question} ${photoDescription}`);
  return { kind: 'answer', text: groundedAnswer || UNGROUNDED_ANSWER };
}

export const createAnswerReplies = () => ({
  async *streamAnswer({ signal, ...request }) {
    const { kind, text } = composeReply(request);
    yield { kind };
    for (const word of text.split(/(?<= )/)) {
      await yieldToEventLoop();
      signal?.throwIfAborted();
      yield { text: word };
    }
  },

  describePhotos: async () => PHOTO_DESCRIPTION,
});
