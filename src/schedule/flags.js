/** Bit flags of the schedule model. */

/** Bits of `pattern.stopFlags`. */
export const STOP_FLAGS = { noPickup: 1, noDropOff: 2, interpolated: 4 };

/** Bits of `trips.flags`. `headwayBased` marks a frequency trip without `exact_times` 1. */
export const TRIP_FLAGS = { headwayBased: 1 };
