export const createRepairOperations = () => ({});
