export const createMemoryManualRepository = () => ({});
