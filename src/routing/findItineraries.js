/** The itinerary search. docs/routing.md gives its rules and its method. */
import { MS_PER_SECOND } from "../utils/calendarDays.js";
import { buildItinerary } from "./buildItinerary.js";
import { BACKWARD, FORWARD } from "./directions.js";
import { parseItineraryQuery } from "./itineraryQuery.js";
import { getNetwork } from "./network.js";
import { findParetoOptima } from "./paretoSearch.js";
import { UNREACHED } from "./raptor.js";
import { selectPath } from "./selectPath.js";
import { getTransferTable } from "./transfers.js";
import { listEndpointWalks } from "./walks.js";

const UNLIMITED_SEC = UNREACHED / 2;

/** Returns the query as a search in each direction. Their limits are signed network times. */
function createSearches(schedule, query) {
  const { origin, destination, departAfter, arriveBy, endpointWalkM, walkingSpeedMps } = query;
  const windowMs = query.windowSec * MS_PER_SECOND;
  const windowStartAt = departAfter ?? arriveBy - windowMs;
  const windowEndAt = arriveBy ?? departAfter + windowMs;
  const network = getNetwork(schedule, query.modes, windowStartAt, windowEndAt);
  const windowStartSec = Math.ceil((windowStartAt - network.startAt) / MS_PER_SECOND);
  const windowEndSec = Math.floor((windowEndAt - network.startAt) / MS_PER_SECOND);
  const originWalks = listEndpointWalks(schedule, origin, endpointWalkM, walkingSpeedMps);
  const destinationWalks = listEndpointWalks(schedule, destination, endpointWalkM, walkingSpeedMps);
  // The end of the window limits boardings: the entries of a forward search and the exits of a backward one.
  return {
    forwardSearch: {
      network,
      direction: FORWARD,
      transferTable: getTransferTable(schedule, FORWARD, walkingSpeedMps),
      sourceWalks: originWalks,
      targetWalks: destinationWalks,
      maxEntrySec: windowEndSec,
      minExitSec: -UNLIMITED_SEC,
      maxTargetSec: arriveBy === null ? UNLIMITED_SEC : windowEndSec,
    },
    backwardSearch: {
      network,
      direction: BACKWARD,
      transferTable: getTransferTable(schedule, BACKWARD, walkingSpeedMps),
      sourceWalks: destinationWalks,
      targetWalks: originWalks,
      maxEntrySec: UNLIMITED_SEC,
      minExitSec: -windowEndSec,
      maxTargetSec: -windowStartSec,
    },
  };
}

/**
 * Returns up to `limit` Pareto-optimal itineraries, each `{ departureAt, arrivalAt, transferCount, walkDistanceM,
 * legs }`: by arrival for `departAfter`, and by descending departure for `arriveBy`. Throws INVALID_QUERY.
 */
export function findItineraries(schedule, input) {
  const query = parseItineraryQuery(schedule, input);
  const { forwardSearch, backwardSearch } = createSearches(schedule, query);
  const limits = { maxRideCount: query.maxTransfers + 1, limit: query.limit };
  const optima =
    query.arriveBy === null
      ? findParetoOptima(forwardSearch, backwardSearch, limits)
      : findParetoOptima(backwardSearch, forwardSearch, limits);
  return optima.map((optimum) => buildItinerary(schedule, query, selectPath(forwardSearch, optimum)));
}
