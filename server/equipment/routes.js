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
  registerChildRoutes(app, records, service);
}
