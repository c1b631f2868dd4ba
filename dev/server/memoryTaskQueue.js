import pLimit from 'p-limit';

/** Runs tasks in this process, without retries. */
export function createMemoryTaskQueue(logger) {
  const runTask = pLimit(2);
  const runningTasks = new Set();
  let tasks;
  return {
    async enqueue(taskName, payload) {
      const task = runTask(() => tasks?.[taskName](payload))
        .catch(error => logger.error({ err: error, taskName }, 'task failed'))
        .finally(() => runningTasks.delete(task));
      runningTasks.add(task);
    },
    startWorker(taskList) {
      tasks = taskList;
      return {
        async stop() {
          tasks = undefined;
          await Promise.all(runningTasks);
        },
      };
    },
  };
}
