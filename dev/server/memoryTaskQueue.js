import pLimit from 'p-limit';
import { startMaintenanceLoop } from '../../server/tasks/maintenanceLoop.js';

/** Runs tasks in this process, without retries. Tasks are dropped while no worker runs. */
export function createMemoryTaskQueue(logger) {
  const unfinishedJobs = new Map();
  const runnersByTask = new Map();
  return {
    async enqueue(taskName, payload, { jobKey = Symbol(taskName) } = {}) {
      if (runnersByTask.has(taskName) && !unfinishedJobs.has(jobKey)) {
        const job = runnersByTask
          .get(taskName)(payload)
          .catch(error => logger.error({ err: error, taskName }, 'task failed'))
          .finally(() => unfinishedJobs.delete(jobKey));
        unfinishedJobs.set(jobKey, job);
      }
    },
    startWorker({ pools, runMaintenance }) {
      const controller = new AbortController();
      for (const { concurrency, tasks } of pools) {
        const limitConcurrency = pLimit(concurrency);
        Object.entries(tasks).forEach(([taskName, task]) =>
          runnersByTask.set(taskName, payload =>
            limitConcurrency(task, payload, { abortSignal: controller.signal }),
          ),
        );
      }
      const stopMaintenance = startMaintenanceLoop(logger, runMaintenance);
      return {
        async stop() {
          runnersByTask.clear();
          controller.abort();
          await Promise.all([stopMaintenance(), ...unfinishedJobs.values()]);
        },
      };
    },
  };
}
