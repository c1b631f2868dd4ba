import { sql } from 'kysely';
import { buildContainsPattern } from '../database/likePattern.js';

// A row without a description is a price update, which keeps the stored text.
const assignIfDescribed = column =>
  sql`${sql.ref(column)} = case when excluded.description = '' and catalog_parts.description != ''
    then ${sql.ref(`catalog_parts.${column}`)} else ${sql.ref(`excluded.${column}`)} end`;

const upsertBatch = (batch, priceDate) => sql`
  insert into catalog_parts (
    mpn_key, supplier_key, mpn, manufacturer, description, supplier, price, stock, search_text, price_date
  )
  select part.*, ${priceDate}::timestamptz from json_to_recordset(${batch}::json) as part (
    "mpnKey" text, "supplierKey" text, mpn text, manufacturer text, description text,
    supplier text, price numeric, stock integer, "searchText" text
  )
  on conflict (mpn_key, supplier_key) do update set
    mpn = excluded.mpn, supplier = excluded.supplier,
    price = excluded.price, stock = excluded.stock, price_date = excluded.price_date,
    ${sql.join(['description', 'manufacturer', 'search_text'].map(assignIfDescribed))}
`;

export function createCatalogRepository(database) {
  const selectParts = () =>
    database
      .selectFrom('catalogParts')
      .select([
        'mpn',
        'manufacturer',
        'description',
        'supplier',
        sql`price::float8`.as('price'),
        'stock',
        'priceDate',
      ])
      .orderBy('mpnKey')
      .orderBy('supplierKey');

  return {
    listPartsByKey: mpnKey =>
      selectParts().where('mpnKey', '=', mpnKey).execute(),

    searchParts: (terms, limit) =>
      selectParts()
        .where(builder =>
          builder.and(
            terms.map(term =>
              builder('searchText', 'like', buildContainsPattern(term)),
            ),
          ),
        )
        .limit(limit)
        .execute(),

    listSuppliers: () =>
      database
        .selectFrom('catalogParts')
        .select(({ fn }) => [
          sql`min(supplier collate "C")`.as('name'),
          fn.countAll().as('partCount'),
          fn.max('priceDate').as('importedAt'),
        ])
        .groupBy('supplierKey')
        .orderBy('supplierKey')
        .execute(),

    /**
     * Deletes the parts of `removedSupplierKeys`, then adds or updates the parts in `batches`, in one transaction.
     *
     * @param {Iterable<string>} batches JSON arrays, which only the database parses
     */
    writeParts: ({ removedSupplierKeys, batches, priceDate }) =>
      database.transaction().execute(async transaction => {
        // Writers exclude each other, so that two imports cannot deadlock. Readers see the previous list meanwhile.
        await sql`lock table catalog_parts in share row exclusive mode`.execute(
          transaction,
        );
        await transaction
          .deleteFrom('catalogParts')
          .where(sql`supplier_key = any(${removedSupplierKeys})`)
          .execute();
        for (const batch of batches) {
          await upsertBatch(batch, priceDate).execute(transaction);
        }
      }),
  };
}
