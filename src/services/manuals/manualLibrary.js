import { updateStoredValue } from '../../database/storedValues.js';

export const MANUAL_LIBRARY_KEY = 'manualLibrary';

const PAGE_SIZE = 500;

/** Fetches every manual that the user may list, and stores the list for offline search and matching. */
export async function refreshManualLibrary({ apiClient, database }) {
  const manuals = [];
  let cursor;
  do {
    const page = await apiClient.get('/manuals', {
      params: { limit: PAGE_SIZE, cursor },
    });
    manuals.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  await updateStoredValue(database, MANUAL_LIBRARY_KEY, () => manuals);
}
