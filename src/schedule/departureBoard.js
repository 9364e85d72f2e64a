/** The departures and service spans that the stop screen shows for one instant. */
import { MS_PER_MINUTE } from "../utils/calendarDays.js";
import { getLocalDay } from "../utils/timeZones.js";
import { findDepartures, findNextDeparture, listDepartureVisits } from "./departures.js";
import { isPatternListed } from "./listings.js";
import { findCurrentSpan, groupVisitsByLine } from "./serviceSpans.js";

/** A vehicle that runs late may still come this long after its scheduled time. */
const RECENT_WINDOW_MS = 10 * MS_PER_MINUTE;

function findEmptyReason(schedule, query) {
  const nextDeparture = findNextDeparture(schedule, query);
  if (nextDeparture) return { type: "laterService", departureAt: nextDeparture.departureAt };
  if (listDepartureVisits(schedule, { stopId: query.stopId, mode: query.mode }).length === 0) {
    return { type: "arrivalsOnly" };
  }
  const { timezone, validThroughDay } = schedule.feed;
  const hasEnded = getLocalDay(timezone, query.departAfter) > validThroughDay;
  return { type: hasEnded ? "scheduleEnded" : "noMoreService" };
}

function listLineSpans(schedule, { stopId, mode, lineId, at }) {
  const day = getLocalDay(schedule.feed.timezone, at);
  const lineGroups = groupVisitsByLine(schedule, listDepartureVisits(schedule, { stopId, mode }));
  return lineGroups.flatMap(({ line, visits }) => {
    const span = findCurrentSpan(schedule, visits, at);
    const isListed = visits.some(({ pattern }) => isPatternListed(schedule, pattern, day));
    return span || isListed || line.id === lineId ? [{ line, span }] : [];
  });
}

/**
 * Returns `{ departures, recentDepartures, span, lineSpans, emptyReason }` at the instant `at`. `lineId`
 * restricts all but `lineSpans` to one line. A `span` is null on a day without service, and `emptyReason` is
 * null unless `departures` is empty.
 */
export function buildDepartureBoard(schedule, { stopId, mode, lineId = null, at }) {
  const query = { stopId, mode, lineId, departAfter: at };
  const recentWindow = { departAfter: at - RECENT_WINDOW_MS, departBefore: at, limit: Infinity };
  const departures = findDepartures(schedule, query);
  return {
    departures,
    recentDepartures: findDepartures(schedule, { ...query, ...recentWindow }),
    span: findCurrentSpan(schedule, listDepartureVisits(schedule, query), at),
    lineSpans: listLineSpans(schedule, { stopId, mode, lineId, at }),
    emptyReason: departures.length === 0 ? findEmptyReason(schedule, query) : null,
  };
}
