import {
  createDeletedError,
  createNotFoundError,
} from '@sightglass/domain/errors';
import { jobType } from '@sightglass/domain/records/jobs';
import {
  deleteRecord,
  requireWritableRecord,
  saveRecord,
} from './recordWrites.js';

/**
 * Idempotent create, patch and delete for one record type.
 *
 * `prepare*` hooks run before the transaction, so they may call a model or another repository; their result reaches
 * the matching `complete*` hook as `prepared`. `complete*` hooks run inside it and may use only `transaction`.
 *
 * @param {(input) => boolean} [hooks.canUndoDeletion] whether a create may have a deleted record's id
 * @param {({user, input, reader}) => Promise<any>} [hooks.prepareCreate] not called for a replayed create
 * @param {({user, record, input, prepared, transaction}) => Promise<object>} [hooks.completeCreate] returns the record
 * @param {({user, previous, patch, reader}) => Promise<any>} [hooks.preparePatch]
 * @param {({user, previous, patch, prepared, transaction}) => Promise<object>} [hooks.completePatch] returns the record
 * @param {({record, transaction}) => Promise<void>} [hooks.beforeDelete] throws to refuse the deletion
 * @param {({user, id, record}) => Promise<void>} [hooks.afterDelete] `record` is null for a replayed delete
 */
export function createRecordService(repository, type, hooks = {}) {
  const {
    canUndoDeletion,
    prepareCreate,
    completeCreate = ({ record }) => record,
    preparePatch,
    completePatch = ({ previous, patch }) => type.applyPatch(previous, patch),
    beforeDelete,
    afterDelete,
  } = hooks;

  async function findReplayedRecord(reader, input) {
    const record = await reader.find(type.collection, input.id);
    if (record === null && !canUndoDeletion?.(input)) {
      throw createDeletedError(type.label);
    }
    return record;
  }

  return {
    type,

    /** @returns {Promise<{record: object, isCreated: boolean}>} */
    async create(user, input) {
      let prepared;
      const reader = repository.forOwner(user.id);
      if (prepareCreate && !(await findReplayedRecord(reader, input))) {
        await requireWritableRecord(reader, jobType, input.jobId);
        prepared = await prepareCreate({ user, input, reader });
      }
      return repository.transact(user.id, async transaction => {
        const replayed = await findReplayedRecord(transaction, input);
        if (replayed) {
          return { record: replayed, isCreated: false };
        }
        if (type !== jobType) {
          await requireWritableRecord(transaction, jobType, input.jobId);
        }
        const record = type.buildRecord({
          ...input,
          createdAt: input.createdAt ?? new Date().toISOString(),
        });
        const completed = await completeCreate({
          user,
          record,
          input,
          prepared,
          transaction,
        });
        return {
          record: await saveRecord(transaction, type, completed),
          isCreated: true,
        };
      });
    },

    /** A repeated `idempotencyKey` returns the stored record unchanged, so a retry never overwrites a newer edit. */
    async patch(user, id, patch, idempotencyKey) {
      const reader = repository.forOwner(user.id);
      const prepared = await preparePatch?.({
        user,
        previous: await requireWritableRecord(reader, type, id),
        patch,
        reader,
      });
      return repository.transact(user.id, async transaction => {
        const previous = await requireWritableRecord(transaction, type, id);
        const scopedKey = `${type.collection}/${id}/${idempotencyKey}`;
        if (
          idempotencyKey &&
          !(await transaction.claimIdempotencyKey(
            type.getJobId(previous),
            scopedKey,
          ))
        ) {
          return previous;
        }
        return saveRecord(
          transaction,
          type,
          await completePatch({ user, previous, patch, prepared, transaction }),
          previous,
        );
      });
    },

    async delete(user, id) {
      const record = await repository.transact(user.id, async transaction => {
        const stored = await transaction.find(type.collection, id);
        if (stored === undefined) {
          throw createNotFoundError(type.label);
        }
        if (stored) {
          await beforeDelete?.({ record: stored, transaction });
          await deleteRecord(transaction, type, stored);
        }
        return stored;
      });
      await afterDelete?.({ user, id, record });
      return record ?? { id };
    },
  };
}
