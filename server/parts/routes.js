import { partType } from '@sightglass/domain/records/parts';
import { photoType } from '@sightglass/domain/records/photos';
import { idSchema } from '@sightglass/domain/schemas';
import { buildSourcing } from '@sightglass/domain/sourcing';
import { z } from 'zod';
import { findUnit } from '../assistant/questionContext.js';
import { listOffers } from '../catalog/catalogSearch.js';
import { registerChildRoutes } from '../records/recordRoutes.js';
import { createRecordService } from '../records/recordService.js';
import { requireRecord } from '../records/recordWrites.js';
import { identifyPart } from './identifyPart.js';
import { findInManual } from './partNumberSources.js';

function createPartService({ repositories: { catalog, records }, retrieval }) {
  const checkCatalog = async mpn => ({
    offers: await listOffers(catalog, mpn),
    checkedAt: new Date().toISOString(),
  });

  return createRecordService(records, partType, {
    async prepareCreate({ input, reader }) {
      const unit = await findUnit(reader, input);
      const isIdentified =
        input.mpn && ['photo', 'manual'].includes(input.mpnSource);
      return {
        check: await checkCatalog(input.mpn),
        listing: isIdentified
          ? await findInManual(retrieval, unit, input)
          : null,
      };
    },
    completeCreate: ({ record, prepared: { check, listing } }) => ({
      ...record,
      mpnSource:
        record.mpnSource === 'manual' && !listing
          ? 'technician'
          : record.mpnSource,
      citation: listing?.citation ?? null,
      sourcing: buildSourcing(record, check),
    }),
    preparePatch: ({ patch }) =>
      patch.mpn === undefined ? null : checkCatalog(patch.mpn),
    completePatch({ previous, patch, prepared: check }) {
      const part = partType.applyPatch(previous, patch);
      return check ? { ...part, sourcing: buildSourcing(part, check) } : part;
    },
  });
}

export default async function registerPartRoutes(app, services) {
  const { records } = services.repositories;
  registerChildRoutes(app, records, createPartService(services));

  app.post(
    '/ai/part',
    {
      config: { usesAi: true },
      schema: {
        summary: 'List the parts that an uploaded photo may show',
        body: z.object({ photoId: idSchema, equipmentId: idSchema.nullish() }),
      },
    },
    async ({ user, body }) => {
      const reader = records.forOwner(user.id);
      const photo = await requireRecord(reader, photoType, body.photoId);
      const unit = await findUnit(reader, {
        jobId: photo.jobId,
        equipmentId: body.equipmentId ?? photo.equipmentId,
      });
      const image = await services.photos.loadModelImage(user, photo.id);
      return { candidates: await identifyPart(services, { image, unit }) };
    },
  );
}
