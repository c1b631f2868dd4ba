import { findingType } from '@sightglass/domain/records/findings';
import { planType } from '@sightglass/domain/records/plans';
import { addCitationCheck } from '../records/citationCheck.js';
import {
  registerChildListRoute,
  registerItemRoutes,
} from '../records/recordRoutes.js';
import { createRecordService } from '../records/recordService.js';
import { requireRecord } from '../records/recordWrites.js';
import { generatePlan } from './generatePlan.js';

const createBodySchema = planType.createSchema
  .partial({ jobId: true, restoredContent: true })
  .refine(
    body => (body.restoredContent ? body.jobId : body.findingId),
    'Send findingId, or jobId with restoredContent',
  );

export default async function registerPlanRoutes(app, services) {
  const { manuals, records } = services.repositories;
  const service = addCitationCheck(
    createRecordService(records, planType),
    manuals,
  );

  /** Adds the generated content to `body`, unless it restores a plan or replays a request. */
  async function completeInput({ user, body }) {
    const reader = records.forOwner(user.id);
    if (
      body.restoredContent ||
      (await reader.find(planType.collection, body.id)) !== undefined
    ) {
      return body;
    }
    const finding = await requireRecord(reader, findingType, body.findingId);
    return {
      ...body,
      jobId: finding.jobId,
      ...(await generatePlan(services, reader, finding)),
    };
  }

  // Generation continues after a disconnection, so that the plan reaches the tablet with its next pull.
  app.post(
    '/plans',
    {
      config: { usesAi: true },
      schema: {
        summary: `${planType.label}: generate from a finding`,
        body: createBodySchema,
      },
    },
    async (request, reply) => {
      const { record, isCreated } = await service.create(
        request.user,
        await completeInput(request),
      );
      return reply.code(isCreated ? 201 : 200).send(record);
    },
  );
  registerChildListRoute(app, records, planType);
  registerItemRoutes(app, records, service);
}
