import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { waitForManual } from '../../dev/manualUploads.js';
import { connectDatabase } from '../../server/database/connection.js';
import { createPdf, FILLER_LINES, uploadPdf } from '../support/pdfFactories.js';
import { startTestBackend } from '../support/testBackend.js';
import { startWorkerProcess } from '../support/workerProcess.js';

let backend;
let manual;
let workers;

const startWorker = () => workers.push(startWorkerProcess(backend.environment));

const waitForStatus = status =>
  waitForManual(backend.admin, manual.id, {
    isExpected: current => current.status === status,
  });

beforeEach(async () => {
  workers = [];
  backend = await startTestBackend({ hasInlineWorker: false });
  manual = await uploadPdf(
    backend.admin,
    await createPdf(Array(40).fill(FILLER_LINES)),
  );
});

afterEach(async () => {
  await Promise.all(workers.map(worker => worker.kill()));
  await backend.close();
});

/** Starts a worker and runs `interrupt` while a table lock holds its ingestion in progress. */
async function interruptIngestion(interrupt) {
  const database = connectDatabase(
    backend.environment.DATABASE_URL,
    backend.services.logger,
  );
  await database
    .transaction()
    .execute(async transaction => {
      await sql`lock table manual_pages in exclusive mode`.execute(transaction);
      startWorker();
      await waitForStatus('processing');
      await interrupt(transaction);
    })
    .finally(() => database.destroy());
}

test('other workers finish the ingestion of a killed worker', async () => {
  await interruptIngestion(() => workers[0].kill());
  startWorker();
  startWorker();
  const { pages, indexVersion } = await waitForStatus('ready');
  assert.deepEqual([pages.length, indexVersion], [40, 1]);
});

test('a worker resumes after PostgreSQL drops its connections', async () => {
  await interruptIngestion(transaction =>
    sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()
    `.execute(transaction),
  );
  assert.equal((await waitForStatus('ready')).pages.length, 40);
});

test('a manual that is interrupted repeatedly fails, and a retry starts over', async () => {
  await backend.services.repositories.manuals.updateManual(manual.id, {
    status: 'processing',
    attemptCount: 5,
  });
  startWorker();
  assert.match(
    (await waitForStatus('failed')).failureReason,
    /interrupted 5 times/,
  );
  await backend.admin.post(`/manuals/${manual.id}/retry`);
  assert.equal((await waitForStatus('ready')).failureReason, null);
});
