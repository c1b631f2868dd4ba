import { readConfig } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createLogger } from './logger.js';

const config = readConfig(process.env);
const logger = createLogger(config.logLevel);
logger.info(
  { appliedMigrations: await migrateDatabase(config.databaseUrl, logger) },
  'database schema is current',
);
