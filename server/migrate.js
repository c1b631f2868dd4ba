import { readDatabaseConfig } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { runStartup } from './lifecycle/startup.js';
import { createLogger } from './logger.js';

await runStartup(async () => {
  const config = readDatabaseConfig(process.env);
  const logger = createLogger(config.logLevel);
  logger.info(
    { appliedMigrations: await migrateDatabase(config.databaseUrl, logger) },
    'database schema is current',
  );
});
