/**
 * The trip planner: combines the standard search, the extended search and the direct walk into one plan.
 *
 * A request is `{ origin, destination, modes, timing, at, walkingSpeedMps }`, with endpoints from `resolveEndpoint`.
 * `timing` is "departAfter", "arriveBy" or "firstTrips", which starts at the day's first trip after `at`.
 * A plan is `{ walkItinerary, mainItineraries, moreItineraries, fallbackItinerary }`.
 */
import { DEFAULT_WALKING_SPEED_MPS } from "../config/walking.js";
import { EXTENDED_SEARCH, POSITION_WALK_M, STANDARD_SEARCH } from "../routing/searchPresets.js";
import { listTransitLegs } from "../schedule/itineraryDetails.js";
import { listServiceDays } from "../schedule/serviceDays.js";
import { MS_PER_MINUTE, MS_PER_SECOND } from "../utils/calendarDays.js";
import { getDistanceM, getWalkDurationSec } from "../utils/geo.js";
import { getLocalDay } from "../utils/timeZones.js";
import { resolveEndpoint } from "./plannerEndpoints.js";
import { findRequestProblem } from "./plannerProblems.js";
import { getTimeSavingMs, runSearch } from "./plannerSearch.js";

const MAIN_ITINERARY_LIMIT = 5;
const MORE_ITINERARY_LIMIT = 3;
const MAX_DIRECT_WALK_M = 1500;
/** All boardings of an itinerary must lie in one window, so consecutive windows overlap by half. */
const WINDOW_STEP_MS = (EXTENDED_SEARCH.windowSec * MS_PER_SECOND) / 2;

const EMPTY_PLAN = { walkItinerary: null, mainItineraries: [], moreItineraries: [], fallbackItinerary: null };

function hasPositionEndpoint({ origin, destination }) {
  return !origin.stop || !destination.stop;
}

function getExtendedPreset(request) {
  return hasPositionEndpoint(request)
    ? { ...EXTENDED_SEARCH, endpointWalkM: POSITION_WALK_M }
    : EXTENDED_SEARCH;
}

function getWalkTimes({ timing, at }, durationMs) {
  const departureAt = timing === "arriveBy" ? at - durationMs : at;
  return { departureAt, arrivalAt: departureAt + durationMs };
}

/** Returns the direct walk as an itinerary if it is short enough and faster than all of `itineraries`, else null. */
function findWalkItinerary(request, itineraries) {
  const { origin, destination, walkingSpeedMps } = request;
  const distanceM = getDistanceM(origin.position, destination.position);
  if (distanceM > MAX_DIRECT_WALK_M) return null;
  const durationMs = getWalkDurationSec(distanceM, walkingSpeedMps) * MS_PER_SECOND;
  const exactTimes = getWalkTimes(request, durationMs);
  if (itineraries.some((itinerary) => getTimeSavingMs(request, exactTimes, itinerary) <= 0)) return null;
  // Whole minutes make the displayed times agree with the displayed duration.
  const times = getWalkTimes(request, Math.ceil(durationMs / MS_PER_MINUTE) * MS_PER_MINUTE);
  const leg = { type: "walk", fromStop: origin.stop, toStop: destination.stop, ...times, distanceM };
  return { ...times, transferCount: 0, walkDistanceM: distanceM, legs: [leg] };
}

function createPlan(request, mainItineraries, moreItineraries = []) {
  const walkItinerary = findWalkItinerary(request, [...mainItineraries, ...moreItineraries]);
  return { ...EMPTY_PLAN, walkItinerary, mainItineraries, moreItineraries };
}

function findMoreItineraries(schedule, request, [baseline]) {
  return runSearch(schedule, request, { preset: EXTENDED_SEARCH, limit: MORE_ITINERARY_LIMIT, baseline });
}

/**
 * Searches the windows of the request's day from `firstWindowIndex` on, backward for "arriveBy", and returns the first
 * itinerary found, or null. The extended search is empty only if the standard one is, so it stands for both.
 */
