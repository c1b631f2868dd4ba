import { sql } from 'kysely';

export async function up(database) {
  await sql`
    create extension if not exists vector;

    create table manuals (
      id text collate "C" primary key,
      title text not null,
      manufacturer text not null,
      manufacturer_key text not null,
      model_patterns text[] not null,
      status text not null,
      failure_reason text,
      attempt_count integer not null,
      page_count integer not null,
      processed_page_count integer not null,
      unreadable_pages integer[] not null,
      file_key text not null,
      file_hash text not null unique,
      file_bytes integer not null,
      index_version integer not null,
      index_format integer,
      index_complete boolean not null,
      embedding_model text,
      archived_at timestamptz,
      created_at timestamptz not null
    );
    create index manuals_newest on manuals (created_at, id);
    create index manuals_by_manufacturer on manuals (manufacturer_key);

    create table manual_pages (
      manual_id text collate "C" not null references manuals,
      page integer not null,
      width real not null,
      height real not null,
      label text,
      bookmarks jsonb not null,
      lines jsonb not null,
      text_status text not null,
      primary key (manual_id, page)
    );

    create table manual_chunks (
      manual_id text collate "C" not null references manuals,
      id integer not null,
      index_version integer not null,
      page integer not null,
      text text not null,
      embedding halfvec,
      embedding_model text,
      primary key (manual_id, id)
    );
    -- Inline vectors make the exact scan of one manual several times faster.
    alter table manual_chunks alter column embedding set storage main;

    -- The serialized lexical index, which the API searches and tablets download.
    create table manual_indexes (
      manual_id text collate "C" primary key references manuals,
      content text not null
    );

    create table manual_requests (
      id text collate "C" primary key,
      model_key text not null unique,
      manufacturer text not null,
      model text not null,
      requester_ids text[] not null,
      created_at timestamptz not null
    );

    create table worker_heartbeats (
      pool_id text primary key,
      seen_at timestamptz not null
    );
  `.execute(database);
}
