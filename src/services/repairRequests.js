import { LIMITS } from '@sightglass/domain/limits';
import { nanoid } from 'nanoid';
import { saveUserValue, selectUserValue } from '../store/userValuesSlice.js';

const AI_OPTIONS = { timeout: LIMITS.aiTimeoutMs };

const getPlanIdKey = findingId => `requestedPlan:${findingId}`;

export async function requestNameplateReading(
  { syncEngine, apiClient },
  photoId,
) {
  await syncEngine.flushRecord('photos', photoId);
  return apiClient.post('/ai/nameplate', { photoId }, AI_OPTIONS);
}

export const requestFindingSummary = ({ apiClient }, messageId) =>
  apiClient.post('/ai/finding', { messageId }, AI_OPTIONS);

/** Returns the id for the finding's next plan. It stays the same until that plan arrives, so a retry makes no second plan. */
export async function reservePlanId({ store, reader }, findingId) {
  const key = getPlanIdKey(findingId);
  const reservedId = selectUserValue(store.getState(), key);
  const planId =
    reservedId && !(await reader.find('plans', reservedId))
      ? reservedId
      : nanoid();
  await store.dispatch(saveUserValue(key, planId));
  return planId;
}

export const releasePlanId = ({ store }, findingId) =>
  store.dispatch(saveUserValue(getPlanIdKey(findingId), null));

/** Generates the plan and stores it on the tablet. */
export async function requestPlan(workspace, { jobId, findingId, planId }) {
  const { syncEngine, apiClient } = workspace;
  await syncEngine.flushJob(jobId);
  try {
    const plan = await apiClient.post(
      '/plans',
      { id: planId, findingId },
      AI_OPTIONS,
    );
    await syncEngine.writes.storeServerRecord('plans', plan);
  } catch (error) {
    if (error.isRejection) {
      await releasePlanId(workspace, findingId);
    }
    throw error;
  }
  await releasePlanId(workspace, findingId);
}
