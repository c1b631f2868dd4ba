import { useEffect, useRef, useState } from 'react';
import { getAiErrorMessage } from '../services/apiError.js';

const IDLE_STATE = { isRunning: false, result: null, errorMessage: null };

/** Tracks an AI call. `runRequest(sendRequest, onResult)` ignores the outcome of any earlier call, as `reset` and unmounting do. */
export function useAiRequest() {
  const [state, setState] = useState(IDLE_STATE);
  const latestRequestIdRef = useRef(0);

  useEffect(
    () => () => {
      latestRequestIdRef.current += 1;
    },
    [],
  );

  function reset() {
    latestRequestIdRef.current += 1;
    setState(IDLE_STATE);
  }

  async function runRequest(sendRequest, onResult) {
    const requestId = ++latestRequestIdRef.current;
    setState({ ...IDLE_STATE, isRunning: true });
    const outcome = await sendRequest().then(
      result => ({ result }),
      error => ({ errorMessage: getAiErrorMessage(error) }),
    );
    if (requestId === latestRequestIdRef.current) {
      setState({ ...IDLE_STATE, ...outcome });
      if (!outcome.errorMessage) {
        onResult?.(outcome.result);
      }
    }
  }

  return { ...state, runRequest, reset };
}