function* searchDayWindows(schedule, request, firstWindowIndex) {
  const { timezone } = schedule.feed;
  const day = getLocalDay(timezone, request.at);
  const isBackward = request.timing === "arriveBy";
  const isWindowInDay = (at) =>
    isBackward
      ? getLocalDay(timezone, at) === day
      : listServiceDays(schedule, at, at).some((serviceDay) => serviceDay <= day);
  const isItineraryInDay = (itinerary) =>
    isBackward
      ? getLocalDay(timezone, itinerary.arrivalAt) === day
      : listTransitLegs(itinerary)[0].serviceDay <= day;

  const stepMs = isBackward ? -WINDOW_STEP_MS : WINDOW_STEP_MS;
  for (let at = request.at + firstWindowIndex * stepMs; isWindowInDay(at); at += stepMs) {
    yield EMPTY_PLAN;
    const [itinerary] = runSearch(
      schedule,
      { ...request, at },
      { preset: getExtendedPreset(request), limit: 1 },
    );
    if (itinerary) return isItineraryInDay(itinerary) ? itinerary : null;
  }
  return null;
}

function* searchFirstTrips(schedule, request) {
  const firstItinerary = yield* searchDayWindows(schedule, request, 0);
  if (!firstItinerary) return createPlan(request, []);
  return yield* searchPlan(schedule, { ...request, timing: "departAfter", at: firstItinerary.departureAt });
}

/** Yields the partial plan between searches and returns the complete one. `findRequestProblem` must give null. */
export function* searchPlan(schedule, request) {
  if (request.timing === "firstTrips") return yield* searchFirstTrips(schedule, request);

  const mainPreset = hasPositionEndpoint(request) ? getExtendedPreset(request) : STANDARD_SEARCH;
  const mainItineraries = runSearch(schedule, request, { preset: mainPreset, limit: MAIN_ITINERARY_LIMIT });
  let plan = createPlan(request, mainItineraries);
  if (mainPreset === STANDARD_SEARCH) {
    // Without a ride to compare it with, the walk is not yet known to be faster.
    yield mainItineraries.length > 0 ? plan : EMPTY_PLAN;
    plan = createPlan(request, mainItineraries, findMoreItineraries(schedule, request, mainItineraries));
  }
  if (getFirstItinerary(plan)) return plan;
  return { ...EMPTY_PLAN, fallbackItinerary: yield* searchDayWindows(schedule, request, 1) };
}

/** Returns the itinerary that the Route tab lists first, or null for an empty plan. */
function getFirstItinerary(plan) {
  return plan.walkItinerary ?? plan.mainItineraries[0] ?? plan.moreItineraries[0] ?? plan.fallbackItinerary;
}

/** Runs `searchPlan` synchronously, to its end or to the first partial plan that `isSufficient` accepts. */
export function findPlan(schedule, request, isSufficient = () => false) {
  const search = searchPlan(schedule, request);
  for (;;) {
    const { value: plan, done } = search.next();
    if (done || isSufficient(plan)) return plan;
  }
}

/**
 * Returns the itinerary that the Route tab would list first for the endpoints `from` and `to`, or null. It may be a
 * single walk leg. The current location gives null without `currentPosition`.
 */
export function findNextItinerary(schedule, query) {
  const { systemId, from, to, modes, departAfter, currentPosition } = query;
  const { walkingSpeedMps = DEFAULT_WALKING_SPEED_MPS } = query;
  const origin = resolveEndpoint(schedule, systemId, from, currentPosition);
  const destination = resolveEndpoint(schedule, systemId, to, currentPosition);
  if (!origin?.position || !destination?.position) return null;
  const request = { origin, destination, modes, timing: "departAfter", at: departAfter, walkingSpeedMps };
  if (findRequestProblem(schedule, request)) return null;
  const startsWithRide = (plan) => !plan.walkItinerary && plan.mainItineraries.length > 0;
  return getFirstItinerary(findPlan(schedule, request, startsWithRide));
}
