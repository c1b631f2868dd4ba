import { z } from 'zod';
import { mergeContent, pickContent } from '../estimates/content.js';
import { estimateNumberSchema } from '../estimates/numbers.js';
import {
  applyEstimatePatch,
  buildEditPatch,
  buildStatusPatch,
} from '../estimates/patches.js';
import {
  contentSchema,
  detailsSchema,
  signatureSchema,
} from '../estimates/schemas.js';
import { idSchema, timestampSchema } from '../schemas.js';
import { defineRecordType } from './defineRecordType.js';

const isDraft = estimate => estimate.status === 'draft';

const getStatusPatches = estimate =>
  isDraft(estimate) ? [] : [buildStatusPatch(estimate)];

export const estimateType = defineRecordType({
  collection: 'estimates',
  label: 'Estimate',
  createFields: {
    ...contentSchema.partial({
      findingId: true,
      currency: true,
      photoIds: true,
    }).shape,
    number: estimateNumberSchema.nullish(),
    canRenumber: z
      .boolean()
      .optional()
      .describe('Assign a new number, instead of refusing one that is in use'),
  },
  patchFields: {
    ...contentSchema.shape,
    ...signatureSchema.shape,
    status: z.enum(['draft', 'sent', 'accepted', 'declined']),
    jobId: idSchema.describe('Used only to restore a deleted draft'),
    createdAt: timestampSchema.describe('Used only to restore a deleted draft'),
    sentAt: timestampSchema,
    details: detailsSchema,
    base: contentSchema.describe(
      'The content that the change was made on. A conflicting change is then kept as a copy.',
    ),
  },
  buildRecord: ({ id, jobId, createdAt, number = null, ...content }) =>
    mergeContent(
      {
        id,
        jobId,
        createdAt,
        number,
        status: 'draft',
        findingId: null,
        scope: null,
        note: null,
        photoIds: [],
        conflictSourceId: null,
        sentAt: null,
        details: null,
        pdfKey: null,
        isPdfSigned: false,
        signerName: null,
        signedAt: null,
        signatureStrokes: null,
        signatureKey: null,
      },
      content,
    ),
  applyPatch: applyEstimatePatch,
  getJobEvent: (estimate, previous) =>
    estimate.sentAt && !previous?.sentAt ? 'estimateSent' : null,
  getRestoreWrites: estimate => [
    { ...estimate, canRenumber: true },
    ...getStatusPatches(estimate),
  ],
  getRecoveryPatches: (estimate, base) => [
    ...(isDraft(base) ? [buildEditPatch(base, pickContent(estimate))] : []),
    ...getStatusPatches(estimate),
  ],
  isDeletable: isDraft,
});
