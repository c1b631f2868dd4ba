export const PHOTO_SCREENS = [];
