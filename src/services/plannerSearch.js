/** One list of a plan: the itinerary search under the planner's limits on walking and on time saved. */
import { findItineraries } from "../routing/findItineraries.js";
import { MS_PER_MINUTE } from "../utils/calendarDays.js";
import { getDistanceM } from "../utils/geo.js";

/** The limit of the second attempt of a search whose first results included unacceptable ones. */
const RETRY_ITINERARY_LIMIT = 15;
const MIN_TIME_SAVING_MS = 5 * MS_PER_MINUTE;

/** Returns how much sooner `itinerary` arrives than `baseline` or, for "arriveBy", how much later it leaves. */
export function getTimeSavingMs({ timing }, itinerary, baseline) {
  return timing === "arriveBy"
    ? itinerary.departureAt - baseline.departureAt
    : baseline.arrivalAt - itinerary.arrivalAt;
}

/**
 * From the opposite curb, the standard search often rides away and transfers to the very trip that stops across the
 * street. Crossing the street then saves no time, so a saved transfer counts as an improvement too.
 */
function isImprovement(request, itinerary, baseline) {
  const minSavingMs = itinerary.transferCount < baseline.transferCount ? 0 : MIN_TIME_SAVING_MS;
  return getTimeSavingMs(request, itinerary, baseline) >= minSavingMs;
}

function isWeaklyDominated(itinerary, other) {
  return (
    other.departureAt >= itinerary.departureAt &&
    other.arrivalAt <= itinerary.arrivalAt &&
    other.transferCount <= itinerary.transferCount
  );
}

/** Returns `optima` and those of `candidates` that none of them dominates or equals, in result order. */
function mergeItineraries(request, optima, candidates) {
  return optima
    .concat(
      candidates.filter((candidate) => !optima.some((optimum) => isWeaklyDominated(candidate, optimum))),
    )
    .sort((left, right) => getTimeSavingMs(request, right, left) || left.transferCount - right.transferCount);
}

/** A landmark lies exactly at a stop, which gives a walk of 0 m. */
function removeEmptyWalks(itinerary) {
  return { ...itinerary, legs: itinerary.legs.filter((leg) => leg.type !== "walk" || leg.distanceM > 0) };
}

function createQuery({ origin, destination, modes, timing, at, walkingSpeedMps }) {
  return {
    ...(origin.stop ? { fromStopId: origin.stop.id } : { fromPosition: origin.position }),
    ...(destination.stop ? { toStopId: destination.stop.id } : { toPosition: destination.position }),
    ...(timing === "arriveBy" ? { arriveBy: at } : { departAfter: at }),
    modes,
    walkingSpeedMps,
  };
}

/** Returns up to `limit` itineraries that walk no farther than the direct walk, and improve on any `baseline`. */
export function runSearch(schedule, request, { preset, limit, baseline }) {
  const query = { ...createQuery(request), ...preset, limit };
  const directDistanceM = getDistanceM(request.origin.position, request.destination.position);
  const isWithinWalkLimit = (itinerary) => itinerary.walkDistanceM <= directDistanceM;
  const isBetter = (itinerary) => !baseline || isImprovement(request, itinerary, baseline);
  const isAcceptable = (itinerary) => isWithinWalkLimit(itinerary) && isBetter(itinerary);

  let optima = findItineraries(schedule, query);
  // Results are in time order, so at best a further one has the last one's time and no transfer.
  const mayHaveMore = optima.length === limit && isBetter({ ...optima.at(-1), transferCount: 0 });
  if (mayHaveMore && !optima.every(isAcceptable)) {
    optima = findItineraries(schedule, { ...query, limit: RETRY_ITINERARY_LIMIT });
  }
  // Walking is not a criterion of the search, so an optimum that walks too far can dominate acceptable itineraries.
  const shortWalkCandidates = optima.filter(isBetter).every(isWithinWalkLimit)
    ? []
    : findItineraries(schedule, {
        ...query,
        endpointWalkM: Math.min(preset.endpointWalkM, directDistanceM / 2),
      });
  return mergeItineraries(request, optima.filter(isAcceptable), shortWalkCandidates.filter(isAcceptable))
    .slice(0, limit)
    .map(removeEmptyWalks);
}
