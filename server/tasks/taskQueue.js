import { sql } from 'kysely';

/** Enqueues graphile-worker jobs. A pending job with the same `jobKey` is replaced. */
export const createTaskQueue = database => ({
  async enqueue(taskName, payload, { jobKey = null } = {}) {
    await sql`select graphile_worker.add_job(${taskName}, ${JSON.stringify(payload)}::json, job_key => ${jobKey})`.execute(
      database,
    );
  },
});
