import { useEffect, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline.js';

/**
 * Calls the memoized `loadValue`, unless it is null, after `delayMs`, and again when the connection returns after a failure.
 * RTK Query does not suit these loads: it defers every refresh while one is pending, and it freezes results.
 *
 * @returns {{value?: any, error?: Error, retry: () => void}} the result of the current `loadValue` only
 */
export function useLoadedValue(loadValue, delayMs = 0) {
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [result, setResult] = useState(null);
  const currentResult = result?.loadValue === loadValue ? result : null;
  const isPending = loadValue !== null && currentResult === null;
  const retry = () => setResult(null);

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && result?.error) {
      retry();
    }
  }

  useEffect(() => {
    if (!isPending) {
      return;
    }
    let isCurrent = true;
    const timer = setTimeout(
      () =>
        loadValue().then(
          value => isCurrent && setResult({ loadValue, value }),
          error => isCurrent && setResult({ loadValue, error }),
        ),
      delayMs,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [loadValue, isPending, delayMs]);

  return { value: currentResult?.value, error: currentResult?.error, retry };
}
