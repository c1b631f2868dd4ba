export function createMemoryRateLimitRepository() {
  const counters = new Map();
  const isCurrent = counter => counter?.expiryTime > Date.now();
  return {
    async countRequest(key, windowMs) {
      if (!isCurrent(counters.get(key))) {
        counters.set(key, {
          requestCount: 0,
          expiryTime: Date.now() + windowMs,
        });
      }
      const counter = counters.get(key);
      return {
        requestCount: ++counter.requestCount,
        remainingMs: counter.expiryTime - Date.now(),
      };
    },

    async deleteExpired() {
      counters.forEach(
        (counter, key) => isCurrent(counter) || counters.delete(key),
      );
    },
  };
}
