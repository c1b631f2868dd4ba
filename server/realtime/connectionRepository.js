export const createConnectionRepository = () => ({});
