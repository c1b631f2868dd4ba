import { useRef, useState } from 'react';
import { showErrorToast } from '../utils/toasts.js';

/** Returns `[runAction, isRunning]`. A call during a run is ignored, and a failure is shown as a toast. */
export function useAsyncAction(action) {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      const result = action(...parameters);
      setIsRunning(typeof result?.then === 'function');
      await result;
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
