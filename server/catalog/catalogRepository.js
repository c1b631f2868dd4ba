export const createCatalogRepository = () => ({});
