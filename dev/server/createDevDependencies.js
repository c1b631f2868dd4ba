import { readAiConfig } from '../../server/ai/aiConfig.js';
import { createHttpAiProvider } from '../../server/ai/httpAiProvider.js';
import { readConfig } from '../../server/config.js';
import { createLogger } from '../../server/logger.js';
import { openStorage } from '../../server/storage.js';
import { DATABASE_URL } from './databaseAdministration.js';
import { createFakeAiProvider } from './fakeAi/fakeAiProvider.js';
import { openMemoryStorage } from './memoryStorage.js';

const DEFAULT_SETTINGS = {
  DATABASE_URL,
  LOG_LEVEL: 'warn',
  PASSKEY_RP_ID: 'localhost',
};

const selectAiProvider = environment =>
  environment.AI_BASE_URL
    ? createHttpAiProvider(readAiConfig(environment))
    : createFakeAiProvider();

export function createDevDependencies({
  environment,
  isInMemory = false,
  aiProvider = selectAiProvider(environment),
}) {
  const config = readConfig({ ...DEFAULT_SETTINGS, ...environment });
  const logger = createLogger(config.logLevel);
  return {
    config,
    logger,
    aiProvider,
    ...(isInMemory ? openMemoryStorage : openStorage)(config, logger),
  };
}
