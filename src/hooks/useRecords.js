import { useWorkspace } from '../context/WorkspaceContext.jsx';
import { useFindRecordQuery, useListRecordsQuery } from '../store/localApi.js';

const NO_RECORDS = [];

/** Reads one record from SQLite and follows its changes. `record` is null when `id` is empty or unknown. */
export function useRecord(collection, id) {
  const { currentData, error } = useFindRecordQuery(
    { collection, id },
    { skip: !id, selectFromResult: selectCurrentData },
  );
  throwReadError(error);
  return {
    record: currentData ?? null,
    isLoading: Boolean(id) && currentData === undefined,
  };
}

/** Reads a job's records from SQLite and follows their changes. `options`: `{limit, isNewestFirst}`. */
export function useRecords(collection, jobId, options) {
  const { data, error } = useListRecordsQuery(
    { collection, jobId, ...options },
    { selectFromResult: selectLatestData },
  );
  throwReadError(error);
  return { records: data ?? NO_RECORDS, isLoading: data === undefined };
}

/** Returns the local write functions: `createRecord`, `patchRecord`, `deleteRecord` and the others of `syncEngine.writes`. */
export const useRecordWrites = () => useWorkspace().syncEngine.writes;

// Selecting only these fields avoids a render when a refresh returns equal data.
const selectCurrentData = ({ currentData, error }) => ({ currentData, error });
const selectLatestData = ({ data, error }) => ({ data, error });

/** A failed SQLite read goes to the error boundary; an empty list in its place would look like lost work. */
function throwReadError(error) {
  if (error) {
    throw new Error(`SQLite query failed: ${error.message}`);
  }
}
