export const geolocation = {};
