import { equipmentType } from '@sightglass/domain/records/equipment';
import { messageType } from '@sightglass/domain/records/messages';
import { registerChildRoutes } from '../records/recordRoutes.js';
import { createRecordService } from '../records/recordService.js';
import { findReferencedRecord } from '../records/recordWrites.js';

export default async function registerMessageRoutes(
  app,
  { repositories: { records } },
) {
  const service = createRecordService(records, messageType, {
    async completeCreate({ record, transaction }) {
      await findReferencedRecord(
        transaction,
        equipmentType,
        record.equipmentId,
        record.jobId,
      );
      return record;
    },
  });
  registerChildRoutes(app, records, service);
}
