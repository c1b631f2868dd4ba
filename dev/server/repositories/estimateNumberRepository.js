export function createMemoryEstimateNumberRepository() {
  const lastSequenceByKey = new Map();
  return {
    async advanceCounter(ownerId, { year, afterSequence, count }) {
      const key = `${ownerId}/${year}`;
      const lastSequence =
        Math.max(lastSequenceByKey.get(key) ?? 0, afterSequence) + count;
      lastSequenceByKey.set(key, lastSequence);
      return lastSequence;
    },

    isNumberUsed: async (ownerId, number, transaction) =>
      (await transaction.list('estimates')).some(
        estimate => estimate.number === number,
      ),
  };
}
