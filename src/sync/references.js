import { setEntryBody } from '../database/outboxEntries.js';

const REFERENCE_FIELD = /^id$|(job|equipment|message|replyTo|finding)Id$/i;
const PHOTO_REFERENCE_FIELD = /photoIds?$/i;
const NESTED_BODY_FIELDS = ['base', 'restoredReply'];

/**
 * Returns `body` with its id and its references mapped through `replaceId`, which returns null for a record that the
 * server will not get. The server accepts a reference to a missing photo, so that one stays.
 */
export function replaceIds(body, replaceId) {
  const replacePhotoId = id => replaceId(id) ?? id;
  function replaceValue(field, value) {
    if (NESTED_BODY_FIELDS.includes(field)) {
      return replaceIds(value, replaceId);
    }
    if (PHOTO_REFERENCE_FIELD.test(field)) {
      return Array.isArray(value)
        ? value.map(replacePhotoId)
        : replacePhotoId(value);
    }
    return REFERENCE_FIELD.test(field) ? replaceId(value) : value;
  }
  return Object.fromEntries(
    Object.entries(body).map(([field, value]) => [
      field,
      value && replaceValue(field, value),
    ]),
  );
}

/** Clears the references of unsent `entries` to the Set `missingIds`, for which the server would reject them. */
export function removeReferences(batch, entries, missingIds) {
  for (const entry of entries) {
    const isMissing = id =>
      missingIds.has(id) && id !== entry.recordId && id !== entry.jobId;
    setEntryBody(
      batch,
      entry,
      replaceIds(entry.body, id => (isMissing(id) ? null : id)),
    );
  }
}
