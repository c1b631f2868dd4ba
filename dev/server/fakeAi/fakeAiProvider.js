export const createFakeAiProvider = () => ({});
