import { LIMITS } from '@sightglass/domain/limits';
import { createTextSchema } from '@sightglass/domain/schemas';
import { z } from 'zod';
import {
  DATA_RULE,
  estimateTokenCount,
  fitPassages,
  formatData,
  formatPassages,
  joinSections,
  TOKENS_PER_IMAGE,
} from '../promptData.js';

const MAX_CANDIDATE_COUNT = 4;
const MAX_OUTPUT_TOKENS = 500;
// The JSON Schema in the system message, and the correction that a retry adds.
const PROMPT_OVERHEAD_TOKENS = 400;

const LABEL_INSTRUCTIONS = `You examine a field service technician's photo of one equipment part.
"name": the usual trade name of the part, such as "run capacitor" or "pressure switch". Leave it empty when the photo shows no part.
"labelText": the brand, part and model numbers and ratings that are printed or stamped on the part, copied character by character. Omit warnings and addresses. Omit anything that you cannot read with certainty, and leave it empty when nothing is legible. Never guess or complete a number.
${DATA_RULE}`;

const CANDIDATE_INSTRUCTIONS = `You identify the replacement part in a field service technician's photo.
List up to ${MAX_CANDIDATE_COUNT} different candidates, the most likely first, or none when the photo shows no part.
"name": the name of the part, with the ratings that its label or the manual gives. Use the manual's wording when it lists the part.
"manufacturer": the brand on the label, or the unit's manufacturer for a part from its manual. Otherwise empty.
"mpn": the manufacturer part number, copied exactly from <label> or from this part's row in <manual>. It is not a rating, a serial number, an item number of a drawing or the unit's model. Leave it empty when neither prints one. Never recall or construct a part number.
"confidence": from 0 to 1. Above 0.8 only when the label confirms the part; below 0.5 when you judge by shape alone.
${DATA_RULE}`;

const labelSchema = z.object({
  name: createTextSchema(LIMITS.nameLength),
  labelText: createTextSchema(400),
});

const candidatesSchema = z.object({
  candidates: z
    .array(
      z.object({
        name: createTextSchema(LIMITS.nameLength).min(1),
        manufacturer: createTextSchema(LIMITS.nameLength),
        mpn: createTextSchema(60),
        confidence: z.number().min(0).max(1),
      }),
    )
    .max(MAX_CANDIDATE_COUNT),
});

export const createPartOperations = ({ chatClient, config }) => ({
  /** @returns {Promise<{name: string, labelText: string}>} */
  readPartLabel: ({ image, signal }) =>
    chatClient.requestStructuredOutput({
      name: 'part_label',
      schema: labelSchema,
      instructions: LABEL_INSTRUCTIONS,
      prompt: 'Name the part and copy its label.',
      images: [image],
      maxTokens: MAX_OUTPUT_TOKENS,
      signal,
    }),

  /**
   * @param {object} request.label the result of `readPartLabel`
   * @returns {Promise<{candidates: {name, manufacturer, mpn, confidence}[]}>} the caller verifies each `mpn`
   */
  identifyPart({ image, label, nameplate, passages, signal }) {
    const task = joinSections(
      formatData('nameplate', nameplate),
      formatData('appearance', label.name),
      formatData('label', label.labelText),
      'List the candidates for the part in the photo.',
    );
    const passageBudget =
      config.contextTokens -
      TOKENS_PER_IMAGE -
      MAX_OUTPUT_TOKENS -
      PROMPT_OVERHEAD_TOKENS -
      estimateTokenCount(CANDIDATE_INSTRUCTIONS + task);
    return chatClient.requestStructuredOutput({
      name: 'part_candidates',
      schema: candidatesSchema,
      instructions: CANDIDATE_INSTRUCTIONS,
      prompt: joinSections(
        formatPassages(fitPassages(passages, passageBudget)),
        task,
      ),
      images: [image],
      maxTokens: MAX_OUTPUT_TOKENS,
      signal,
    });
  },
});
