export const createPartOperations = () => ({});
