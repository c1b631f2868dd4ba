export const createHttpAiProvider = () => ({});
