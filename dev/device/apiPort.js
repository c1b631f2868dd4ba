/** A debug build reaches the API at this port of the computer that runs Metro. */
export const DEVICE_API_PORT = 4000;
