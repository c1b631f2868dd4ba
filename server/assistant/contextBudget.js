import { buildAnswerMessages, MAX_ANSWER_TOKENS } from '../ai/answerPrompt.js';
import {
  estimateTokenCount,
  fitPassages,
  TOKENS_PER_IMAGE,
  truncateToTokens,
} from '../ai/promptData.js';

// The reply, plus the released text and the correction that a regeneration adds to the prompt.
const RESERVED_TOKENS = 2 * MAX_ANSWER_TOKENS + 100;

// Upper limits as fractions of the context. Passages get all that is left.
const SHARES = {
  question: 0.15,
  conversation: 0.1,
  unitHistory: 0.05,
  images: 0.25,
};

const reverseWords = text => text.split(' ').reverse().join(' ');

/** Shortens `text` in the middle, because a long message starts with the symptom and ends with the question. */
function shortenText(text, tokenBudget) {
  if (estimateTokenCount(text) <= tokenBudget) {
    return text;
  }
  const ending = reverseWords(
    truncateToTokens(reverseWords(text), tokenBudget / 2),
  );
  return `${truncateToTokens(text, tokenBudget / 2)} … ${ending}`;
}

/** Returns the leading `lines` that fit `tokenBudget`. No line takes more than half of it. */
function fitLines(lines, tokenBudget) {
  let tokenCount = 0;
  return lines
    .map(line => shortenText(line, tokenBudget / 2 - 2))
    .filter(
      line => (tokenCount += estimateTokenCount(line) + 1) <= tokenBudget,
    );
}

/**
 * Builds a `streamAnswer` request that fits `contextTokens`: some model servers silently drop what overflows.
 *
 * @param {string[]} content.conversationLines newest first
 * @param {string[]} content.unitHistoryLines newest first
 */
export function buildAnswerRequest(
  {
    question,
    conversationLines,
    unitHistoryLines,
    images,
    passages,
    ...fields
  },
  contextTokens,
) {
  const getBudget = name => contextTokens * SHARES[name];
  const request = {
    ...fields,
    question: shortenText(question, getBudget('question')),
    conversation: fitLines(conversationLines, getBudget('conversation'))
      .reverse()
      .join('\n'),
    unitHistory: fitLines(unitHistoryLines, getBudget('unitHistory')).join(
      '\n',
    ),
  };
  const promptWithoutPassages = buildAnswerMessages({
    ...request,
    passages: [{ text: '' }],
  })
    .map(message => message.content)
    .join('\n');
  const fittedImages = images.slice(
    0,
    Math.floor(getBudget('images') / TOKENS_PER_IMAGE),
  );
  const usedTokens =
    RESERVED_TOKENS +
    estimateTokenCount(promptWithoutPassages) +
    fittedImages.length * TOKENS_PER_IMAGE;
  return {
    ...request,
    images: fittedImages,
    passages: fitPassages(passages, contextTokens - usedTokens),
  };
}
