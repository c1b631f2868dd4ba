export const readAiConfig = () => ({});
