import { LIMITS } from '@sightglass/domain/limits';
import { NAMEPLATE_FIELDS } from '@sightglass/domain/records/equipment';
import { findingContentSchema } from '@sightglass/domain/records/findings';
import { createTextSchema } from '@sightglass/domain/schemas';
import { z } from 'zod';
import {
  DATA_RULE,
  formatData,
  formatPassages,
  joinSections,
  truncateToTokens,
} from '../promptData.js';

const MAX_NAMEPLATE_TOKENS = 100;
const MAX_QUESTION_TOKENS = 400;
const MAX_REPLY_TOKENS = 1200;
const MAX_FINDING_TOKENS = 250;
const MAX_PLAN_TOKENS = 800;
const PLAN_INSTRUCTION_TOKENS = 700;

/** The part of the context that a plan request needs besides its passages. */
export const PLAN_RESERVED_TOKENS =
  PLAN_INSTRUCTION_TOKENS +
  MAX_NAMEPLATE_TOKENS +
  MAX_FINDING_TOKENS +
  MAX_PLAN_TOKENS;

const NAMEPLATE_INSTRUCTIONS = `You read the nameplate in a field service technician's photo. It may be rotated, worn or in another language.
"manufacturer": the brand on the plate, not a certification mark or the maker of a component.
"model": the value labelled model, M/N, type or catalog number.
"serial": the value labelled serial, S/N or manufacturing number.
"voltage" and "phase": the main power supply.
"refrigerant": its designation. "charge": the factory charge with its unit.
Copy each value character by character, without its label. Write ? for each character that you cannot read.
Use null for a value that is not printed. Never guess, and never infer one value from another.
${DATA_RULE}`;

const FINDING_INSTRUCTIONS = `You turn a diagnostic reply into a finding for the job record.
"summary": the fault in at most 12 words, as the technician would search for it later.
"probableCause": the cause that the reply gives, in one or two sentences. Leave it empty if the reply gives none.
Add nothing. Copy numbers, units and fault codes exactly. Write plain text.
${DATA_RULE}`;

const PLAN_INSTRUCTIONS = `You write the repair plan for a field service technician's finding.
"warnings": the hazards of this repair, most severe first. Prefer the manual's warnings.
"tools": the tools that the steps need.
"steps": the actions in order, from making the unit safe to confirming the repair. One short sentence each, not numbered.
Follow the manual's procedure for this fault in its own words. Ignore passages about other work.
"passage" is the number of the passage that states the warning or step. Use null when none states it.
Copy numbers, units and part numbers exactly from that passage. Text with a null passage has no values.
Without manual text, give general trade practice.
${DATA_RULE}`;

const nameplateOutputSchema = z.object(
  Object.fromEntries(
    NAMEPLATE_FIELDS.map(field => [
      field,
      createTextSchema(LIMITS.nameLength).nullable(),
    ]),
  ),
);

const findingOutputSchema = z.object({
  summary: findingContentSchema.shape.summary,
  probableCause: createTextSchema(600),
});

const planItemSchema = z.object({
  text: createTextSchema(400).min(1),
  passage: z.int().min(0).max(99).nullable(),
});

const planOutputSchema = z.object({
  warnings: z.array(planItemSchema).max(5),
  tools: z.array(createTextSchema(100)).max(12),
  steps: z.array(planItemSchema).min(1).max(20),
});

export const createRepairOperations = ({ chatClient }) => ({
  /** @returns {Promise<object>} each of NAMEPLATE_FIELDS, null where it is not printed and with ? for an illegible character */
  readNameplate: ({ image, signal }) =>
    chatClient.requestStructuredOutput({
      name: 'nameplate',
      schema: nameplateOutputSchema,
      instructions: NAMEPLATE_INSTRUCTIONS,
      prompt: 'Read this nameplate.',
      images: [image],
      maxTokens: 300,
      signal,
    }),

  /** @returns {Promise<{summary, probableCause}>} */
  summarizeFinding: ({ question, reply, signal }) =>
    chatClient.requestStructuredOutput({
      name: 'finding',
      schema: findingOutputSchema,
      instructions: FINDING_INSTRUCTIONS,
      prompt: joinSections(
        formatData('question', truncateToTokens(question, MAX_QUESTION_TOKENS)),
        formatData('reply', truncateToTokens(reply, MAX_REPLY_TOKENS)),
        'Write the finding.',
      ),
      maxTokens: 250,
      signal,
    }),

  /** @returns {Promise<{warnings, tools, steps}>} a warning or step is `{text, passage}`, with a 1-based passage number or null */
  generateRepairPlan: ({ finding, nameplate, passages, signal }) =>
    chatClient.requestStructuredOutput({
      name: 'repair_plan',
      schema: planOutputSchema,
      instructions: PLAN_INSTRUCTIONS,
      prompt: joinSections(
        formatData(
          'nameplate',
          truncateToTokens(nameplate, MAX_NAMEPLATE_TOKENS),
        ),
        formatPassages(passages),
        formatData('finding', truncateToTokens(finding, MAX_FINDING_TOKENS)),
        'Write the repair plan.',
      ),
      maxTokens: MAX_PLAN_TOKENS,
      signal,
    }),
});
