import { z } from 'zod';
import { idSchema, timestampSchema } from '../schemas.js';

/**
 * Declares a synchronized record type. The tablet and the server both validate and apply writes with it, so an offline
 * edit has the same result as its replay.
 *
 * @param {string} definition.collection route segment and storage name
 * @param {string} definition.label name shown to users
 * @param {object} definition.createFields zod shape of the create body, without `id`, `jobId` and `createdAt`
 * @param {object} definition.patchFields zod shape of the patch body; every field becomes optional
 * @param {(input) => object} [definition.buildRecord] adds defaults and derived fields to a parsed create body
 * @param {(record, patch) => object} [definition.applyPatch] returns the patched record or throws a CodedError
 * @param {(record, previous) => string | null} [definition.getJobEvent] job status event that a write causes
 * @param {(record) => object[]} [definition.getRestoreWrites] the create body, then the patches, that rebuild a record
 *   which the server no longer has
 * @param {(record, base) => object[]} [definition.getRecoveryPatches] the patches that turn `base`, the older copy in a
 *   restored backup, into `record`
 * @param {(record) => boolean} [definition.isDeletable] false for a state that takes precedence over a deletion
 * @param {boolean} [definition.isCreatedByUpload] the create request is multipart, with the file at `localPath`
 */
export function defineRecordType({
  collection,
  label,
  createFields,
  patchFields,
  buildRecord = input => input,
  applyPatch = (record, patch) => ({ ...record, ...patch }),
  getJobEvent = () => null,
  getRestoreWrites = record => [record],
  getRecoveryPatches = record => getRestoreWrites(record),
  isDeletable = () => true,
  isCreatedByUpload = false,
}) {
  const isJob = collection === 'jobs';
  return {
    collection,
    label,
    createSchema: z.object({
      id: idSchema,
      ...(isJob ? {} : { jobId: idSchema }),
      createdAt: timestampSchema.optional(),
      ...createFields,
    }),
    patchSchema: z.object(patchFields).partial(),
    getJobId: record => (isJob ? record.id : record.jobId),
    buildRecord,
    applyPatch,
    getJobEvent,
    getRestoreWrites,
    getRecoveryPatches,
    isDeletable,
    isCreatedByUpload,
  };
}
