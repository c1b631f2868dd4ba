/** Set on every API response. A response without it comes from a proxy or a captive portal. */
export const API_RESPONSE_HEADER = 'x-sightglass-request-id';
