import {
  createDeletedError,
  createInvalidInputError,
} from '@sightglass/domain/errors';
import { getNextJobStatus } from '@sightglass/domain/jobStatus';
import { RECORD_TYPES } from '@sightglass/domain/records/recordTypes';
import { nanoid } from 'nanoid';
import { putAttachments } from '../database/attachments.js';
import {
  buildEntry,
  deleteEntry,
  insertEntry,
  selectEntries,
  selectRecordEntries,
} from '../database/outboxEntries.js';
import {
  createEmptyRow,
  findRow,
  putRow,
  selectRows,
} from '../database/recordRows.js';
import { putProjectedRow } from './projection.js';
import { removeReferences } from './references.js';

function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createInvalidInputError(result.error.issues[0].message);
  }
  // The round trip drops undefined fields, as sending the write does.
  return JSON.parse(JSON.stringify(result.data));
}

/** Each write commits the record and its outbox entry in one transaction, then calls `onEnqueue(entry)`. */
export function createLocalWrites(database, onEnqueue) {
  let lastCreateTime = 0;

  /** Strictly increasing, so that records created within one millisecond keep their order. */
  function getCreateTimestamp() {
    lastCreateTime = Math.max(Date.now(), lastCreateTime + 1);
    return new Date(lastCreateTime).toISOString();
  }

  async function requireRow(collection, id) {
    const row = await findRow(database, collection, id);
    if (!row?.record) {
      throw createDeletedError(RECORD_TYPES[collection].label);
    }
    return row;
  }

  /** Applies the status change that `record` causes to its job, and returns the event if there was a change. */
  async function applyJobEvent(batch, row, record) {
    if (row.collection === 'jobs' || !record) {
      return null;
    }
    const jobRow = await requireRow('jobs', row.jobId);
    const jobEvent = RECORD_TYPES[row.collection].getJobEvent(
      record,
      row.record,
    );
    const status = jobEvent
      ? getNextJobStatus(jobRow.record.status, jobEvent)
      : jobRow.record.status;
    if (status === jobRow.record.status) {
      return null;
    }
    putRow(batch, { ...jobRow, record: { ...jobRow.record, status } });
    return jobEvent;
  }

  async function commitWrite(operation, attachments, describeWrite) {
    const result = await database.write(async batch => {
      const { row, record, body, filePath } = await describeWrite(batch);
      const entry = buildEntry(row, operation, {
        body,
        filePath,
        jobEvent: await applyJobEvent(batch, row, record),
      });
      putRow(batch, { ...row, record });
      putAttachments(batch, row, attachments);
      insertEntry(batch, entry);
      return { entry, record };
    });
    onEnqueue(result.entry);
    return result.record && { ...result.record, ...attachments };
  }

  /** Drops the writes that deleting `row` makes pointless. A sendable create stays: it may already be on its way. */
  async function dropSupersededEntries(batch, row) {
    const isJob = row.collection === 'jobs';
    const entries = await (isJob
      ? selectEntries(database, 'job_id = ?', [row.id])
      : selectRecordEntries(database, row));
    const isBlocked = entries.some(entry => entry.isRejected);
    const isKept = entry =>
      entry.collection === row.collection &&
      !entry.isRejected &&
      !entry.filePath &&
      (entry.operation === 'create' || (entry.jobEvent && !isBlocked));
    const dropped = entries.filter(entry => !isKept(entry));
    dropped.forEach(entry => deleteEntry(batch, entry));
    if (isJob) {
      const editedRows = await selectRows(
        database,
        "collection != 'jobs' and (collection, id) in (select collection, record_id from outbox where job_id = ?)",
        [row.id],
      );
      editedRows.forEach(childRow => putProjectedRow(batch, childRow, []));
    } else if (
      dropped.some(entry => entry.operation === 'create' && entry.isRejected)
    ) {
      removeReferences(
        batch,
        await selectEntries(database, 'job_id = ?', [row.jobId]),
        new Set([row.id]),
      );
    }
  }

  return {
    /** `attachments` maps local-only fields to file paths. A type with `isCreatedByUpload` uploads `attachments.localPath`. */
    createRecord: (collection, input, attachments) =>
      commitWrite('create', attachments, () => {
        const type = RECORD_TYPES[collection];
        const body = parseInput(type.createSchema, {
          id: nanoid(),
          createdAt: getCreateTimestamp(),
          ...input,
        });
        return {
          row: createEmptyRow(collection, body.id, type.getJobId(body)),
          record: type.buildRecord(body),
          body,
          filePath: type.isCreatedByUpload ? attachments.localPath : null,
        };
      }),

    /** `patch` holds only the changed fields. It may be a function of the current record. */
    patchRecord: (collection, id, patch, attachments) =>
      commitWrite('patch', attachments, async () => {
        const type = RECORD_TYPES[collection];
        const row = await requireRow(collection, id);
        const body = parseInput(
          type.patchSchema,
          typeof patch === 'function' ? patch(row.record) : patch,
        );
        return { row, record: type.applyPatch(row.record, body), body };
      }),

    deleteRecord: (collection, id) =>
      commitWrite('delete', undefined, async batch => {
        const row = await requireRow(collection, id);
        await dropSupersededEntries(batch, row);
        return { row, record: null };
      }),

    /** Attaches the file at `path` as `field` and queues a multipart POST to `/<collection>/<id>/<action>`, which returns the record. */
    uploadRecordFile: (collection, id, { action, field, path, fields }) =>
      commitWrite('upload', { [field]: path }, async () => {
        const row = await requireRow(collection, id);
        return {
          row,
          record: row.record,
          body: { action, fields },
          filePath: path,
        };
      }),

    /** Links or unlinks local files without sending anything. */
    setAttachments: (collection, id, attachments) =>
      database.write(async batch =>
        putAttachments(batch, await requireRow(collection, id), attachments),
      ),
  };
}
