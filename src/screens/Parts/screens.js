export const PART_SCREENS = [];
