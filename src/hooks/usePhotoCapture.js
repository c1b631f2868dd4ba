import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid';
import { useCallback } from 'react';

// Route params must be serializable, so the Camera screen receives an id instead of a callback.
const resolverByRequestId = new Map();

export function resolveCaptureRequest(requestId, photo) {
  resolverByRequestId.get(requestId)?.(photo);
  resolverByRequestId.delete(requestId);
}

/** Returns `capturePhoto({jobId, equipmentId, kind})`, which opens the camera for one photo and resolves it, or null. */
export function usePhotoCapture() {
  const navigation = useNavigation();
  return useCallback(
    ({ jobId, equipmentId, kind }) =>
      new Promise(resolve => {
        const requestId = nanoid();
        resolverByRequestId.set(requestId, resolve);
        navigation.navigate('Camera', { jobId, equipmentId, kind, requestId });
      }),
    [navigation],
  );
}
