export const createMemoryEstimateNumberRepository = () => ({});
