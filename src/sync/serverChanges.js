import { RECORD_TYPES } from '@sightglass/domain/records/recordTypes';
import {
  deleteEntry,
  selectEntries,
  selectRecordEntries,
  setEntryError,
} from '../database/outboxEntries.js';
import {
  createEmptyRow,
  deleteJobRows,
  deleteRow,
  findRow,
  putRow,
  selectRows,
} from '../database/recordRows.js';
import {
  putProjectedRow,
  reprojectRow,
  selectAffectingEntries,
} from './projection.js';

const getRowKey = ({ collection, id }) => `${collection}/${id}`;

/** Returns `row` with the server's `record`, unless the row already holds a later version. */
const mergeServerRecord = (row, record) =>
  record.version < row.version
    ? row
    : {
        ...row,
        version: record.version,
        serverRecord: record,
        isDeletedOnServer: false,
      };

/** Removes a job that was deleted elsewhere. With unsent work it stays until the user restores or discards it. */
async function applyJobTombstone(database, batch, row) {
  const entries = await selectEntries(database, 'job_id = ?', [row.id]);
  if (row.record && entries.some(entry => entry.operation !== 'delete')) {
    putRow(batch, row);
    entries.forEach(entry =>
      setEntryError(
        batch,
        entry,
        'This job was deleted on another tablet.',
        true,
      ),
    );
  } else {
    deleteJobRows(batch, row.id);
  }
}

/** Applies items of `GET /sync/changes`, keeping unsent writes on top of the server's copies. */
export async function applyServerChanges(database, batch, changes) {
  const keys = [
    JSON.stringify(
      changes.map(({ collection, id, jobId }) => [collection, id, jobId]),
    ),
  ];
  const rows = await selectRows(
    database,
    '(collection, id) in (select value ->> 0, value ->> 1 from json_each(?))',
    keys,
  );
  const rowByKey = new Map(rows.map(row => [getRowKey(row), row]));
  const pendingJobs = await database.query(
    'select distinct job_id from outbox where job_id in (select value ->> 2 from json_each(?))',
    keys,
  );
  const pendingJobIds = new Set(pendingJobs.map(job => job.job_id));

  for (const change of changes) {
    const { collection, id, jobId, version, record } = change;
    const storedRow =
      rowByKey.get(getRowKey(change)) ?? createEmptyRow(collection, id, jobId);
    if (version < storedRow.version) {
      continue;
    }
    const row = record
      ? mergeServerRecord(storedRow, record)
      : { ...storedRow, version, isDeletedOnServer: true };
    if (collection === 'jobs' && !record) {
      await applyJobTombstone(database, batch, row);
    } else {
      putProjectedRow(
        batch,
        row,
        pendingJobIds.has(jobId)
          ? await selectAffectingEntries(database, row)
          : [],
      );
    }
  }
}

/** Stores a record that a direct request returned, such as an assistant reply, ahead of the next pull. */
export const storeServerRecord = (database, collection, record) =>
  database.write(async batch => {
    const jobId = RECORD_TYPES[collection].getJobId(record);
    if (await findRow(database, 'jobs', jobId)) {
      await applyServerChanges(database, batch, [
        { collection, id: record.id, jobId, version: record.version, record },
      ]);
    }
  });

/**
 * Removes a delivered `entry` from the outbox and stores the server's response.
 *
 * @param {object} [response.record] absent for a delete
 * @param {object} [response.job] the job after a write that changed its status
 */
export const acknowledgeEntry = (database, entry, { record, job }) =>
  database.write(async batch => {
    const row = await findRow(database, entry.collection, entry.recordId);
    deleteEntry(batch, entry);
    if (!row) {
      return;
    }
    if (!record) {
      return row.collection === 'jobs'
        ? deleteJobRows(batch, row.id)
        : deleteRow(batch, row);
    }
    // While later writes remain, the local view already includes them; recomputing it would make a backlog quadratic.
    const hasLaterEntry =
      (await selectRecordEntries(database, row, 2)).length > 1;
    if (hasLaterEntry) {
      putRow(batch, mergeServerRecord(row, record));
    } else {
      await reprojectRow(database, batch, mergeServerRecord(row, record), [
        entry,
      ]);
    }
    if (job) {
      await reprojectRow(
        database,
        batch,
        mergeServerRecord(await findRow(database, 'jobs', job.id), job),
        [entry],
      );
    }
  });
