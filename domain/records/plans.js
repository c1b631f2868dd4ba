import { z } from 'zod';
import { createConflictError, createInvalidInputError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { createTextSchema, idSchema } from '../schemas.js';
import { defineRecordType } from './defineRecordType.js';
import { restoredCitationsSchema } from './restoredCitations.js';

const MAX_LIST_LENGTH = 100;

const textSchema = createTextSchema(LIMITS.textLength).min(1);
const textListSchema = z.array(textSchema).max(MAX_LIST_LENGTH);

/**
 * Returns the content fields of a new plan.
 *
 * @param {{text: string, manualRef: object | null}[]} content.warnings `warningRefs[i]` is the Citation of `warnings[i]`
 * @param {{text: string, manualRef: object | null}[]} content.steps
 */
export const buildPlanContent = ({ title, warnings, tools, steps }) => ({
  title,
  warnings: warnings.map(warning => warning.text),
  warningRefs: warnings.map(warning => warning.manualRef),
  tools,
  steps: steps.map((step, index) => ({
    order: index + 1,
    ...step,
    done: false,
  })),
});

export const countDoneSteps = plan =>
  plan.steps.filter(step => step.done).length;

function buildRestoredContent(content, citations = []) {
  const buildItems = (texts, offset) =>
    texts.map((text, index) => ({
      text,
      manualRef: citations[offset + index] ?? null,
    }));
  return {
    ...content,
    ...buildPlanContent({
      ...content,
      warnings: buildItems(content.warnings, 0),
      steps: buildItems(content.steps, content.warnings.length),
    }),
  };
}

function applyPatch(
  plan,
  { steps = [], acknowledgedSafety = plan.acknowledgedSafety },
) {
  if (steps.length > 0 && !acknowledgedSafety) {
    throw createConflictError(
      'safety_not_acknowledged',
      'Acknowledge the safety warnings before you tick a step.',
    );
  }
  const unknownStep = steps.find(({ order }) => order > plan.steps.length);
  if (unknownStep) {
    throw createInvalidInputError(
      `This plan has no step ${unknownStep.order}.`,
    );
  }
  const doneByOrder = new Map(steps.map(({ order, done }) => [order, done]));
  return {
    ...plan,
    acknowledgedSafety,
    steps: plan.steps.map(step => ({
      ...step,
      done: doneByOrder.get(step.order) ?? step.done,
    })),
  };
}

const getProgressPatches = ({ acknowledgedSafety, steps }) =>
  acknowledgedSafety ? [{ acknowledgedSafety, steps }] : [];

/**
 * The server generates a plan from its finding. A regenerated plan could have other steps than those that were ticked,
 * so a tablet restores a lost plan by sending its text as `restoredContent`. `restoredCitations` holds the reference of
 * each warning, then of each step. `isRestored` marks a plan that was restored without them.
 */
export const planType = defineRecordType({
  collection: 'plans',
  label: 'Repair plan',
  createFields: {
    findingId: idSchema.nullish(),
    equipmentId: idSchema.nullish(),
    restoredContent: z.object({
      title: textSchema,
      warnings: textListSchema.min(1),
      tools: textListSchema,
      steps: textListSchema.min(1),
      manualId: idSchema.nullish(),
      probableCause: createTextSchema(LIMITS.textLength).optional(),
    }),
    restoredCitations: restoredCitationsSchema,
  },
  patchFields: {
    acknowledgedSafety: z.boolean(),
    steps: z
      .array(z.object({ order: z.int().min(1), done: z.boolean() }))
      .max(MAX_LIST_LENGTH),
  },
  buildRecord: ({ restoredContent, restoredCitations, ...input }) => ({
    findingId: null,
    equipmentId: null,
    ...input,
    ...(restoredContent &&
      buildRestoredContent(restoredContent, restoredCitations)),
    isRestored: Boolean(restoredContent) && !restoredCitations,
    acknowledgedSafety: false,
  }),
  applyPatch,
  getRestoreWrites: plan => [
    {
      ...plan,
      restoredContent: { ...plan, steps: plan.steps.map(step => step.text) },
      restoredCitations: plan.isRestored
        ? undefined
        : [...plan.warningRefs, ...plan.steps.map(step => step.manualRef)],
    },
    ...getProgressPatches(plan),
  ],
  getRecoveryPatches: getProgressPatches,
});
