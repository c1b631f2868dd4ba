import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { FAULT_NAMES, startFaultyLink } from '../support/faultyLink.js';
import { createSyncClient, createTechnician } from '../support/syncClient.js';
import {
  createSyncScenario,
  listVisibleRecords,
} from '../support/syncScenario.js';
import { SCENARIO_RECORDS } from '../support/syncScenarioRecords.js';
import { startTestBackend } from '../support/testBackend.js';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 60);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const MAX_SETTLING_ROUNDS = 30;

const collectionArbitrary = fc.constantFrom(...Object.keys(SCENARIO_RECORDS));
const ACTION_WEIGHTS = {
  create: 4,
  edit: 7,
  delete: 1,
  toggleClosed: 1,
  generatePlan: 1,
  sync: 5,
  repeatOldRequest: 1,
  restart: 1,
  resolveRejections: 1,
};
const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight,
    })),
  ),
  tabletIndex: fc.nat(1),
  collection: collectionArbitrary,
  choice: fc.nat(59),
  fieldChoice: fc.nat(5),
  faults: fc.array(fc.constantFrom('none', 'none', ...FAULT_NAMES), {
    maxLength: 5,
  }),
});

const sortById = items =>
  items.sort((left, right) => (left.record.id < right.record.id ? -1 : 1));

function omitLocalFields({
  collection,
  record: { isPending, syncError, localPath, ...record },
}) {
  return { collection, record };
}

async function runSequence(backend, link, sharedCollection, steps) {
  const server = await createTechnician(backend);
  const tablets = [
    await createSyncClient(link.url, server),
    await createSyncClient(link.url, server),
  ];
  const scenario = createSyncScenario(server);
  let pendingFaults = [];
  Object.assign(link, {
    sentWrites: [],
    selectFault: () => pendingFaults.shift() ?? 'none',
  });

  const actions = {
    ...scenario.actions,
    restart: tablet => tablet.restart(),
    async sync(tablet, { faults = [] } = {}) {
      pendingFaults = [...faults];
      await tablet.syncEngine.syncOnce();
    },
    repeatOldRequest: (tablet, { choice }) =>
      link.sentWrites.length > 0 &&
      backend.app.inject(link.sentWrites[choice % link.sentWrites.length]),
  };

  // Both tablets start with the same two records, so that most sequences have conflicting writes.
  await actions.create(tablets[0], { collection: 'jobs', choice: 0 });
  await actions.create(tablets[0], { collection: sharedCollection, choice: 0 });
  for (const tablet of tablets) {
    await actions.sync(tablet);
  }
  for (const step of steps) {
    await actions[step.action](tablets[step.tabletIndex], step);
  }

  for (let roundIndex = 0, unsentCount = 1; unsentCount > 0; roundIndex++) {
    assert.ok(
      roundIndex < MAX_SETTLING_ROUNDS,
      `${unsentCount} writes are stuck in an outbox`,
    );
    unsentCount = 0;
    for (const tablet of tablets) {
      await actions.resolveRejections(tablet);
      await actions.sync(tablet);
      unsentCount += (await tablet.countUnsentWrites()).pendingCount;
    }
  }
  await actions.sync(tablets[0]);

  const { items: changes } = await server.get('/sync/changes?limit=1000');
  const serverItems = sortById(
    changes.filter(change => change.record).map(omitLocalFields),
  );
  scenario.assertNothingLost(serverItems);
  for (const tablet of tablets) {
    const items = await listVisibleRecords(tablet);
    assert.deepEqual(sortById(items.map(omitLocalFields)), serverItems);
    assert.equal(
      tablet.storedFiles.size,
      items.filter(({ record }) => record.localPath).length,
      'stored files',
    );
    await tablet.close();
  }
}

it('two tablets converge with no lost or duplicated record under random faults', async context => {
  const backend = await startTestBackend();
  const link = await startFaultyLink(backend.app);
  context.after(() => {
    link.close();
    return backend.close();
  });
  await fc.assert(
    fc.asyncProperty(
      collectionArbitrary,
      fc.array(stepArbitrary, { minLength: 4, maxLength: 24, size: 'max' }),
      (collection, steps) => runSequence(backend, link, collection, steps),
    ),
    { numRuns: SEQUENCE_COUNT, seed: SEED },
  );
});
