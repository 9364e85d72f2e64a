/** Timeouts of network and device requests. */

/** A download fails after this long in the foreground without a new byte. */
export const STALL_TIMEOUT_MS = 30_000;

/** The wait for a location fix. */
export const LOCATION_TIMEOUT_MS = 10_000;
