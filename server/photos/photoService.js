export const createPhotoService = () => ({});
