import Geolocation from '@react-native-community/geolocation';

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  enableBackgroundLocationUpdates: false,
});

export const geolocation = {
  getPosition: options =>
    new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(resolve, reject, options),
    ),
};
