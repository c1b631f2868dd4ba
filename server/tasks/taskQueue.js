import { sql } from 'kysely';

const HEARTBEAT_EXPIRY = sql`now() - interval '30 seconds'`;

export const createTaskQueue = database => ({
  /** Adds a graphile-worker job, unless one with the same `jobKey` is waiting or running. */
  async enqueue(taskName, payload, { jobKey = null } = {}) {
    await sql`
      select graphile_worker.add_job(
        ${taskName}, ${JSON.stringify(payload)}::json, job_key => ${jobKey}, job_key_mode => 'unsafe_dedupe'
      )
    `.execute(database);
  },

  async saveHeartbeats(poolIds) {
    await sql`
      insert into worker_heartbeats select unnest(${poolIds}::text[]), now()
      on conflict (pool_id) do update set seen_at = excluded.seen_at
    `.execute(database);
  },

  /**
   * Releases the jobs of pools without a recent heartbeat; graphile-worker alone would keep them locked for four hours.
   * After a PostgreSQL restart, live pools get one expiry period to report again.
   */
  async unlockAbandonedJobs() {
    await sql`delete from worker_heartbeats where seen_at < ${HEARTBEAT_EXPIRY}`.execute(
      database,
    );
    await sql`
      select graphile_worker.force_unlock_workers(array_agg(locked_by))
      from graphile_worker.jobs
      where locked_at < ${HEARTBEAT_EXPIRY}
        and pg_postmaster_start_time() < ${HEARTBEAT_EXPIRY}
        and locked_by not in (select pool_id from worker_heartbeats)
    `.execute(database);
  },
});
