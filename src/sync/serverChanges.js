import { RECORD_TYPES } from '@sightglass/domain/records/recordTypes';
import {
  buildEntry,
  deleteEntry,
  insertEntry,
  prependEntries,
  selectEntries,
  selectRecordEntries,
  setEntryError,
} from '../database/outboxEntries.js';
import {
  createEmptyRow,
  findRow,
  putRow,
  putTombstone,
  selectRows,
} from '../database/recordRows.js';
import {
  putProjectedRow,
  reprojectRow,
  selectAffectingEntries,
} from './projection.js';
import {
  buildRecoveryEntries,
  buildSentPhotoEntries,
} from './restoreRecords.js';

const JOB_DELETED_ERROR = {
  message: 'This job was deleted on another tablet.',
  isRejection: true,
};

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
    entries.forEach(entry => setEntryError(batch, entry, JOB_DELETED_ERROR));
  } else {
    putTombstone(batch, row);
  }
}

/** Deletes again a record that a delayed create or a restored backup brought back. Unsent work on it stays rejected. */
function repeatDeletion(batch, row, record) {
  if (!row.record && record.version > row.version) {
    putRow(batch, mergeServerRecord(row, record));
    insertEntry(batch, buildEntry(row, 'delete'));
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
    } else if (
      record &&
      storedRow.isDeletedOnServer &&
      RECORD_TYPES[collection].isDeletable(record)
    ) {
      repeatDeletion(batch, storedRow, record);
    } else {
      const recoveryEntries = record
        ? buildRecoveryEntries(storedRow, record)
        : [];
      const unsentEntries = pendingJobIds.has(jobId)
        ? await selectAffectingEntries(database, row)
        : [];
      const photoEntries = record
        ? []
        : await buildSentPhotoEntries(database, storedRow);
      prependEntries(batch, recoveryEntries);
      photoEntries.forEach(entry => insertEntry(batch, entry));
      putProjectedRow(batch, row, [
        ...recoveryEntries,
        ...unsentEntries,
        ...photoEntries,
      ]);
    }
  }
}

/** Stores a record that a direct request returned, such as an assistant reply, ahead of the next pull. */
export const storeServerRecord = (database, collection, record) =>
  database.write(async batch => {
    const jobId = RECORD_TYPES[collection].getJobId(record);
    if ((await findRow(database, 'jobs', jobId))?.record) {
      await applyServerChanges(database, batch, [
        { collection, id: record.id, jobId, version: record.version, record },
      ]);
    }
  });

function acknowledgeDeletion(database, batch, row, settledEntries) {
  const deletedRow = { ...row, isDeletedOnServer: true };
  if (row.collection === 'jobs') {
    return applyJobTombstone(database, batch, deletedRow);
  }
  // A pull that overtook this response may have shown that the record outlived the deletion.
  const isDeleted =
    !row.serverRecord ||
    RECORD_TYPES[row.collection].isDeletable(row.serverRecord);
  return reprojectRow(
    database,
    batch,
    isDeleted ? deletedRow : row,
    settledEntries,
  );
}

/**
 * Removes a delivered `entry` from the outbox and stores the server's response.
 *
 * @param {object} [response.record] absent for a delete
 * @param {object} [response.job] the job after a write that changed its status
 */
export async function acknowledgeEntry(
  database,
  batch,
  entry,
  { record, job },
) {
  // An earlier entry is a rejected write of a deleted draft or photo, which restoring that record supersedes.
  const settledEntries = await selectEntries(
    database,
    'collection = ? and record_id = ? and sequence <= ? and +queue = ?',
    [entry.collection, entry.recordId, entry.sequence, entry.queue],
  );
  if (!settledEntries.some(({ sequence }) => sequence === entry.sequence)) {
    // The entry was dropped while in flight. The next pull brings its effect.
    return;
  }
  const jobRow = await findRow(database, 'jobs', entry.jobId);
  if (jobRow.isDeletedOnServer) {
    return applyJobTombstone(database, batch, jobRow);
  }
  const row = await findRow(database, entry.collection, entry.recordId);
  settledEntries.forEach(settled => deleteEntry(batch, settled));
  if (!record) {
    return acknowledgeDeletion(database, batch, row, settledEntries);
  }
  // While later writes remain, the local view already includes them; recomputing it would make a backlog quadratic.
  const entries = await selectRecordEntries(
    database,
    row,
    settledEntries.length + 1,
  );
  if (entries.length > settledEntries.length) {
    putRow(batch, mergeServerRecord(row, record));
  } else {
    await reprojectRow(
      database,
      batch,
      mergeServerRecord(row, record),
      settledEntries,
    );
  }
  if (job) {
    await reprojectRow(
      database,
      batch,
      mergeServerRecord(jobRow, job),
      settledEntries,
    );
  }
}

/** Stores the `error` of an attempt to send `entry`. A record whose deletion the server refuses is shown again. */
export async function storeEntryError(database, batch, entry, error) {
  setEntryError(batch, entry, error);
  const row =
    entry.operation === 'delete' &&
    error.code === 'read_only' &&
    (await findRow(database, entry.collection, entry.recordId));
  if (row) {
    await reprojectRow(database, batch, row, [entry]);
  }
}
