import { useCallback, useEffect, useRef } from 'react';
import { useAdapters } from '../context/AdaptersContext.js';
import { useWorkspace } from '../context/WorkspaceContext.jsx';
import { storePhoto } from '../sync/photoFiles.js';
import { usePermission } from './usePermission.js';

const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 120_000,
  timeout: 30_000,
};

/**
 * Returns `savePhoto(capture, {jobId, equipmentId, kind})`, where `capture` is the result of the camera's `takePhoto()`.
 * With location permission the position is requested on mount; a photo taken before it arrives receives it afterwards.
 */
export function useSavePhoto() {
  const workspace = useWorkspace();
  const { geolocation } = useAdapters();
  const isLocationGranted = usePermission('location').status === 'granted';
  const lookupRef = useRef({});

  useEffect(() => {
    const lookup = {};
    lookupRef.current = lookup;
    if (isLocationGranted) {
      lookup.completion = geolocation.getPosition(POSITION_OPTIONS).then(
        ({ coords }) =>
          (lookup.position = { lat: coords.latitude, lng: coords.longitude }),
        () => null,
      );
    }
  }, [geolocation, isLocationGranted]);

  return useCallback(
    async (capture, fields) => {
      const { position, completion } = lookupRef.current;
      const photo = await storePhoto(workspace, capture, {
        ...fields,
        ...position,
      });
      if (!position) {
        const { patchRecord } = workspace.syncEngine.writes;
        completion
          ?.then(patch => patch && patchRecord('photos', photo.id, patch))
          // Coordinates are optional, and the photo may have been deleted meanwhile.
          .catch(() => {});
      }
      return photo;
    },
    [workspace],
  );
}
