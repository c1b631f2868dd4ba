import { normalizeSearchText } from '@sightglass/domain/jobSearch';
import {
  readStoredValue,
  updateStoredValue,
} from '../../database/storedValues.js';

/** Key of the user's stored manual requests: `{manufacturer, model, isSent}` by request key. */
export const MANUAL_REQUESTS_KEY = 'manualRequests';

export const getRequestKey = ({ manufacturer, model }) =>
  [manufacturer, model].map(normalizeSearchText).join(' ');

const saveRequest = (database, request) =>
  updateStoredValue(database, MANUAL_REQUESTS_KEY, requests => ({
    ...requests,
    [getRequestKey(request)]: request,
  }));

/** Stores a request for the unit's manual. It is sent with the next synchronization. */
export async function queueManualRequest(
  { database, syncEngine },
  { manufacturer, model },
) {
  await saveRequest(database, { manufacturer, model, isSent: false });
  syncEngine.requestSync();
}

export async function sendManualRequests({ apiClient, database }) {
  const requests = await readStoredValue(database, MANUAL_REQUESTS_KEY);
  for (const { isSent, ...request } of Object.values(requests ?? {})) {
    if (!isSent) {
      await apiClient.post('/manual-requests', request);
      await saveRequest(database, { ...request, isSent: true });
    }
  }
}
