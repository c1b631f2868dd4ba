import { isManualAvailable } from '@sightglass/domain/manuals/manualMatching';
import { useDeferredValue, useMemo } from 'react';
import {
  MANUAL_LIBRARY_KEY,
  refreshManualLibrary,
} from '../services/manuals/manualLibrary.js';
import { useReadStoredValueQuery } from '../store/localApi.js';
import { serverApi } from '../store/serverApi.js';
import { createLibrarySearch } from '../utils/manualLists.js';

const { useRefreshManualLibraryQuery } = serverApi.injectEndpoints({
  endpoints: builder => ({
    refreshManualLibrary: builder.query({
      queryFn: (argument, { extra: workspace }) =>
        refreshManualLibrary(workspace).then(
          () => ({ data: null }),
          error => ({ error: { ...error, message: error.message } }),
        ),
      providesTags: ['Resource'],
    }),
  }),
});

/**
 * Returns the stored manual library in the form of `useServerResource`, and refreshes it unless `skipsRefresh`.
 * `includesUnavailable` adds the unready and archived manuals that an admin gets.
 */
export function useManualLibrary({
  skipsRefresh = false,
  includesUnavailable = false,
} = {}) {
  const { error, refetch } = useRefreshManualLibraryQuery(undefined, {
    skip: skipsRefresh,
  });
  const { data: manuals } = useReadStoredValueQuery(MANUAL_LIBRARY_KEY);
  const data = useMemo(
    () =>
      manuals?.filter(
        manual => includesUnavailable || isManualAvailable(manual),
      ),
    [manuals, includesUnavailable],
  );
  return {
    data,
    error,
    refetch,
    isLoading:
      manuals === undefined || (manuals === null && !error && !skipsRefresh),
  };
}

/** Returns the `manuals` that match `query`. */
export function useLibrarySearch(manuals, query) {
  const deferredQuery = useDeferredValue(query);
  const searchLibrary = useMemo(() => createLibrarySearch(manuals), [manuals]);
  return useMemo(
    () => searchLibrary(deferredQuery),
    [searchLibrary, deferredQuery],
  );
}
