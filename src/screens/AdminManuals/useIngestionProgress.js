import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServerResource } from '../../hooks/useServerResource.js';
import { getManualUrl } from '../../services/manuals/manualFiles.js';
import { refetchServerResources } from '../../store/serverApi.js';

const POLLING_INTERVAL_MS_BY_STAGE = { extracting: 1000, indexing: 5000 };

function getStage({ status, indexComplete }) {
  if (status === 'ready') {
    return indexComplete ? 'complete' : 'indexing';
  }
  return status === 'failed' ? 'failed' : 'extracting';
}

/** Returns a library entry with its live progress. Only this manual is polled; the library is refetched when a stage ends. */
export function useIngestionProgress(manual) {
  const dispatch = useDispatch();
  const stage = getStage(manual);
  const pollingInterval = POLLING_INTERVAL_MS_BY_STAGE[stage];
  const isPolling = useIsFocused() && Boolean(pollingInterval);
  const { data: polled = manual } = useServerResource(getManualUrl(manual.id), {
    skip: !isPolling,
    pollingInterval,
  });
  const hasStageEnded = getStage(polled) !== stage;

  useEffect(() => {
    if (hasStageEnded) {
      dispatch(refetchServerResources());
    }
  }, [dispatch, hasStageEnded, stage]);

  const { status, pageCount, processedPageCount } = polled;
  return hasStageEnded
    ? manual
    : { ...manual, status, pageCount, processedPageCount };
}
