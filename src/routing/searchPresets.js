/** The parameters of the itinerary searches that the app runs. */

export const STANDARD_SEARCH = { maxTransfers: 1, endpointWalkM: 0, windowSec: 10_800 };
export const EXTENDED_SEARCH = { maxTransfers: 3, endpointWalkM: 400, windowSec: 21_600 };

/** The `endpointWalkM` of a search in which an endpoint is a position. */
export const POSITION_WALK_M = 800;
