import { defineNativeModule, emitNativeEvent, isIos } from './nativeModule.js';

const answerByPermission = new Map();

export const system = {
  isConnected: true,
  isScreenKeptOn: false,
  allowsAccess: true,
  coordinates: { latitude: 47.6, longitude: -122.3 },
};

const getNetworkState = () => ({
  type: system.isConnected ? 'wifi' : 'none',
  isConnected: system.isConnected,
});

export function setIsConnected(isConnected) {
  system.isConnected = isConnected;
  emitNativeEvent('netInfo.networkStatusDidChange', getNetworkState());
}

defineNativeModule('RNCNetInfo', {
  configure() {},
  getCurrentState: async () => getNetworkState(),
});

defineNativeModule('ReactNativeKCKeepAwake', {
  activate: () => Object.assign(system, { isScreenKeptOn: true }),
  deactivate: () => Object.assign(system, { isScreenKeptOn: false }),
});

defineNativeModule('RNCGeolocation', {
  setConfiguration() {},
  getCurrentPosition: (options, onPosition, onError) =>
    system.allowsAccess
      ? onPosition({ coords: system.coordinates, timestamp: Date.now() })
      : onError({ code: 1, message: 'Location permission was not granted.' }),
});

/** 'denied' means that a prompt is possible. Android reports 'blocked' only as the result of a request. */
function checkPermission(permission) {
  const answer = answerByPermission.get(permission);
  return answer === 'granted' || (answer && isIos) ? answer : 'denied';
}

function requestPermission(permission) {
  const answer = system.allowsAccess ? 'granted' : 'blocked';
  answerByPermission.set(permission, answer);
  return answer;
}

const mapPermissions = getResult => async permissions =>
  Object.fromEntries(permissions.map(name => [name, getResult(name)]));

defineNativeModule('RNPermissions', {
  check: async permission => checkPermission(permission),
  request: async permission => requestPermission(permission),
  checkMultiple: mapPermissions(checkPermission),
  requestMultiple: mapPermissions(requestPermission),
});
