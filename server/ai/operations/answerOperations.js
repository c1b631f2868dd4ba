import { createTextSchema } from '@sightglass/domain/schemas';
import { z } from 'zod';
import { buildAnswerMessages, MAX_ANSWER_TOKENS } from '../answerPrompt.js';
import {
  DATA_RULE,
  formatData,
  joinSections,
  truncateToTokens,
} from '../promptData.js';

// The declaration is in capitals, or in any case when a colon or line break follows. Models decorate it with Markdown.
const KIND_PATTERNS = [
  /^[\s*#`[]*(ANSWER|NOT[_ ]COVERED|CLARIFICATION)\b[*`\]:.]*(?: [-–—] )?\s*/,
  /^[\s*#`[]*(answer|not[_ ]covered|clarification)[*`\]]*(?:[:.]\**| *\n| *$)\s*/i,
];
const MAX_DECLARATION_LENGTH = 24;
const MAX_PHOTO_QUESTION_TOKENS = 150;

const PHOTO_INSTRUCTIONS = `You describe a field service technician's photos of equipment.
"observation": one or two sentences that name the components in view and any visible damage, wear, leak, ice or lit indicator.
"readings": fault codes, display text, meter and gauge readings and labels, copied exactly with their units. Leave it empty when nothing is legible. Never guess.
${DATA_RULE}`;

const photoDescriptionSchema = z.object({
  observation: createTextSchema(400),
  readings: createTextSchema(300),
});

function splitDeclaration(text) {
  const match = KIND_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  return [
    { kind: match ? match[1].toLowerCase().replace(' ', '_') : 'answer' },
    { text: text.slice(match?.[0].length ?? 0) },
  ];
}

export const createAnswerOperations = ({ chatClient }) => ({
  /**
   * Yields `{kind}` ('answer', 'not_covered' or 'clarification'), then `{text}` chunks that cite passages as `[1]`, then
   * `{isTruncated: true}` if the reply was cut off.
   *
   * @param {object} request `question`, `nameplate`, `unitHistory`, `conversation`, `topic` and `photoDescription` as text;
   *   `channel`, `passages`, `images` and `signal`
   * @param {{acceptedText, rejectedText, unverifiedValues}} [request.correction] asks for the rest of a rejected reply
   */
  async *streamAnswer({ signal, ...request }) {
    const chunks = chatClient.streamChat({
      messages: buildAnswerMessages(request),
      maxTokens: MAX_ANSWER_TOKENS,
      signal,
    });
    let prefix = '';
    let isDeclared = false;
    for await (const chunk of chunks) {
      if (isDeclared || chunk.isTruncated) {
        yield chunk;
        continue;
      }
      prefix = (prefix + chunk.text).trimStart();
      isDeclared = prefix.length > MAX_DECLARATION_LENGTH;
      if (isDeclared) {
        yield* splitDeclaration(prefix);
      }
    }
    if (!isDeclared) {
      yield* splitDeclaration(prefix);
    }
  },

  /** Sends the prompt of `streamAnswer` for one token, so that the server loads the model and caches the prompt. */
  prefillAnswerPrompt: ({ signal, ...request }) =>
    chatClient.requestOneToken(buildAnswerMessages(request), signal),

  /** @returns {Promise<{observation: string, readings: string}>} */
  describePhotos: ({ images, question, signal }) =>
    chatClient.requestStructuredOutput({
      name: 'photo_description',
      schema: photoDescriptionSchema,
      instructions: PHOTO_INSTRUCTIONS,
      prompt: joinSections(
        formatData(
          'question',
          truncateToTokens(question, MAX_PHOTO_QUESTION_TOKENS),
        ),
        'Describe what the photos show.',
      ),
      images,
      maxTokens: 300,
      signal,
    }),
});
