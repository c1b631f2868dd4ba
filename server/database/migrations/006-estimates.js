import { sql } from 'kysely';

export async function up(database) {
  await sql`
    -- The highest sequence that was handed out or used, per user and year.
    create table estimate_counters (
      owner_id text not null references users,
      year integer not null,
      last_sequence integer not null,
      primary key (owner_id, year)
    );

    create unique index records_estimate_numbers on records (owner_id, (data ->> 'number'))
      where collection = 'estimates';
  `.execute(database);
}
