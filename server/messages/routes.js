import { addCitationCheck } from '../records/citationCheck.js';
import { registerChildRoutes } from '../records/recordRoutes.js';
import { createMessageService } from './messageStore.js';

export default async function registerMessageRoutes(
  app,
  { repositories: { manuals, records } },
) {
  registerChildRoutes(
    app,
    records,
    addCitationCheck(createMessageService(records), manuals),
  );
}
