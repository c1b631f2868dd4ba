import { sql } from 'kysely';

export async function up(database) {
  await sql`
    -- Unlogged: a counter needs no disk flush, and losing it in a crash is harmless.
    create unlogged table rate_limits (
      key text primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
