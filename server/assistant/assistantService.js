export const createAssistantService = () => ({});
