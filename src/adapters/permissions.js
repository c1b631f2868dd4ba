import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

const PERMISSIONS_BY_NAME = Platform.select({
  ios: {
    camera: [IOS.CAMERA],
    microphone: [IOS.MICROPHONE],
    location: [IOS.LOCATION_WHEN_IN_USE],
  },
  android: {
    camera: [ANDROID.CAMERA],
    microphone: [ANDROID.RECORD_AUDIO],
    // Android 12 and later ignore a request for the precise location alone.
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  },
});

/** `RESULTS.DENIED` means that the system may still prompt. */
function toStatus(resultByPermission) {
  const results = Object.values(resultByPermission);
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return results.includes(RESULTS.DENIED) ? 'unknown' : 'denied';
}

export const permissions = {
  getStatus: async name =>
    toStatus(await checkMultiple(PERMISSIONS_BY_NAME[name])),
  /** Resolves whether access was granted. */
  requestAccess: async name =>
    toStatus(await requestMultiple(PERMISSIONS_BY_NAME[name])) === 'granted',
  openSettings: () => openSettings('application'),
};
