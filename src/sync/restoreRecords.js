import { RECORD_TYPES } from '@sightglass/domain/records/recordTypes';
import { nanoid } from 'nanoid';
import { moveAttachments } from '../database/attachments.js';
import {
  buildEntry,
  deleteEntry,
  insertEntry,
  selectEntries,
} from '../database/outboxEntries.js';
import { createRecordReader } from '../database/recordQueries.js';
import {
  createEmptyRow,
  deleteJobRows,
  selectRows,
} from '../database/recordRows.js';
import { putProjectedRow } from './projection.js';

const COLLECTION_ORDER = Object.keys(RECORD_TYPES);

const REFERENCE_FIELD = /^id$|(job|equipment|photo|message|finding)Ids?$/i;

/** Returns `body` with its id and its references to job records mapped through `replaceId`. Null removes a reference. */
export function replaceIds(body, replaceId) {
  const replaceValue = value =>
    Array.isArray(value)
      ? value.map(replaceId).filter(Boolean)
      : value && replaceId(value);
  return Object.fromEntries(
    Object.entries(body).map(([field, value]) => [
      field,
      REFERENCE_FIELD.test(field) ? replaceValue(value) : value,
    ]),
  );
}

/**
 * Builds the outbox entries that create `sources` on the server, referenced records first.
 *
 * @param {{collection: string, record: object}[]} sources
 * @param {(id: string) => string} getTargetId
 */
async function planRestore(database, sources, getTargetId) {
  const reader = createRecordReader(database);
  const storedRows = await database.query(
    'select id from records where data is not null',
  );
  const idMap = new Map(storedRows.map(({ id }) => [id, id]));
  const restorable = [];
  for (const collection of COLLECTION_ORDER) {
    const type = RECORD_TYPES[collection];
    for (const { record } of sources.filter(
      source => source.collection === collection,
    )) {
      const filePath = type.isCreatedByUpload
        ? (await reader.find(collection, record.id))?.localPath
        : null;
      const writes =
        type.isCreatedByUpload && !filePath
          ? []
          : type.getRestoreWrites(record);
      idMap.set(record.id, writes.length > 0 ? getTargetId(record.id) : null);
      if (writes.length > 0) {
        restorable.push({ type, sourceId: record.id, filePath, writes });
      }
    }
  }
  return restorable.map(({ type, sourceId, filePath, writes }) => {
    const [input, ...patches] = writes.map(write =>
      replaceIds(write, id => idMap.get(id) ?? null),
    );
    const body = type.createSchema.parse(input);
    const row = createEmptyRow(type.collection, body.id, type.getJobId(body));
    const entries = [
      buildEntry(row, 'create', { body, filePath }),
      ...patches.map(patch =>
        buildEntry(row, 'patch', { body: type.patchSchema.parse(patch) }),
      ),
    ];
    return { sourceId, row, entries };
  });
}

/** Copies a job that was deleted elsewhere, with its unsent work, to new ids. Resolves the new job's id. */
export const restoreAsNewJob = (database, jobId) =>
  database.write(async batch => {
    const rows = await selectRows(
      database,
      'job_id = ? and data is not null order by created_at',
      [jobId],
    );
    const uploads = await selectEntries(
      database,
      "job_id = ? and operation = 'upload'",
      [jobId],
    );
    const restored = await planRestore(database, rows, () => nanoid());
    for (const { sourceId, row, entries } of restored) {
      const ownUploads = uploads
        .filter(upload => upload.recordId === sourceId)
        .map(upload => buildEntry(row, 'upload', upload));
      [...entries, ...ownUploads].forEach(entry => insertEntry(batch, entry));
      putProjectedRow(batch, row, entries);
      moveAttachments(batch, row.collection, sourceId, row.id);
    }
    deleteJobRows(batch, jobId);
    return restored[0]?.row.id;
  });

/** After a full pull from a restored backup, queues the records that the backup lacks ahead of the unsent writes. */
export async function resendMissingRecords(database, batch) {
  const rows = await selectRows(
    database,
    `version = 0 and server_data is not null and not is_deleted_on_server
      and job_id not in (select id from records where collection = 'jobs' and is_deleted_on_server) order by created_at`,
  );
  const sources = rows.map(row => ({
    collection: row.collection,
    record: row.serverRecord,
  }));
  const restored = await planRestore(database, sources, id => id);
  restored
    .flatMap(item => item.entries)
    .forEach(entry => insertEntry(batch, entry));
  for (const entry of await selectEntries(database, 'true', [])) {
    deleteEntry(batch, entry);
    insertEntry(batch, entry);
  }
}
