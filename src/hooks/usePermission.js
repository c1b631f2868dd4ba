import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../context/AdaptersContext.js';

// Permissions belong to the device, so every component and user shares one status per name.
const statusByName = new Map();
const listeners = new Set();

function subscribeToStatuses(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function storeStatus(name, status) {
  statusByName.set(name, status);
  listeners.forEach(listener => listener());
  return status;
}

/**
 * Follows a system permission, and checks it again when the user returns to the app.
 * `request()` prompts where the system still allows it, and resolves the new status.
 *
 * @param {'camera' | 'microphone' | 'location'} name
 * @returns {{status: 'unknown' | 'granted' | 'denied', request: Function, openSettings: Function}}
 */
export function usePermission(name) {
  const { permissions } = useAdapters();
  const status = useSyncExternalStore(
    subscribeToStatuses,
    () => statusByName.get(name) ?? 'unknown',
  );

  const refreshStatus = useCallback(async () => {
    const systemStatus = await permissions.getStatus(name);
    // Android reports a refusal only as the result of a request.
    const isStillDenied =
      systemStatus === 'unknown' && statusByName.get(name) === 'denied';
    return storeStatus(name, isStillDenied ? 'denied' : systemStatus);
  }, [permissions, name]);

  useEffect(() => {
    refreshStatus();
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && refreshStatus(),
    );
    return () => subscription.remove();
  }, [refreshStatus]);

  const request = useCallback(async () => {
    const currentStatus = await refreshStatus();
    if (currentStatus !== 'unknown') {
      return currentStatus;
    }
    const isGranted = await permissions.requestAccess(name);
    return storeStatus(name, isGranted ? 'granted' : 'denied');
  }, [permissions, name, refreshStatus]);

  return { status, request, openSettings: permissions.openSettings };
}
