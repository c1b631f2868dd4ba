import { deleteEntry, selectEntries } from '../database/outboxEntries.js';
import {
  deleteJobRows,
  findRow,
  putTombstone,
} from '../database/recordRows.js';
import { reprojectRow } from './projection.js';
import { removeReferences } from './references.js';

/** Drops one unsent write. Dropping a create also drops the record's later writes and the references to it. */
export const discardWrite = (database, sequence) =>
  database.write(async batch => {
    const jobEntries = await selectEntries(
      database,
      'job_id = (select job_id from outbox where sequence = ?)',
      [sequence],
    );
    const entry = jobEntries.find(candidate => candidate.sequence === sequence);
    const jobRow = entry && (await findRow(database, 'jobs', entry.jobId));
    // A job that was deleted elsewhere is restored or discarded as a whole.
    if (!entry || jobRow.isDeletedOnServer) {
      return;
    }
    const row = await findRow(database, entry.collection, entry.recordId);
    const removesRecord = entry.operation === 'create' && !row.serverRecord;
    if (removesRecord && row.collection === 'jobs') {
      deleteJobRows(batch, entry.jobId);
      return;
    }
    if (removesRecord) {
      removeReferences(batch, jobEntries, new Set([row.id]));
    }
    const discarded = removesRecord
      ? jobEntries.filter(other => other.recordId === row.id)
      : [entry];
    discarded.forEach(other => deleteEntry(batch, other));
    await reprojectRow(database, batch, row, discarded);
    await reprojectRow(database, batch, jobRow, discarded);
  });

/** Drops a job that was deleted elsewhere, with its unsent work. */
export const discardDeletedJob = (database, jobId) =>
  database.write(async batch =>
    putTombstone(batch, await findRow(database, 'jobs', jobId)),
  );
