export function createMemoryCatalogRepository() {
  let parts = [];
  const getPrimaryKey = part => `${part.mpnKey}\n${part.supplierKey}`;
  const sortByKey = valueByKey =>
    [...valueByKey.keys()].sort().map(key => valueByKey.get(key));

  return {
    listPartsByKey: async mpnKey =>
      parts.filter(part => part.mpnKey === mpnKey),

    searchParts: async (terms, limit) =>
      parts
        .filter(part => terms.every(term => part.searchText.includes(term)))
        .slice(0, limit),

    async listSuppliers() {
      const supplierByKey = new Map();
      for (const { supplierKey, supplier, priceDate } of parts) {
        const {
          name = supplier,
          partCount = 0,
          importedAt = priceDate,
        } = supplierByKey.get(supplierKey) ?? {};
        supplierByKey.set(supplierKey, {
          name: supplier < name ? supplier : name,
          partCount: partCount + 1,
          importedAt: priceDate > importedAt ? priceDate : importedAt,
        });
      }
      return sortByKey(supplierByKey);
    },

    async writeParts({ removedSupplierKeys, batches, priceDate }) {
      const partByKey = new Map(
        parts
          .filter(part => !removedSupplierKeys.includes(part.supplierKey))
          .map(part => [getPrimaryKey(part), part]),
      );
      for (const part of [...batches].flatMap(batch => JSON.parse(batch))) {
        const stored = partByKey.get(getPrimaryKey(part));
        const { description, manufacturer, searchText } =
          !part.description && stored?.description ? stored : part;
        partByKey.set(getPrimaryKey(part), {
          ...part,
          description,
          manufacturer,
          searchText,
          priceDate,
        });
      }
      parts = sortByKey(partByKey);
    },
  };
}
