import { sql } from 'kysely';

export async function up(database) {
  await sql`
    create table catalog_parts (
      mpn_key text collate "C" not null,
      supplier_key text collate "C" not null,
      mpn text not null,
      manufacturer text not null,
      description text not null,
      supplier text not null,
      price numeric not null,
      stock integer,
      search_text text not null,
      price_date timestamptz not null,
      primary key (mpn_key, supplier_key)
    );
    create index catalog_parts_by_supplier on catalog_parts (supplier_key);
    create index catalog_parts_search on catalog_parts using gin (search_text gin_trgm_ops);
  `.execute(database);
}
