/**
 * The two directions of a search. A search multiplies every time and stop position by its direction, so that in both
 * directions these signed values grow along a ride and the smaller one is the better one.
 */

export const FORWARD = 1;
export const BACKWARD = -1;
