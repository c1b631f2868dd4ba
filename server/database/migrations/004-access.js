import { sql } from 'kysely';

export async function up(database) {
  await sql`
    create table passkeys (
      id text primary key,
      user_id text not null references users,
      public_key bytea not null,
      counter bigint not null,
      created_at timestamptz not null
    );
    create index on passkeys (user_id);

    create table challenges (
      challenge text primary key,
      purpose text not null check (purpose in ('signIn', 'registration', 'deviceCode')),
      subject text,
      expires_at timestamptz not null
    );
    create index on challenges (expires_at);

    create table invitations (
      id text collate "C" primary key,
      kind text not null check (kind in ('initial', 'recovery', 'device')),
      user_id text not null references users,
      email text not null,
      name text not null,
      role text check (role in ('technician', 'admin')),
      code_hash text not null unique,
      created_by text references users,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      accepted_at timestamptz
    );
    create unique index on invitations (user_id, kind) where accepted_at is null;

    create table access_requests (
      id text collate "C" primary key,
      name text not null,
      email text not null unique,
      company text not null,
      trade text not null,
      note text,
      status text not null check (status in ('pending', 'approved', 'declined')),
      created_at timestamptz not null,
      decided_by text references users
    );
    create index on access_requests (status, created_at, id);

    create table audit_events (
      id text collate "C" primary key,
      action text not null,
      actor jsonb,
      target jsonb not null,
      created_at timestamptz not null
    );
    create index on audit_events (created_at, id);

    create table company_details (
      scope text primary key,
      revision text not null,
      fields jsonb not null
    );

    create table settings_writes (
      user_id text not null references users,
      idempotency_key text not null,
      primary key (user_id, idempotency_key)
    );
  `.execute(database);
}
