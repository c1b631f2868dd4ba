import { readAiConfig } from './ai/aiConfig.js';
import { createHttpAiProvider } from './ai/httpAiProvider.js';
import { readConfig } from './config.js';
import { createLogger } from './logger.js';
import { openStorage } from './storage.js';

/** Validates the settings in `environment` and creates the production dependencies. */
export function createDependencies(environment) {
  const config = readConfig(environment);
  const aiProvider = createHttpAiProvider(readAiConfig(environment));
  const logger = createLogger(config.logLevel);
  return { config, logger, aiProvider, ...openStorage(config, logger) };
}
