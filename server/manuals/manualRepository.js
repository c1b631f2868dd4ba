export const createManualRepository = () => ({});
