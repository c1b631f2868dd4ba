import { createConflictError } from '../errors.js';

/** Returns the first of `estimates` that was sent with the photo `photoId`. */
export const findSentEstimate = (photoId, estimates) =>
  estimates.find(
    ({ status, photoIds }) => status !== 'draft' && photoIds.includes(photoId),
  );

/** Throws when the photo `photoId` is on one of `estimates` that was sent, since a later PDF would lack it. */
export function requireDeletablePhoto(photoId, estimates) {
  const estimate = findSentEstimate(photoId, estimates);
  if (estimate) {
    throw createConflictError(
      'read_only',
      `This photo cannot be deleted: the customer received it on estimate ${estimate.number}.`,
    );
  }
}
