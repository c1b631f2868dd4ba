import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { DELETED_JOB_TOPIC_PREFIX } from '../database/topics.js';
import { coalesceCalls } from '../utils/coalesceCalls.js';
import { connectionSlice } from './connectionSlice.js';
import { localApi, toTopicTags } from './localApi.js';
import { replyRequestsSlice } from './replyRequestsSlice.js';
import { serverApi } from './serverApi.js';
import { removeJobValues, userValuesSlice } from './userValuesSlice.js';

const MIN_REFRESH_INTERVAL_MS = 60;

/** Refreshes the queries that a write affects: at once for one write, in batches while a backlog drains. */
function refreshQueriesOnWrite(store, database) {
  const changedTopics = new Set();
  const refreshQueries = coalesceCalls(() => {
    store.dispatch(
      localApi.util.invalidateTags(toTopicTags([...changedTopics])),
    );
    changedTopics.clear();
    return new Promise(resolve => setTimeout(resolve, MIN_REFRESH_INTERVAL_MS));
  });
  database.subscribe(topics => {
    topics.forEach(topic => changedTopics.add(topic));
    refreshQueries();
  });
}

function removeDraftsOfDeletedJobs(store, database) {
  database.subscribe(topics =>
    topics
      .filter(topic => topic.startsWith(DELETED_JOB_TOPIC_PREFIX))
      .forEach(topic =>
        store.dispatch(
          removeJobValues(topic.slice(DELETED_JOB_TOPIC_PREFIX.length)),
        ),
      ),
  );
}

/** Creates one user's store. Thunks and queries receive `workspace` as their extra argument. */
export function createStore(workspace, userValues) {
  const store = configureStore({
    reducer: combineSlices(
      connectionSlice,
      replyRequestsSlice,
      userValuesSlice,
      localApi,
      serverApi,
    ),
    preloadedState: { userValues },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: workspace },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localApi.middleware, serverApi.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  refreshQueriesOnWrite(store, workspace.database);
  removeDraftsOfDeletedJobs(store, workspace.database);
  return store;
}
