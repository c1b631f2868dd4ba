import registerAssistantRoutes from './assistant/routes.js';
import registerAuthRoutes from './auth/routes.js';
import registerEquipmentRoutes from './equipment/routes.js';
import registerHealthRoutes from './health/routes.js';
import registerJobRoutes from './jobs/routes.js';
import registerManualRoutes from './manuals/routes.js';
import registerMediaRoutes from './media/routes.js';
import registerMessageRoutes from './messages/routes.js';
import registerSyncRoutes from './sync/routes.js';

export const FEATURE_ROUTES = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerJobRoutes,
  registerEquipmentRoutes,
  registerMessageRoutes,
  registerSyncRoutes,
  registerMediaRoutes,
  registerManualRoutes,
  registerAssistantRoutes,
];
