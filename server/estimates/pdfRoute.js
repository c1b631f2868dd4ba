import { createReadStream } from 'node:fs';
import { createConflictError } from '@sightglass/domain/errors';
import { ESTIMATE_LIMITS } from '@sightglass/domain/estimates/schemas';
import { estimateType } from '@sightglass/domain/records/estimates';
import { timestampSchema } from '@sightglass/domain/schemas';
import { z } from 'zod';
import { receiveUpload } from '../http/uploads.js';
import { validateUploadedPdf } from '../manuals/ingestion/readPdf.js';
import { createJobMediaKey } from '../media/mediaKeys.js';
import { idParamsSchema } from '../records/recordRoutes.js';
import { requireWritableRecord, saveRecord } from '../records/recordWrites.js';
import { listConflictCopies } from './resolvePatch.js';

const fieldsSchema = z
  .object({
    sentAt: timestampSchema,
    signedAt: timestampSchema,
    missingPhotoCount: z.coerce
      .number()
      .int()
      .min(0)
      .max(ESTIMATE_LIMITS.photoCount),
  })
  .partial();

/** Returns the version that the PDF shows: `estimate` or one of its conflict copies. Undefined when there is none. */
async function findPrintedVersion(transaction, estimate, { sentAt, signedAt }) {
  if (sentAt || signedAt) {
    return [
      estimate,
      ...(await listConflictCopies(transaction, estimate)),
    ].find(version =>
      signedAt ? version.signedAt === signedAt : version.sentAt === sentAt,
    );
  }
  if (estimate.status === 'draft') {
    throw createConflictError(
      'not_sent',
      'Mark the estimate as sent before uploading its PDF.',
    );
  }
  return estimate;
}

/**
 * Sets `pdfKey` and returns whether it did. A stored PDF is replaced only by the first signed one, or by a print of the
 * same version that lacks fewer photos.
 */
async function attachPdf(transaction, id, pdfKey, fields) {
  const version = await findPrintedVersion(
    transaction,
    await requireWritableRecord(transaction, estimateType, id),
    fields,
  );
  const isPdfSigned = Boolean(fields.signedAt);
  const pdfMissingPhotoCount = fields.missingPhotoCount ?? 0;
  const isFirst =
    version && !(isPdfSigned ? version.isPdfSigned : version.pdfKey);
  const hasMorePhotos =
    version?.isPdfSigned === isPdfSigned &&
    pdfMissingPhotoCount < version.pdfMissingPhotoCount;
  if (!isFirst && !hasMorePhotos) {
    return false;
  }
  await saveRecord(
    transaction,
    estimateType,
    { ...version, pdfKey, isPdfSigned, pdfMissingPhotoCount },
    version,
  );
  return true;
}

export function registerPdfRoute(
  app,
  { repositories: { records }, mediaStore },
) {
  const schema = {
    summary:
      'Estimate: store the PDF that the customer received (multipart: file, sentAt?, signedAt?, missingPhotoCount?)',
    params: idParamsSchema,
  };
  app.post('/estimates/:id/pdf', { schema }, async request => {
    const { user, params } = request;
    const readEstimate = () =>
      requireWritableRecord(records.forOwner(user.id), estimateType, params.id);
    const pdfKey = createJobMediaKey((await readEstimate()).jobId, 'pdf');
    const { filePath, fields } = await receiveUpload(request, {
      maxBytes: ESTIMATE_LIMITS.pdfBytes,
      fieldsSchema,
    });
    await validateUploadedPdf(filePath);
    await mediaStore.write(pdfKey, createReadStream(filePath), user.id);
    let isAttached = false;
    try {
      await records.transact(user.id, async transaction => {
        isAttached = await attachPdf(transaction, params.id, pdfKey, fields);
      });
    } finally {
      if (!isAttached) {
        await mediaStore.remove(pdfKey, user.id);
      }
    }
    return readEstimate();
  });
}
