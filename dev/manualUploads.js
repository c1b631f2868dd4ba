import { buildUploadForm } from './apiClient.js';
import { waitUntil } from './waitUntil.js';

/** @param {{title: string, manufacturer: string, modelPatterns: string}} fields */
export const uploadManual = (adminClient, pdf, fields) =>
  adminClient.post('/manuals', buildUploadForm(fields, pdf, 'manual.pdf'));

/** Polls a manual until `isExpected(manual)` holds, and returns it. Throws when its ingestion fails instead. */
export const waitForManual = (
  client,
  manualId,
  {
    isExpected = manual => manual.status === 'ready',
    timeoutMs = 180_000,
    intervalMs,
  } = {},
) =>
  waitUntil(
    async () => {
      const manual = await client.get(`/manuals/${manualId}`);
      if (manual.status === 'failed' && !isExpected(manual)) {
        throw new Error(
          `Ingestion of "${manual.title}" failed: ${manual.failureReason}`,
        );
      }
      return isExpected(manual) && manual;
    },
    { timeoutMs, intervalMs },
  );

export const fetchPassages = async (client, manualId, query, limit = 5) =>
  (
    await client.get(
      `/manuals/${manualId}/search?${new URLSearchParams({ q: query, limit })}`,
    )
  ).items;
