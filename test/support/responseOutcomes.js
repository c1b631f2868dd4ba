import assert from 'node:assert/strict';

/** Returns a response as "STATUS" or "STATUS ERROR_CODE". */
export const formatOutcome = ({ status, body }) =>
  [status, body.error?.code].filter(Boolean).join(' ');

export const assertOutcome = async (pendingResponse, expectedOutcome) =>
  assert.equal(formatOutcome(await pendingResponse), expectedOutcome);
