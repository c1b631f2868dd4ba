import { equipmentType } from '@sightglass/domain/records/equipment';
import { registerChildRoutes } from '../records/recordRoutes.js';
import { createRecordService } from '../records/recordService.js';

export default async function registerEquipmentRoutes(
  app,
  { repositories: { records } },
) {
  registerChildRoutes(
    app,
    records,
    createRecordService(records, equipmentType),
  );
}
