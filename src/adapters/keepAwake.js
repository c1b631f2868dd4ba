import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export const keepAwake = {
  /** Keeps the screen on until the returned function is called. */
  acquireLock() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
