import { sql } from 'kysely';

export async function up(database) {
  await sql`
    create table users (
      id text primary key,
      auth_subject text not null unique,
      name text not null,
      email text not null unique,
      role text not null check (role in ('technician', 'admin')),
      status text not null check (status in ('invited', 'active', 'suspended')),
      labor_rate double precision not null,
      tax_rate double precision not null check (tax_rate between 0 and 30),
      currency char(3) not null,
      parts_markup double precision not null,
      is_voice_enabled boolean not null,
      theme text not null,
      created_at timestamptz not null
    );

    create table sessions (
      token_hash text primary key,
      user_id text not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);
  `.execute(database);
}
