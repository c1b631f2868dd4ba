export const createPartReplies = () => ({});
