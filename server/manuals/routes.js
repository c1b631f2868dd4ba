import { registerAdminRoutes } from './adminRoutes.js';
import { registerContentRoutes } from './contentRoutes.js';
import { registerLibraryRoutes } from './libraryRoutes.js';
import { registerRequestRoutes } from './requestRoutes.js';

export default async function registerManualRoutes(app, services) {
  registerLibraryRoutes(app, services);
  registerContentRoutes(app, services);
  registerAdminRoutes(app, services);
  registerRequestRoutes(app, services);
}
