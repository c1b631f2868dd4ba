import { createConflictError } from '../errors.js';

/** Throws when the photo `photoId` is on one of `estimates` that was sent, since a later PDF would lack it. */
export function requireDeletablePhoto(photoId, estimates) {
  const estimate = estimates.find(
    ({ status, photoIds }) => status !== 'draft' && photoIds.includes(photoId),
  );
  if (estimate) {
    throw createConflictError(
      'read_only',
      `This photo cannot be deleted: the customer received it on estimate ${estimate.number}.`,
    );
  }
}
