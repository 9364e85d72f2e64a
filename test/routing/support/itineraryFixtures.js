/** Short forms for the stops, queries and results of the routing tests. */
import { DateTime } from "luxon";
import { findItineraries } from "../../../src/routing/findItineraries.js";
import { METERS_PER_DEGREE } from "../../../src/utils/geo.js";
import { parseLocalTime } from "../../support/feedBuilder.js";

/** From A to Z on Monday, 2027-01-11, at 07:00. */
const DEFAULT_QUERY = {
  fromStopId: "A",
  toStopId: "Z",
  modes: ["bus"],
  departAfter: parseLocalTime("07:00"),
};

/** Returns the position `northM` meters north of a point that is far from the feed builder's default stops. */
export function createPosition(northM) {
  return { lat: 21 + northM / METERS_PER_DEGREE, lon: -157 };
}

export function createStop(id, northM, parentId) {
  return { id, parentId, ...createPosition(northM) };
}

export function runQuery(schedule, queryChanges = {}) {
  return findItineraries(schedule, { ...DEFAULT_QUERY, ...queryChanges });
}

function formatTime(schedule, at) {
  const dateTime = DateTime.fromMillis(at, { zone: schedule.feed.timezone });
  return dateTime.toFormat(dateTime.second === 0 ? "HH:mm" : "HH:mm:ss");
}

/** Returns `[departure, arrival, transferCount]` for each itinerary. */
export function findTriples(schedule, queryChanges) {
  return runQuery(schedule, queryChanges).map(({ departureAt, arrivalAt, transferCount }) => [
    formatTime(schedule, departureAt),
    formatTime(schedule, arrivalAt),
    transferCount,
  ]);
}

/** Returns the legs of the first itinerary, each as `"T1: A 08:00, B 08:10"` or `"walk: B 08:10, C 08:12"`. */
export function findLegs(schedule, queryChanges) {
  const formatCall = (stop, at) => `${stop?.id ?? "position"} ${formatTime(schedule, at)}`;
  return runQuery(schedule, queryChanges)[0].legs.map((leg) => {
    const label = leg.type === "walk" ? "walk" : schedule.trips.ids[leg.tripIndex];
    return `${label}: ${formatCall(leg.fromStop, leg.departureAt)}, ${formatCall(leg.toStop, leg.arrivalAt)}`;
  });
}
