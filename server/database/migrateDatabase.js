import fs from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { FileMigrationProvider, Migrator } from 'kysely';
import { connectDatabase } from './connection.js';

/** Applies pending application and task queue migrations. Returns the names of the applied application migrations. */
export async function migrateDatabase(databaseUrl, logger) {
  const database = connectDatabase(databaseUrl, logger);
  try {
    const provider = new FileMigrationProvider({
      fs,
      path,
      migrationFolder: path.join(import.meta.dirname, 'migrations'),
    });
    const { error, results } = await new Migrator({
      db: database,
      provider,
    }).migrateToLatest();
    if (error) {
      throw error;
    }
    await runMigrations({ connectionString: databaseUrl });
    return results.map(result => result.migrationName);
  } finally {
    await database.destroy();
  }
}
