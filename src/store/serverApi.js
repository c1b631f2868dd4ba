import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { refreshCachedResource } from '../sync/cachedResources.js';

/** Server data that is not part of a job. Separate from `localApi`, so that a slow request delays no SQLite query. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: fakeBaseQuery(),
  tagTypes: ['Resource'],
  refetchOnMountOrArgChange: 5,
  endpoints: builder => ({
    getResource: builder.query({
      async queryFn({ url, isCached }, { extra: workspace }) {
        try {
          return {
            data: await (isCached
              ? refreshCachedResource(workspace, url)
              : workspace.apiClient.get(url)),
          };
        } catch (error) {
          return { error: { ...error, message: error.message } };
        }
      },
      providesTags: ['Resource'],
    }),
  }),
});

export const { useGetResourceQuery } = serverApi;

export const refetchServerResources = () =>
  serverApi.util.invalidateTags(['Resource']);
