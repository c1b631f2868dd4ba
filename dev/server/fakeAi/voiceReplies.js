export const createVoiceReplies = () => ({});
