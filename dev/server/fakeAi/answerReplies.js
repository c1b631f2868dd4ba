import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { findBestMatch, listQuotes, scoreText } from './passageQuotes.js';

const MAX_CHECK_COUNT = 4;
const MAX_OTHER_CAUSE_COUNT = 2;
const VAGUE_QUESTION_PATTERN =
  /^(help|(it'?s |it is |it |the unit is )?(broken|not working|does ?n[o']t work))\W*$/i;

const LOOKUP_QUESTION_PATTERN =
  /^(what(?! does this show)|which|where|how)\b|part number/i;

const SPOKEN_CHANNELS = ['voice', 'live'];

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

/** Quotes the row or paragraph that best matches `query`, from the first passage that has any. */
function composeGroundedAnswer(passages, query, channel) {
  const passage = passages.find(item => listQuotes(item, query).length > 0);
  if (!passage) {
    return `${passages[0].excerpt.split('\n')[0]} [1].`;
  }
  const addMarker = text => `${text} [${passages.indexOf(passage) + 1}].`;
  // The words of the section title apply to every row below it.
  const rowQuery = query
    .replace(/part number/i, '')
    .split(' ')
    .filter(word => scoreText(passage.sectionTitle ?? '', word) === 0)
    .join(' ');
  const quotes = listQuotes(passage, query);
  const quote = findBestMatch(quotes, item => item.description, rowQuery);
  const description = quote.description && addMarker(quote.description);
  const checks = quote.instructions
    .slice(0, channel === 'live' ? 1 : MAX_CHECK_COUNT)
    .map(addMarker);
  if (SPOKEN_CHANNELS.includes(channel)) {
    return [description, ...checks].filter(Boolean).join(' ');
  }

  const isDiagnosis = checks.length > 0 && !LOOKUP_QUESTION_PATTERN.test(query);
  // An excerpt that starts inside a table can run on into the next one.
  const startsAtTitle = passage.excerpt
    .replaceAll('\n', ' ')
    .includes(passage.sectionTitle);
  const otherCauses = quotes
    .filter(
      item =>
        isDiagnosis &&
        startsAtTitle &&
        item !== quote &&
        item.description &&
        item.instructions.length > 0,
    )
    .slice(0, MAX_OTHER_CAUSE_COUNT)
    .map(
      item => `- ${addMarker(`${item.description}. ${item.instructions[0]}`)}`,
    );
  const formatList = (title, lines) =>
    lines.length > 0 && [`**${title}**`, ...lines].join('\n');
  return [
    description &&
      `**${isDiagnosis ? 'Likely cause' : 'From the manual'}:** ${description}`,
    formatList(
      description ? 'Check next' : 'From the manual',
      checks.map((check, index) => `${index + 1}. ${check}`),
    ),
    formatList('Other causes', otherCauses),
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

  prefillAnswerPrompt: async () => {},
  describePhotos: async () => PHOTO_DESCRIPTION,
});
