export const keepAwake = {
  acquireLock() {
    // A browser refuses the lock in a hidden tab and on low battery.
    const pendingLock = navigator.wakeLock.request('screen').catch(() => null);
    return () => {
      pendingLock.then(lock => lock?.release());
    };
  },
};
