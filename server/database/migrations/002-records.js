import { sql } from 'kysely';

export async function up(database) {
  await sql`
    create extension if not exists pg_trgm;
    create extension if not exists btree_gin;

    create table change_counters (
      owner_id text primary key references users,
      version bigint not null
    );

    -- Jobs and their child records. A row whose data is null is a tombstone.
    create table records (
      owner_id text not null references users,
      collection text not null,
      id text collate "C" not null,
      job_id text not null,
      version bigint not null,
      created_at timestamptz not null,
      data jsonb,
      search_text text generated always as (data ->> 'searchText') stored,
      primary key (owner_id, collection, id)
    );
    create unique index records_changes on records (owner_id, version);
    create index records_by_job on records (owner_id, job_id, collection, created_at, id);
    create index records_newest_jobs on records (owner_id, created_at, id) where collection = 'jobs';
    create index records_job_search on records using gin (owner_id, search_text gin_trgm_ops)
      with (fastupdate = off) where collection = 'jobs';

    create table idempotency_keys (
      owner_id text not null references users,
      job_id text not null,
      key text not null,
      primary key (owner_id, job_id, key)
    );
  `.execute(database);
}
