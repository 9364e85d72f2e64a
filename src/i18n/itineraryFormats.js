/** An itinerary as riders read and hear it. `t` is the translator of their language. */
import {
  getApproximateFlags,
  getClockDurationSec,
  getMissedReason,
  listTransitLegs,
} from "../schedule/itineraryDetails.js";
import { MS_PER_SECOND } from "../utils/calendarDays.js";
import { getLocalDay } from "../utils/timeZones.js";
import { formatCatalogName } from "./catalogFormats.js";
import { describeTime, formatLineTitle } from "./lineFormats.js";
import { formatCountdown, formatDuration, formatRelativeDate, formatShortDate } from "./timeFormats.js";
import { formatDistance, formatList } from "./valueFormats.js";

/** `endpoint` is a result of `resolveEndpoint`. */
export function formatEndpointName(t, endpoint) {
  if (endpoint.stop) return endpoint.name;
  return endpoint.name === null ? t("planner.myLocation") : formatCatalogName(t, endpoint.name);
}

export function formatWalkDuration(t, { departureAt, arrivalAt }) {
  return formatDuration(t, (arrivalAt - departureAt) / MS_PER_SECOND);
}

export function formatClockDuration(t, { departureAt, arrivalAt }) {
  return formatDuration(t, Math.max(getClockDurationSec(departureAt, arrivalAt), 1));
}

function formatLeaveStatus(t, itinerary, nowAt) {
  const missedReason = getMissedReason(itinerary, nowAt);
  if (missedReason) return t(`planner.missed.${missedReason}`);
  if (formatCountdown(t, itinerary.departureAt, nowAt) === null) return null;
  return t("planner.leaveIn", { count: getClockDurationSec(nowAt, itinerary.departureAt) / 60 });
}

/** Returns the departure's date unless it is today, and the arrival's unless it is the same. */
function formatDates(t, timezone, { departureAt, arrivalAt }, nowAt) {
  const [currentDay, departureDay, arrivalDay] = [nowAt, departureAt, arrivalAt].map((at) =>
    getLocalDay(timezone, at),
  );
  return [
    departureDay !== currentDay && formatRelativeDate(t, departureDay, currentDay),
    arrivalDay !== departureDay && t("planner.arrivesOn", { date: formatShortDate(t, arrivalDay) }),
  ].filter(Boolean);
}

/** Returns `{ duration, status, dates, details, label }`. `label` is the whole summary for a screen reader. */
export function describeItinerary({ t, isMetric }, schedule, itinerary, nowAt) {
  const { timezone } = schedule.feed;
  const { departureAt, arrivalAt, transferCount, walkDistanceM } = itinerary;
  const { isDepartureApproximate, isArrivalApproximate } = getApproximateFlags(schedule, itinerary);
  const lineNames = listTransitLegs(itinerary).map((leg) => formatLineTitle(t, leg.line));
  const hasRide = lineNames.length > 0;
  const duration = formatClockDuration(t, itinerary);
  const status = formatLeaveStatus(t, itinerary, nowAt);
  const dates = formatDates(t, timezone, itinerary, nowAt);
  const details = [
    hasRide ? t("planner.transfers", { count: transferCount }) : t("planner.walkOnly"),
    walkDistanceM > 0 &&
      t(hasRide ? "planner.walkTotal" : "planner.straightLine", {
        distance: formatDistance(t, walkDistanceM, isMetric),
      }),
  ];
  const times = t("planner.times", {
    departure: describeTime(t, timezone, { at: departureAt, isApproximate: isDepartureApproximate }),
    arrival: describeTime(t, timezone, { at: arrivalAt, isApproximate: isArrivalApproximate }),
  });
  const label = formatList(t, [times, ...dates, duration, ...lineNames, ...details, status]);
  return { duration, status, dates, details, label };
}
