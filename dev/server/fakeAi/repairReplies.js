export const createRepairReplies = () => ({});
