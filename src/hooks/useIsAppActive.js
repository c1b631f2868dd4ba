import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns false while the app is in the background. A system prompt over the app does not count. */
export const useIsAppActive = () =>
  useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
