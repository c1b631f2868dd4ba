// Each double follows the native source of the installed library, whose own JavaScript runs on top of it.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isIos ? '26.0' : 36);

/** Registers a native module, or extends the one that React Native's Jest preset defines. */
export function defineNativeModule(name, methods) {
  NativeModules[name] ??= { addListener() {}, removeListeners() {} };
  Object.assign(NativeModules[name], methods);
}

export const emitNativeEvent = (name, body) =>
  DeviceEventEmitter.emit(name, body);

export const createNativeError = code =>
  Object.assign(new Error(code), { code });
