import assert from 'node:assert/strict';

const getLinesKey = ({ jobId, lines }) => `${jobId} ${lines[0].description}`;

/**
 * Asserts that the server's `estimates` hold each version exactly once.
 *
 * @param {{jobId: string, value: string}[]} expectedLines lines that no user has replaced or deleted
 * @param {object[]} deliveredEstimates estimates as they were sent to, or signed by, a customer
 */
export function assertEstimatesKept(
  estimates,
  expectedLines,
  deliveredEstimates,
) {
  const versionKeys = estimates.map(estimate =>
    [getLinesKey(estimate), estimate.sentAt, estimate.signerName].join(),
  );
  assert.deepEqual(
    versionKeys,
    [...new Set(versionKeys)],
    'an estimate was duplicated',
  );
  for (const { jobId, value } of expectedLines) {
    assert.ok(
      estimates.map(getLinesKey).includes(`${jobId} ${value}`),
      `estimate lines "${value}" were lost`,
    );
  }
  for (const delivered of deliveredEstimates) {
    const matches = estimates.filter(
      estimate =>
        estimate.sentAt && getLinesKey(estimate) === getLinesKey(delivered),
    );
    assert.ok(matches.length > 0, 'a sent estimate was lost');
    if (delivered.signerName) {
      assert.deepEqual(
        matches
          .filter(estimate => estimate.signerName === delivered.signerName)
          .map(estimate => estimate.isPdfSigned),
        [true],
        `expected one estimate and PDF signed by "${delivered.signerName}"`,
      );
    }
  }
}
