/** Background tasks by name. */
export const createTaskList = () => ({});
