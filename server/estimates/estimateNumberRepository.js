export const createEstimateNumberRepository = () => ({});
