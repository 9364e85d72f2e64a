/** The few departures that summarize a stop or a line in a list, however far ahead they are. */
import { buildDepartureBoard } from "./departureBoard.js";
import {
  findDepartures,
  findNextDeparture,
  getDepartureRootStop,
  listDayDepartures,
  listFirstDepartureVisits,
} from "./departures.js";
import { listLineDirections } from "./lineDirections.js";
import { findEarliestRunningDay, findNextServiceDay, getServiceDayStart } from "./serviceDays.js";

/**
 * Returns `{ departures, emptyReason }`: up to `limit` departures of the next 24 hours, else the first later one.
 * With no departure, `emptyReason` is "arrivalsOnly", "scheduleEnded" or "noMoreService"; otherwise it is null.
 */
export function findNextStopDepartures(schedule, { stopId, mode, lineId = null, at, limit }) {
  const query = { stopId, mode, lineId, departAfter: at, limit };
  const departures = findDepartures(schedule, query);
  if (departures.length > 0) return { departures, emptyReason: null };
  const laterDeparture = findNextDeparture(schedule, query);
  if (laterDeparture) return { departures: [laterDeparture], emptyReason: null };
  return {
    departures,
    emptyReason: buildDepartureBoard(schedule, { stopId, mode, lineId, at }).emptyReason.type,
  };
}

function findNextTripStart(schedule, direction, at) {
  const originVisits = listFirstDepartureVisits(direction.patterns);
  const patterns = originVisits.map((visit) => visit.pattern);

  let tripStart = null;
  const isBeforeTripStart = (otherAt) => tripStart === null || otherAt < tripStart.departureAt;
  let serviceDay = findNextServiceDay(schedule, patterns, findEarliestRunningDay(schedule, at));
  // Service days overlap, so a later day can have an earlier trip.
  while (serviceDay !== null && isBeforeTripStart(getServiceDayStart(schedule, serviceDay))) {
    const departure = listDayDepartures(schedule, originVisits, serviceDay).find(
      ({ departureAt }) => departureAt >= at,
    );
    if (departure && isBeforeTripStart(departure.departureAt)) tripStart = departure;
    serviceDay = findNextServiceDay(schedule, patterns, serviceDay + 1);
  }
  return tripStart;
}

/** Returns, for each direction of `line`, the departure of the next trip from its first stop, `originStop`. */
export function findNextLineDepartures(schedule, { line, at }) {
  return listLineDirections(schedule, line).flatMap((direction) => {
    const departure = findNextTripStart(schedule, direction, at);
    return departure ? [{ ...departure, originStop: getDepartureRootStop(schedule, departure) }] : [];
  });
}
