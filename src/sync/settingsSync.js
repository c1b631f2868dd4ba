import { nanoid } from 'nanoid';
import { saveUserValue, selectUserValue } from '../store/userValuesSlice.js';
import { showToast } from '../utils/toasts.js';

/** User value: the server's `{revision, defaults, overrides}` of the company details. */
export const COMPANY_KEY = 'company';
/** User value: unsent `{key, url, patch}` entries, oldest first. */
export const SETTINGS_QUEUE_KEY = 'settingsQueue';

export const SETTINGS_URL = '/settings';
export const COMPANY_OVERRIDES_URL = '/settings/company';

const readUserValue = ({ store }, key) =>
  selectUserValue(store.getState(), key);

/** Merges the patches in `queue` that go to `url`. */
export const mergeUnsentPatches = (queue, url) =>
  Object.assign(
    {},
    ...(queue ?? [])
      .filter(entry => entry.url === url)
      .map(entry => entry.patch),
  );

export async function enqueueSettingsPatch({ store, syncEngine }, url, patch) {
  await store.dispatch(
    saveUserValue(SETTINGS_QUEUE_KEY, queue => [
      ...(queue ?? []),
      { key: nanoid(), url, patch },
    ]),
  );
  syncEngine.requestSync();
}

async function sendPatch(apiClient, { key, url, patch }) {
  try {
    await apiClient.patch(url, patch, { headers: { 'Idempotency-Key': key } });
  } catch (error) {
    if (!error.isRejection) {
      throw error;
    }
    // Retrying a rejected patch would block every later patch and role change.
    showToast(`A setting was not saved. ${error.message}`, 'error');
  }
}

/** Sends the unsent patches, then stores the server's user and company details. Later patches stay applied on top. */
export async function syncSettings(workspace) {
  const { apiClient, store, onUserChange } = workspace;
  const sentEntries = readUserValue(workspace, SETTINGS_QUEUE_KEY) ?? [];
  for (const entry of sentEntries) {
    await sendPatch(apiClient, entry);
  }
  const { user, company } = await apiClient.get(SETTINGS_URL, {
    params: {
      companyRevision: readUserValue(workspace, COMPANY_KEY)?.revision,
    },
  });
  if (company) {
    await store.dispatch(saveUserValue(COMPANY_KEY, company));
  }
  if (sentEntries.length > 0) {
    await store.dispatch(
      saveUserValue(SETTINGS_QUEUE_KEY, queue =>
        queue.slice(sentEntries.length),
      ),
    );
  }
  await onUserChange({
    ...user,
    ...mergeUnsentPatches(
      readUserValue(workspace, SETTINGS_QUEUE_KEY),
      SETTINGS_URL,
    ),
  });
}
