import { createHash } from 'node:crypto';
import { captureDetails } from '@sightglass/domain/estimates/details';
import { RESERVED_NUMBER_COUNT } from '@sightglass/domain/estimates/numbers';
import { createReadOnlyError } from '@sightglass/domain/estimates/patches';
import { renderSignatureSvg } from '@sightglass/domain/estimates/signature';
import { estimateType } from '@sightglass/domain/records/estimates';
import { findingType } from '@sightglass/domain/records/findings';
import sharp from 'sharp';
import { z } from 'zod';
import { createJobMediaKey } from '../media/mediaKeys.js';
import { registerChildRoutes } from '../records/recordRoutes.js';
import { createRecordService } from '../records/recordService.js';
import { findReferencedRecord } from '../records/recordWrites.js';
import { loadUserCompany } from '../settings/companyDetails.js';
import { createNumberService } from './numberService.js';
import { registerPdfRoute } from './pdfRoute.js';
import { resolvePatch } from './resolvePatch.js';

const reservationSchema = z.object({
  year: z.int().min(1900).max(2999),
  count: z.int().min(1).max(RESERVED_NUMBER_COUNT),
  afterSequence: z.int().min(0).max(99_000_000).default(0),
});

export default async function registerEstimateRoutes(app, services) {
  const { repositories, mediaStore } = services;
  const numbers = createNumberService(repositories.estimateNumbers);

  /** The key derives from the strokes, so a replayed patch adds no file. */
  async function storeSignatureImage(user, jobId, strokes) {
    const name = createHash('sha256').update(strokes).digest('base64url');
    const key = createJobMediaKey(jobId, 'png', name);
    const image = sharp(Buffer.from(renderSignatureSvg(strokes))).flatten({
      background: 'white',
    });
    await mediaStore.write(key, await image.png().toBuffer(), user.id);
    return key;
  }

  const service = createRecordService(repositories.records, estimateType, {
    async completeCreate({ user, record, input, transaction }) {
      const { findingId, jobId, createdAt } = record;
      await findReferencedRecord(transaction, findingType, findingId, jobId);
      return {
        currency: user.currency,
        ...record,
        number: await numbers.assignNumber(
          user.id,
          { ...input, createdAt },
          transaction,
        ),
      };
    },

    async preparePatch({ user, previous, patch, reader }) {
      const { jobId } = previous;
      const { findingId, status, signerName, signatureStrokes } = patch;
      await findReferencedRecord(reader, findingType, findingId, jobId);
      const defaults =
        previous.status === 'draft' &&
        (status || signerName) &&
        (await captureDetails(
          reader,
          { ...previous, ...patch },
          {
            technicianName: user.name,
            company: await loadUserCompany(repositories.accounts, user.id),
          },
        ));
      return {
        ...defaults,
        ...patch,
        signatureKey:
          signatureStrokes &&
          (await storeSignatureImage(user, jobId, signatureStrokes)),
      };
    },

    completePatch: ({ user, previous, prepared, transaction }) =>
      resolvePatch(transaction, previous, prepared, copy =>
        numbers.assignNumber(user.id, copy, transaction),
      ),

    beforeDelete({ record }) {
      if (record.status !== 'draft') {
        throw createReadOnlyError(record);
      }
    },
  });
  registerChildRoutes(app, repositories.records, service);
  registerPdfRoute(app, services);

  app.post(
    '/estimates/numbers',
    {
      schema: {
        summary: 'Estimate: reserve numbers for use offline',
        body: reservationSchema,
      },
    },
    async request => ({
      items: await numbers.reserveNumbers(request.user.id, request.body),
    }),
  );
}
