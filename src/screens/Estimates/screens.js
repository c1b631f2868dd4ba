export const ESTIMATE_SCREENS = [];
