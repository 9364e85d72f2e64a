/** The limits and defaults of the arrival alarm. */

export const MIN_LEAD_MIN = 1;
export const MAX_LEAD_MIN = 30;
export const DEFAULT_LEAD_MIN = 5;

/** Long enough for the rider to lock the phone first. */
export const TEST_ALARM_DELAY_SEC = 10;
