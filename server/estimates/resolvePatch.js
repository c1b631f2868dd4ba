import {
  hasSameContent,
  mergeContent,
  pickContent,
} from '@sightglass/domain/estimates/content';
import { canMergePatch } from '@sightglass/domain/estimates/patches';
import { estimateType } from '@sightglass/domain/records/estimates';
import { nanoid } from 'nanoid';
import { saveRecord } from '../records/recordWrites.js';

export const listConflictCopies = async (reader, { id, jobId }) =>
  (await reader.list('estimates', { jobId })).filter(
    estimate => estimate.conflictSourceId === id,
  );

async function buildConflictCopy(source, assignNumber) {
  const copy = estimateType.buildRecord({
    ...pickContent(source),
    id: nanoid(),
    jobId: source.jobId,
    createdAt: new Date().toISOString(),
  });
  return {
    ...copy,
    number: await assignNumber(copy),
    conflictSourceId: source.id,
  };
}

/**
 * Returns `stored` after `patch`. Where the patch's `base` shows a concurrent change, one of the two versions is saved as
 * a copy. The next patch of the same offline run has that copy's content as its `base`, and so continues the copy.
 *
 * @param {(estimate) => Promise<string>} assignNumber
 */
export async function resolvePatch(transaction, stored, patch, assignNumber) {
  const { base } = patch;
  const matchesBase = estimate =>
    hasSameContent(estimate, base) && canMergePatch(estimate, patch);
  const patched = estimateType.applyPatch(stored, patch);
  if (!base || matchesBase(stored)) {
    return patched;
  }

  const isSending = stored.status === 'draft' && patched.status !== 'draft';
  const earlierCopy = (await listConflictCopies(transaction, stored)).find(
    copy => matchesBase(copy) && (!isSending || copy.status === 'draft'),
  );
  if (!isSending && !earlierCopy && canMergePatch(stored, patch)) {
    return patched;
  }

  const copy = earlierCopy ?? (await buildConflictCopy(stored, assignNumber));
  const saveCopy = record =>
    saveRecord(transaction, estimateType, record, copy);
  if (isSending) {
    // The version that the customer holds keeps the number, so the other draft becomes the copy.
    await saveCopy(mergeContent(copy, stored));
    return patched;
  }
  await saveCopy(estimateType.applyPatch(mergeContent(copy, base), patch));
  return stored;
}
