import assert from 'node:assert/strict';
import { RECORD_TYPES } from '@sightglass/domain/records/recordTypes';
import { nanoid } from 'nanoid';
import { selectEntries } from '../../src/database/outboxEntries.js';
import { createLocalPhoto, deliverLocalEstimate } from './syncClient.js';
import { assertEstimatesKept } from './syncScenarioEstimates.js';
import { SCENARIO_RECORDS } from './syncScenarioRecords.js';

const pickItem = (items, choice) => items[choice % items.length];
const getJobId = record => record.jobId ?? record.id;
const getFields = collection => SCENARIO_RECORDS[collection]?.fields ?? [];

/** Returns `{collection, record}` for every record that the tablet shows. */
export async function listVisibleRecords(tablet, onlyJobId) {
  const items = [];
  for (const job of await tablet.reader.list('jobs', { jobId: onlyJobId })) {
    for (const collection of Object.keys(RECORD_TYPES)) {
      items.push(
        ...(await tablet.reader.list(collection, { jobId: job.id })).map(
          record => ({ collection, record }),
        ),
      );
    }
  }
  return items;
}

/** User actions on tablets, and a model of what the server must hold once they have all been sent. */
export function createSyncScenario(server) {
  const createdRecords = new Map();
  const deletedIds = new Set();
  const deletions = [];
  const deliveredEstimates = [];
  const tickedSteps = [];
  // Values that were written and that no user has seen and then replaced.
  let currentValues = [];
  let nextMarker = 1;

  function trackRecord({ collection, record }) {
    createdRecords.set(record.id, { collection, jobId: getJobId(record) });
    getFields(collection).forEach(field => trackValue(record, field));
  }
  const trackValue = (record, field) =>
    currentValues.push({
      id: record.id,
      jobId: getJobId(record),
      field,
      value: field.readValue(record),
    });

  async function restoreJob(tablet, jobId) {
    const describeRecords = items =>
      items
        .map(({ collection, record }) =>
          [
            collection,
            ...getFields(collection).map(field => field.readValue(record)),
          ].join(),
        )
        .sort();
    const sources = (await listVisibleRecords(tablet, jobId)).filter(
      ({ collection, record }) => collection !== 'photos' || record.localPath,
    );
    const copies = await listVisibleRecords(
      tablet,
      await tablet.restoreAsNewJob(jobId),
    );
    assert.deepEqual(describeRecords(copies), describeRecords(sources));
    copies.forEach(trackRecord);
  }

  const actions = {
    async create(tablet, { collection, choice }) {
      const jobId = pickItem(await tablet.reader.list('jobs'), choice)?.id;
      if (!jobId && collection !== 'jobs') {
        return;
      }
      const { input, fields, references = {} } = SCENARIO_RECORDS[collection];
      const values = Object.assign(
        { jobId, ...input },
        ...fields.map(field => field.buildFields(nextMarker++)),
      );
      for (const [field, referencedCollection] of Object.entries(references)) {
        values[field] = pickItem(
          await tablet.reader.list(referencedCollection, { jobId }),
          choice,
        )?.id;
      }
      trackRecord({
        collection,
        record: await (collection === 'photos'
          ? createLocalPhoto(tablet, values)
          : tablet.createRecord(collection, values)),
      });
    },

    async generatePlan(tablet, { choice }) {
      const finding = pickItem(await tablet.reader.list('findings'), choice);
      const response =
        finding &&
        (await server.request('POST', '/plans', {
          id: nanoid(),
          findingId: finding.id,
        }));
      if (response?.status === 201) {
        trackRecord({ collection: 'plans', record: response.body });
        await tablet.storeServerRecord('plans', response.body);
      }
    },

    async edit(tablet, { choice, fieldChoice }) {
      const { collection, record } =
        pickItem(await listVisibleRecords(tablet), choice) ?? {};
      if (collection === 'plans') {
        const { order } = pickItem(record.steps, fieldChoice);
        await tablet.patchRecord('plans', record.id, {
          acknowledgedSafety: true,
          steps: [{ order, done: true }],
        });
        tickedSteps.push({ id: record.id, order });
      } else if (record && !record.sentAt) {
        const field = pickItem(getFields(collection), fieldChoice);
        currentValues = currentValues.filter(
          ({ jobId, value }) =>
            jobId !== getJobId(record) || value !== field.readValue(record),
        );
        trackValue(
          await tablet.patchRecord(
            collection,
            record.id,
            field.buildPatch(record, field.buildFields(nextMarker++)),
          ),
          field,
        );
      }
    },

    async deliverEstimate(tablet, { choice, fieldChoice }) {
      const { record } =
        pickItem(
          (await listVisibleRecords(tablet)).filter(
            item => item.record.number && !item.record.signerName,
          ),
          choice,
        ) ?? {};
      if (record) {
        const isSigning = record.sentAt || fieldChoice % 2 === 0;
        deliveredEstimates.push(
          await deliverLocalEstimate(
            tablet,
            record,
            isSigning && `signer ${nextMarker++}`,
          ),
        );
      }
    },

    async toggleClosed(tablet, { choice }) {
      const job = pickItem(await tablet.reader.list('jobs'), choice);
      if (job) {
        await tablet.patchRecord('jobs', job.id, {
          status: job.status === 'closed' ? 'open' : 'closed',
        });
      }
    },

    async delete(tablet, { choice }) {
      const { collection, record } =
        pickItem(await listVisibleRecords(tablet), choice) ?? {};
      if (record && !record.sentAt) {
        await tablet.deleteRecord(collection, record.id);
        deletions.push({ tablet, collection, id: record.id });
        deletedIds.add(record.id);
        if (collection === 'estimates') {
          deletedIds.add(`estimate of ${record.jobId}`);
        }
      }
    },

    /** Answers the sync banner. The only acceptable reason for a rejection is a deletion on the other tablet. */
    async resolveRejections(tablet) {
      for (const {
        jobId,
        isDeletedOnServer,
      } of await tablet.listUnsentWrites()) {
        if (isDeletedOnServer) {
          await restoreJob(tablet, jobId);
        }
      }
      for (const entry of await selectEntries(
        tablet.database,
        'is_rejected',
        [],
      )) {
        if (!deletedIds.has(entry.jobId)) {
          assert.ok(
            deletedIds.has(entry.recordId),
            `${entry.operation} of ${entry.collection} was rejected: ${entry.errorMessage}`,
          );
          await tablet.discardWrite(entry.sequence);
        }
      }
    },
  };

  /** Asserts that no tablet shows a record that it deleted, other than an estimate that was sent meanwhile. */
  async function assertDeletionsHold() {
    for (const { tablet, collection, id } of deletions) {
      const record = await tablet.reader.find(collection, id);
      const isVisible =
        record && (await tablet.reader.find('jobs', getJobId(record)));
      assert.ok(
        !isVisible || collection === 'estimates',
        `a deleted record of ${collection} came back`,
      );
    }
  }

  /** Asserts that `items`, the server's `{collection, record}` pairs, lack and duplicate nothing. */
  function assertNothingLost(items) {
    const expectedIds = [...createdRecords]
      .filter(
        ([id, { jobId }]) => !deletedIds.has(id) && !deletedIds.has(jobId),
      )
      .map(([id]) => id);
    assert.deepEqual(
      items
        .filter(
          ({ record }) =>
            !record.conflictSourceId &&
            !(record.sentAt && deletedIds.has(record.id)),
        )
        .map(({ record }) => record.id)
        .sort(),
      expectedIds.sort(),
    );

    const estimates = [];
    for (const { collection, record } of items) {
      if (collection === 'estimates') {
        estimates.push(record);
        continue;
      }
      for (const field of getFields(collection)) {
        const isCurrent = currentValues.some(
          ({ id, value }) =>
            id === record.id && value === field.readValue(record),
        );
        assert.ok(
          isCurrent,
          `${collection}.${field.name} went back to the replaced ${field.readValue(record)}`,
        );
      }
      tickedSteps
        .filter(({ id }) => id === record.id)
        .forEach(({ order }) =>
          assert.ok(
            record.steps[order - 1].done,
            `step ${order} lost its tick`,
          ),
        );
    }

    const isJobKept = ({ jobId }) => !deletedIds.has(jobId);
    assertEstimatesKept(
      estimates,
      currentValues
        .filter(isJobKept)
        .filter(
          ({ field, jobId }) =>
            field.name === 'lines' && !deletedIds.has(`estimate of ${jobId}`),
        ),
      deliveredEstimates.filter(isJobKept),
    );
  }

  return { actions, assertDeletionsHold, assertNothingLost };
}
