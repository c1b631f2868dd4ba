import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, mock } from 'node:test';
import { sql } from 'kysely';
import { buildEstimateInput } from './estimateFactories.js';
import { startFaultyLink } from './faultyLink.js';
import { createSyncClient, createTechnician } from './syncClient.js';
import { startTestBackend } from './testBackend.js';

const DEFAULT_FIELDS = {
  equipment: { manufacturer: 'Acme', model: 'RT-48C' },
  messages: { channel: 'text', text: 'No cooling' },
  findings: {
    summary: 'Pitted contactor',
    probableCause: '',
    confidence: 'low',
  },
  parts: { name: 'Contactor' },
  estimates: { currency: 'USD' },
};

/** Gives each test of the enclosing suite a new technician's API client (`server`) and `tablet`, behind a faulty `link`. */
export function setUpSyncFixture(onReady) {
  let backend, link, server, tablet;
  before(async () => {
    backend = await startTestBackend();
    link = await startFaultyLink(backend.app);
  });
  after(async () => {
    link.close();
    await backend.close();
  });
  beforeEach(async () => {
    link.selectFault = () => 'none';
    server = await createTechnician(backend);
    tablet = await createSyncClient(link.url, server);
    onReady({ backend, link, server, tablet });
  });
  afterEach(() => {
    mock.restoreAll();
    return tablet.close();
  });

  const syncOnce = () => tablet.syncEngine.syncOnce();

  /** Synchronizes and copies the technician's rows. Resolves a function that restores them under a new epoch. */
  async function takeBackup() {
    await syncOnce();
    const { records } = backend.services.repositories;
    const { getChangeState } = records;
    const ownerId = server.user.id;
    const changes = await records.listChanges(ownerId, 0, 1000);
    return async () => {
      await records.transact(ownerId, async ({ executor }) => {
        for (const table of [
          'records',
          'idempotency_keys',
          'change_counters',
        ]) {
          await sql`delete from ${sql.table(table)} where owner_id = ${ownerId}`.execute(
            executor,
          );
        }
      });
      await records.transact(ownerId, async transaction => {
        for (const { collection, jobId, record } of changes) {
          await transaction.put(collection, jobId, record);
        }
      });
      mock.method(records, 'getChangeState', async id => ({
        ...(await getChangeState(id)),
        epoch: 'restored',
      }));
    };
  }

  async function completeRecovery() {
    await syncOnce();
    assert.ok(await syncOnce());
    assert.deepEqual(await tablet.listUnsentWrites(), []);
  }

  return {
    syncOnce,
    takeBackup,
    completeRecovery,
    countPending: async () => (await tablet.countUnsentWrites()).pendingCount,
    listOnServer: async (collection, job) =>
      (await server.get(`/${collection}?jobId=${job.id}`)).items,
    createJob: (customerName = 'Lakeside Diner') =>
      tablet.createRecord('jobs', { customerName, siteLabel: 'Roof' }),
    createChild: (collection, job, fields) =>
      tablet.createRecord(collection, {
        ...(collection === 'estimates'
          ? buildEstimateInput(job)
          : { jobId: job.id }),
        ...DEFAULT_FIELDS[collection],
        ...fields,
      }),
  };
}
