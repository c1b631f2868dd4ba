export const createMemoryConnectionRepository = () => ({});
