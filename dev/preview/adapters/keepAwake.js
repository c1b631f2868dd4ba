export const keepAwake = {};
