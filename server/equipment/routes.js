import { equipmentType } from '@sightglass/domain/records/equipment';
import { registerChildRoutes } from '../records/recordRoutes.js';
import { createRecordService } from '../records/recordService.js';
import { assignManual, loadCandidateManuals } from './manualAssignment.js';

export default async function registerEquipmentRoutes(
  app,
  { repositories: { manuals, records } },
) {
  const { buildRecord, applyPatch } = equipmentType;
  const service = createRecordService(records, equipmentType, {
    prepareCreate: ({ input }) =>
      loadCandidateManuals(manuals, buildRecord(input)),
    completeCreate: ({ record, prepared }) => assignManual(record, prepared),
    preparePatch: ({ previous, patch }) =>
      loadCandidateManuals(manuals, applyPatch(previous, patch)),
    completePatch: ({ previous, patch, prepared }) =>
      assignManual(applyPatch(previous, patch), prepared),
  });

  /** A restored backup can lack the manual that a technician chose. */
  async function clearUnknownManual(body) {
    const { canRematch, manualId } = body;
    return canRematch && manualId && !(await manuals.findManual(manualId))
      ? { ...body, manualId: null }
      : body;
  }

  registerChildRoutes(app, records, {
    ...service,
    create: async (user, input) =>
      service.create(user, await clearUnknownManual(input)),
    patch: async (user, id, patch, idempotencyKey) =>
      service.patch(user, id, await clearUnknownManual(patch), idempotencyKey),
  });
}
