import { findSentEstimate } from '@sightglass/domain/estimates/photos';
import { RECORD_TYPES } from '@sightglass/domain/records/recordTypes';
import isEqual from 'fast-deep-equal';
import { nanoid } from 'nanoid';
import { moveAttachments } from '../database/attachments.js';
import {
  buildEntry,
  insertEntry,
  prependEntries,
  selectEntries,
} from '../database/outboxEntries.js';
import { createRecordReader } from '../database/recordQueries.js';
import {
  createEmptyRow,
  findRow,
  putTombstone,
  selectRows,
} from '../database/recordRows.js';
import { getLargestImagePath } from './photoFiles.js';
import { putProjectedRow } from './projection.js';
import { removeReferences, replaceIds } from './references.js';

/**
 * Returns the `sources` that this tablet can create on the server, referenced records first.
 *
 * @param {{collection: string, record: object}[]} sources
 * @param {(photo) => string | undefined} getImagePath selects the file to upload
 */
async function listRestorable(database, sources, getImagePath) {
  const reader = createRecordReader(database);
  const restorable = [];
  for (const [collection, type] of Object.entries(RECORD_TYPES)) {
    for (const { record } of sources.filter(
      source => source.collection === collection,
    )) {
      const filePath = type.isCreatedByUpload
        ? getImagePath((await reader.find(collection, record.id)) ?? {})
        : null;
      if (filePath || !type.isCreatedByUpload) {
        const writes = type.getRestoreWrites(record);
        restorable.push({ type, sourceId: record.id, filePath, writes });
      }
    }
  }
  return restorable;
}

function buildRestoreEntries({ type, filePath, writes }, replaceId = id => id) {
  const [input, ...patches] = writes.map(write => replaceIds(write, replaceId));
  const body = type.createSchema.parse(input);
  const row = createEmptyRow(type.collection, body.id, type.getJobId(body));
  const entries = [
    buildEntry(row, 'create', { body, filePath }),
    ...patches.map(patch =>
      buildEntry(row, 'patch', { body: type.patchSchema.parse(patch) }),
    ),
  ];
  return { row, entries };
}

/** Copies a job that was deleted elsewhere, with its unsent work, to new ids. Resolves the new job's id. */
export const restoreAsNewJob = (database, jobId) =>
  database.write(async batch => {
    const restorable = await listRestorable(
      database,
      await selectRows(
        database,
        'job_id = ? and data is not null order by created_at',
        [jobId],
      ),
      getLargestImagePath,
    );
    const uploads = await selectEntries(
      database,
      "job_id = ? and operation = 'upload'",
      [jobId],
    );
    const targetIds = new Map(
      restorable.map(item => [item.sourceId, nanoid()]),
    );
    for (const item of restorable) {
      const { row, entries } = buildRestoreEntries(
        item,
        id => targetIds.get(id) ?? null,
      );
      const ownUploads = uploads
        .filter(upload => upload.recordId === item.sourceId)
        .map(upload => buildEntry(row, 'upload', upload));
      [...entries, ...ownUploads].forEach(entry => insertEntry(batch, entry));
      putProjectedRow(batch, row, entries);
      moveAttachments(batch, row.collection, item.sourceId, row.id);
    }
    putTombstone(batch, await findRow(database, 'jobs', jobId));
    return targetIds.get(jobId);
  });

/** Builds the upload that undoes another tablet's deletion of `row`, if it is a photo on an estimate that was sent. */
export async function buildSentPhotoEntries(database, row) {
  const reader = createRecordReader(database);
  const { collection, id, jobId, record } = row;
  if (
    collection !== 'photos' ||
    !record ||
    !findSentEstimate(id, await reader.list('estimates', { jobId }))
  ) {
    return [];
  }
  const restorable = await listRestorable(
    database,
    [{ collection, record: { ...record, isRestored: true } }],
    getLargestImagePath,
  );
  return restorable.flatMap(item => buildRestoreEntries(item).entries);
}

/** Builds the entries that repeat the acknowledged edits of `row` which `backupRecord`, from a restored backup, lacks. */
export function buildRecoveryEntries(row, backupRecord) {
  const { collection, version, serverRecord } = row;
  if (
    version > 0 ||
    !serverRecord ||
    serverRecord.updatedAt <= backupRecord.updatedAt
  ) {
    return [];
  }
  const { getRecoveryPatches, patchSchema } = RECORD_TYPES[collection];
  const [patches, unchangedPatches] = [serverRecord, backupRecord].map(record =>
    getRecoveryPatches(record, backupRecord).flatMap(
      patch => patchSchema.safeParse(patch).data ?? [],
    ),
  );
  return isEqual(patches, unchangedPatches)
    ? []
    : patches.map(body => buildEntry(row, 'patch', { body }));
}

/** After a full pull from a restored backup, queues the records that the backup lacks ahead of the unsent writes. */
export async function resendMissingRecords(database, batch) {
  const missingRows = await selectRows(
    database,
    `version = 0 and (server_data is not null or is_deleted_on_server) and job_id in
      (select id from records where collection = 'jobs' and not is_deleted_on_server) order by created_at`,
  );
  const restorable = await listRestorable(
    database,
    missingRows
      .filter(row => !row.isDeletedOnServer)
      .map(row => ({ ...row, record: row.serverRecord })),
    // A thumbnail would take the place of the original that another tablet can send.
    photo => photo.localPath,
  );
  const lostIds = new Set(missingRows.map(row => row.id));
  restorable.forEach(item => lostIds.delete(item.sourceId));
  removeReferences(batch, await selectEntries(database, 'true', []), lostIds);
  const replaceId = id => (lostIds.has(id) ? null : id);
  prependEntries(
    batch,
    restorable.flatMap(item => buildRestoreEntries(item, replaceId).entries),
  );
}
