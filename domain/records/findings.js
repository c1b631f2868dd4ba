import { z } from 'zod';
import { LIMITS } from '../limits.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from '../schemas.js';
import { defineRecordType } from './defineRecordType.js';

const MAX_SUMMARY_LENGTH = 500;

export const findingContentSchema = z.object({
  summary: createRequiredTextSchema(MAX_SUMMARY_LENGTH, 'Enter what you found'),
  probableCause: createTextSchema(LIMITS.textLength),
  confidence: z.enum(['low', 'medium', 'high']),
});

const fields = {
  ...findingContentSchema.shape,
  equipmentId: idSchema.nullish(),
};

const limitConfidence = finding =>
  finding.grounded === false ? { ...finding, confidence: 'low' } : finding;

/** Returns `finding` with the evidence of the Message that it was saved from, which may be null. */
export const attachReply = (finding, reply) =>
  reply
    ? limitConfidence({
        ...finding,
        equipmentId: finding.equipmentId ?? reply.equipmentId,
        citations: reply.citations,
        grounded: reply.citations.length > 0,
      })
    : finding;

/** `grounded` is null for a finding that was not saved from a reply. While it is false, `confidence` stays low. */
export const findingType = defineRecordType({
  collection: 'findings',
  label: 'Finding',
  createFields: { ...fields, messageId: idSchema.nullish() },
  patchFields: fields,
  buildRecord: input => ({
    equipmentId: null,
    messageId: null,
    ...input,
    citations: [],
    grounded: null,
  }),
  applyPatch: (finding, patch) => limitConfidence({ ...finding, ...patch }),
});
