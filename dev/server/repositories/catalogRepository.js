export const createMemoryCatalogRepository = () => ({});
