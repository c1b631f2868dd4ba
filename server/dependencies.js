import { readAiConfig } from './ai/aiConfig.js';
import { createHttpAiProvider } from './ai/httpAiProvider.js';
import { readAllConfigs, readConfig } from './config.js';
import { createLogger } from './logger.js';
import { openStorage } from './storage.js';

/** Validates the settings in `environment` and creates the production dependencies. */
export function createDependencies(environment) {
  const [config, aiConfig] = readAllConfigs(environment, [
    readConfig,
    readAiConfig,
  ]);
  const aiProvider = createHttpAiProvider(aiConfig);
  const logger = createLogger(config.logLevel);
  return { config, logger, aiProvider, ...openStorage(config, logger) };
}
