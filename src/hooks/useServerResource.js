import { useCallback } from 'react';
import { useWorkspace } from '../context/WorkspaceContext.jsx';
import { useReadStoredValueQuery } from '../store/localApi.js';
import {
  refetchServerResources,
  useGetResourceQuery,
} from '../store/serverApi.js';
import { getResourceKey } from '../sync/cachedResources.js';

/**
 * Fetches `url`, and again after reconnecting. With `isCached`, the last response is shown at once, offline too.
 * Other options (`skip`, `pollingInterval`) go to RTK Query.
 */
export function useServerResource(url, { isCached = false, ...options } = {}) {
  const { currentData, error, refetch } = useGetResourceQuery(
    { url, isCached },
    options,
  );
  const cache = useReadStoredValueQuery(getResourceKey(url), {
    skip: !isCached || options.skip,
  });
  const data = cache.currentData ?? currentData;
  return {
    data,
    error,
    refetch,
    isLoading:
      data === undefined && !options.skip && (!error || cache.isFetching),
  };
}

/** Returns `sendChange(method, url, body, options)`, which calls the server and then refetches the resources on screen. */
export function useServerChange() {
  const { apiClient, store } = useWorkspace();
  return useCallback(
    async (method, ...parameters) => {
      const body = await apiClient[method](...parameters);
      store.dispatch(refetchServerResources());
      return body;
    },
    [apiClient, store],
  );
}
