export const createRetrievalService = () => ({
  retrievePassages: async () => [],
});
