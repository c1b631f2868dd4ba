import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The system has one flag for the whole app.
let lockCount = 0;

export const keepAwake = {
  /** Keeps the screen on until the returned function is called. */
  acquireLock() {
    lockCount++;
    activateKeepAwake();
    return () => {
      if (--lockCount === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
