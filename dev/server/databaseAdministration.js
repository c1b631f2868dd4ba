import { sql } from 'kysely';
import { connectDatabase } from '../../server/database/connection.js';
import { createLogger } from '../../server/logger.js';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://localhost:5432/sightglass_dev';

const getDatabaseName = databaseUrl =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

export const replaceDatabaseName = (databaseUrl, name) =>
  Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

/** Runs `callback(database)` on the maintenance database of the server at `databaseUrl`. */
export async function runOnServer(databaseUrl, callback) {
  const database = connectDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    createLogger('silent'),
  );
  try {
    return await callback(database.withoutPlugins());
  } finally {
    await database.destroy();
  }
}

/** Creates the database at `databaseUrl` unless it exists. Throws when the server lacks pgvector. */
export const ensureDatabase = databaseUrl =>
  runOnServer(databaseUrl, async database => {
    const name = getDatabaseName(databaseUrl);
    const extensions =
      await sql`select from pg_available_extensions where name = 'vector'`.execute(
        database,
      );
    if (extensions.rows.length === 0) {
      throw new Error('the pgvector extension is not installed');
    }
    const databases =
      await sql`select from pg_database where datname = ${name}`.execute(
        database,
      );
    if (databases.rows.length === 0) {
      await sql`create database ${sql.id(name)}`.execute(database);
    }
  });

export const dropDatabase = databaseUrl =>
  runOnServer(databaseUrl, database =>
    sql`drop database if exists ${sql.id(getDatabaseName(databaseUrl))} with (force)`.execute(
      database,
    ),
  );
