import { sql } from 'kysely';

export async function up(database) {
  await sql`
    create table realtime_connections (
      user_id text primary key references users on delete cascade,
      connection_id text not null,
      session_id text not null,
      started_at timestamptz not null
    );
  `.execute(database);
}
