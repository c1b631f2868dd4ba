import { useCountUnsentWritesQuery } from '../store/localApi.js';
import { SETTINGS_QUEUE_KEY } from '../sync/settingsSync.js';
import { useUserValue } from './useUserValue.js';

/** Counts the changes that the server does not have. `pendingCount` includes `rejectedCount` and `settingsCount`. */
export function useUnsentCounts() {
  const { pendingCount = 0, rejectedCount = 0 } =
    useCountUnsentWritesQuery().data ?? {};
  const [settingsQueue] = useUserValue(SETTINGS_QUEUE_KEY);
  const settingsCount = settingsQueue?.length ?? 0;
  return {
    pendingCount: pendingCount + settingsCount,
    rejectedCount,
    settingsCount,
  };
}
