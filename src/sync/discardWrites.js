import {
  deleteEntry,
  selectEntries,
  setEntryBody,
} from '../database/outboxEntries.js';
import { deleteJobRows, findRow } from '../database/recordRows.js';
import { reprojectRow } from './projection.js';
import { replaceIds } from './restoreRecords.js';

/** Drops one unsent write. Dropping a create also drops the record's later writes and the references to it. */
export const discardWrite = (database, sequence) =>
  database.write(async batch => {
    const jobEntries = await selectEntries(
      database,
      'job_id = (select job_id from outbox where sequence = ?)',
      [sequence],
    );
    const entry = jobEntries.find(candidate => candidate.sequence === sequence);
    if (!entry) {
      return;
    }
    const row = await findRow(database, entry.collection, entry.recordId);
    const jobRow = await findRow(database, 'jobs', entry.jobId);
    const removesRecord = entry.operation === 'create' && !row.serverRecord;
    const discarded = removesRecord
      ? jobEntries.filter(other => other.recordId === row.id)
      : [entry];
    if (
      (removesRecord && row.collection === 'jobs') ||
      (jobRow.isDeletedOnServer && discarded.length === jobEntries.length)
    ) {
      deleteJobRows(batch, entry.jobId);
      return;
    }
    if (removesRecord) {
      jobEntries.forEach(other =>
        setEntryBody(
          batch,
          other,
          replaceIds(other.body, id => (id === row.id ? null : id)),
        ),
      );
    }
    discarded.forEach(other => deleteEntry(batch, other));
    await reprojectRow(database, batch, row, discarded);
    await reprojectRow(database, batch, jobRow, discarded);
  });

/** Drops a job that was deleted elsewhere, with its unsent work. */
export const discardDeletedJob = (database, jobId) =>
  database.write(batch => deleteJobRows(batch, jobId));
