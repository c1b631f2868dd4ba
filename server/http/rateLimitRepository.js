import { sql } from 'kysely';

/** Fixed-window request counters. They use the database's clock, on which all API processes agree. */
export const createRateLimitRepository = database => ({
  /** Counts one request for `key`. Resolves `{requestCount, remainingMs}` of the current window. */
  async countRequest(key, windowMs) {
    const { rows } = await sql`
      insert into rate_limits as stored values (${key}, 1, now() + ${windowMs} * interval '1 millisecond')
      on conflict (key) do update set
        request_count = case when stored.expires_at > now() then stored.request_count + 1 else 1 end,
        expires_at = case when stored.expires_at > now() then stored.expires_at else excluded.expires_at end
      returning request_count, (extract(epoch from expires_at - now()) * 1000)::integer as remaining_ms
    `.execute(database);
    return rows[0];
  },

  async deleteExpired() {
    await sql`delete from rate_limits where expires_at <= now()`.execute(
      database,
    );
  },
});
