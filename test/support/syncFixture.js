import { after, afterEach, before, beforeEach } from 'node:test';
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
  afterEach(() => tablet.close());

  return {
    syncOnce: () => tablet.syncEngine.syncOnce(),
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
