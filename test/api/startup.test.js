import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import {
  dropDatabase,
  ensureDatabase,
  replaceDatabaseName,
} from '../../dev/server/databaseAdministration.js';
import {
  migrateDatabase,
  verifySchemaVersion,
} from '../../server/database/migrateDatabase.js';
import { StartupError } from '../../server/lifecycle/startup.js';
import { createLogger } from '../../server/logger.js';
import { createCluster } from '../support/cluster.js';

let cluster;

before(async () => {
  cluster = await createCluster();
});

after(() => cluster.close());

/** Asserts that the process exits with code 1 and `expectedMessage`, and prints no stack trace. */
async function assertRefusal(entryPoint, environment, expectedMessage) {
  const child = cluster.spawnProcess(entryPoint, environment);
  assert.equal(await child.exitCode, 1);
  assert.match(child.output, expectedMessage);
  assert.doesNotMatch(child.output, /^\s+at |secret/m);
}

const assertStartupError = (operation, databaseUrl, expectedMessage) =>
  assert.rejects(
    operation(databaseUrl, createLogger('silent')),
    error =>
      error instanceof StartupError && expectedMessage.test(error.message),
  );

test('one message names every invalid setting', () =>
  assertRefusal(
    'index.js',
    {
      DATABASE_URL: 'postgres://user:secret/word@localhost/sightglass',
      PORT: 'http',
      TRUSTED_PROXIES: 'nginx',
      AI_CHAT_MODEL: '',
    },
    /^Invalid configuration:\n {2}DATABASE_URL: .*\n {2}PORT: .*\n {2}TRUSTED_PROXIES.*\n {2}AI_CHAT_MODEL: .*\n$/,
  ));

test('an unusable media directory or port is named', async () => {
  await assertRefusal(
    'worker.js',
    { MEDIA_DIRECTORY: import.meta.filename },
    /Cannot write to MEDIA_DIRECTORY/,
  );
  await assertRefusal(
    'index.js',
    { PORT: new URL(cluster.environment.AI_BASE_URL).port },
    /Cannot listen on HOST and PORT: .*EADDRINUSE/,
  );
});

test('a missing or empty database is refused', async context => {
  const { DATABASE_URL } = cluster.environment;
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `${new URL(DATABASE_URL).pathname.slice(1)}_empty`,
  );
  await assertStartupError(
    verifySchemaVersion,
    databaseUrl,
    /Cannot use the database/,
  );
  await ensureDatabase(databaseUrl);
  context.after(() => dropDatabase(databaseUrl));
  await assertStartupError(verifySchemaVersion, databaseUrl, /npm run migrate/);
});

test('a database of a newer or an older version is refused', async () => {
  const { database, environment } = cluster;
  await sql`update kysely_migration set name = '999-future' where name = '008-rate-limits'`.execute(
    database,
  );
  for (const operation of [verifySchemaVersion, migrateDatabase]) {
    await assertStartupError(
      operation,
      environment.DATABASE_URL,
      /newer version.*999-future/,
    );
  }
  await sql`delete from kysely_migration where name = '999-future'`.execute(
    database,
  );
  await assertRefusal('index.js', {}, /not migrated. Run `npm run migrate`/);
});
