import { LIMITS } from '@sightglass/domain/limits';
import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { useAiRequest } from '../../hooks/useAiRequest.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { NEEDS_CONNECTION_MESSAGE } from '../../services/apiError.js';

/** Asks for the candidates of a photo as soon as there is a connection. `candidates` is undefined until they arrive. */
export function usePartCandidates({ jobId, equipmentId, photoId }) {
  const { syncEngine, apiClient } = useWorkspace();
  const isOnline = useIsOnline();
  const { isRunning, result, errorMessage, runRequest } = useAiRequest();
  const isWaitingForConnection =
    !isRunning &&
    !result &&
    [null, NEEDS_CONNECTION_MESSAGE].includes(errorMessage);

  const requestCandidates = () =>
    runRequest(async () => {
      await syncEngine.flushJob(jobId);
      await syncEngine.flushRecord('photos', photoId);
      return apiClient.post(
        '/ai/part',
        { photoId, equipmentId },
        { timeout: LIMITS.aiTimeoutMs },
      );
    });

  const handleConnection = useEffectEvent(
    () => isWaitingForConnection && requestCandidates(),
  );
  useEffect(() => {
    if (isOnline) {
      handleConnection();
    }
  }, [isOnline]);

  return {
    candidates: result?.candidates,
    errorMessage:
      isWaitingForConnection && !isOnline
        ? NEEDS_CONNECTION_MESSAGE
        : errorMessage,
    requestCandidates,
  };
}
