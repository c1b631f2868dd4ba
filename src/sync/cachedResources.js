import { updateStoredValue } from '../database/storedValues.js';

export const getResourceKey = url => `resource:${url}`;

/** Fetches `url` and keeps the response in SQLite for offline use. */
export async function refreshCachedResource({ apiClient, database }, url) {
  const body = await apiClient.get(url);
  await updateStoredValue(database, getResourceKey(url), () => body);
  return body;
}
