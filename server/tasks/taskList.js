import { rematchEquipment } from '../equipment/manualAssignment.js';
import { ingestManual } from '../manuals/ingestion/ingestManual.js';

/** Background tasks by name. */
export const createTaskList = services => ({
  ingestManual: payload => ingestManual(services, payload),
  rematchEquipment: () => rematchEquipment(services.repositories),
});
