/** Set on every API response. A response without it comes from a proxy or a captive portal. */
export const API_RESPONSE_HEADER = 'x-sightglass-request-id';

/** Carries a tablet's pull cursor on its queued writes. A server that was restored since then refuses them with 412. */
export const SYNC_CURSOR_HEADER = 'x-sightglass-cursor';
