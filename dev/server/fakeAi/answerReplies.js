import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  findBestQuoteIndex,
  isWarning,
  listQuotes,
  scoreQuote,
} from './passageQuotes.js';

const MAX_CHECK_COUNT = 3;
const VAGUE_QUESTION_PATTERN =
  /^(help|(it'?s |it is |it |the unit is )?(broken|not working|does ?n[o']t work))\W*$/i;

const LOOKUP_QUESTION_PATTERN =
  /^(what(?! does this show)|which|where|how)\b|part number/i;

const SPOKEN_CHANNELS = ['voice', 'live'];

// A heading between two sentences, or the start of a fault code's row.
const SECTION_BOUNDARY_PATTERN =
  /(?<=\.)\n[A-Z][A-Za-z -]{5,40}\n(?=[A-Z])|\n(?=[A-Z]\d{1,3} )/;

// The first cell of a table row, which only a capital letter separates from the second.
const FIRST_CELL_PATTERN =
  /^[A-Z][a-z-]+(?: (?!the|and|for|with)[a-z-]{3,}){1,3}(?= [A-Z][a-z]+ [a-z\d])/;

const CLARIFICATION =
  'What does the unit do when it is called to run: nothing at all, start and stop, or show a fault code?';

const UNGROUNDED_ANSWER = `**Likely cause:** A safety control or the power supply is interrupting the unit.

**Check next**
1. Read any fault code before you cycle the power.
2. Compare the supply voltage with the nameplate rating.
3. Look for loose terminals, blocked filters and tripped switches.

**Warning:** Lock out the power before you open a panel.`;

const SPOKEN_UNGROUNDED_ANSWER =
  'Read any fault code, then compare the supply voltage with the nameplate rating.';

const PHOTO_DESCRIPTION = {
  observation: 'A compressor contactor with burnt, pitted contacts.',
  readings: '',
};

/** Returns the statements of `passage` from the one that best matches `query` to the end of its section, with their marker. */
function quoteStatements(passage, passageNumber, query) {
  const sections = passage.text
    .split(SECTION_BOUNDARY_PATTERN)
    .map(text => listQuotes({ text }).filter(quote => !isWarning(quote)));
  const bestQuote = sections.flat()[findBestQuoteIndex(sections.flat(), query)];
  const section = sections.find(quotes => quotes.includes(bestQuote)) ?? [];
  return section
    .slice(section.indexOf(bestQuote))
    .map(
      quote =>
        `${quote.replace(FIRST_CELL_PATTERN, '$&:')} [${passageNumber}].`,
    );
}

function composeGroundedAnswer([bestPassage, secondPassage], query, channel) {
  const [cause, ...statements] = quoteStatements(bestPassage, 1, query);
  const checks = statements.slice(0, channel === 'live' ? 1 : MAX_CHECK_COUNT);
  const warning = listQuotes(bestPassage)
    .find(isWarning)
    ?.replace(/^\w+\W+/, '');
  if (SPOKEN_CHANNELS.includes(channel)) {
    return [cause, ...checks, warning && `Warning: ${warning} [1].`]
      .filter(Boolean)
      .join(' ');
  }
  const [related] = secondPassage
    ? quoteStatements(secondPassage, 2, query)
    : [];
  return [
    cause &&
      `**${LOOKUP_QUESTION_PATTERN.test(query) ? 'From the manual' : 'Likely cause'}:** ${cause}`,
    checks.length > 0 &&
      [
        '**Check next**',
        ...checks.map((check, index) => `${index + 1}. ${check}`),
      ].join('\n'),
    related &&
      scoreQuote(related, query) > 1 &&
      `**Also in the manual:** ${related}`,
    warning && `**Warning:** ${warning} [1].`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function composeCannedReply({ question, photoDescription, passages, channel }) {
  if (!photoDescription && VAGUE_QUESTION_PATTERN.test(question)) {
    return { kind: 'clarification', text: CLARIFICATION };
  }
  const ungroundedAnswer = SPOKEN_CHANNELS.includes(channel)
    ? SPOKEN_UNGROUNDED_ANSWER
    : UNGROUNDED_ANSWER;
  return {
    kind: 'answer',
    text:
      passages.length > 0
        ? composeGroundedAnswer(
            passages,
            `${question} ${photoDescription}`,
            channel,
          )
        : ungroundedAnswer,
  };
}

export const createAnswerReplies = () => ({
  async *streamAnswer({ signal, ...request }) {
    const { kind, text } = composeCannedReply(request);
    yield { kind };
    for (const word of text.split(/(?<= )/)) {
      await yieldToEventLoop();
      signal?.throwIfAborted();
      yield { text: word };
    }
  },

  describePhotos: async () => PHOTO_DESCRIPTION,
});
