import { downloadManuals } from './manualDownloads.js';
import { refillEstimateNumbers } from './estimateNumbers.js';
import { syncSettings } from './settingsSync.js';

/** Each task receives the workspace after every successful pull. A task that throws runs again after the next pull. */
export const BACKGROUND_TASKS = [
  syncSettings,
  refillEstimateNumbers,
  downloadManuals,
];
