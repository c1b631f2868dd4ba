export const FINDING_SCREENS = [];
