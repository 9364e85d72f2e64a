/** The CLI's `itineraries` query type. */
import * as v from "valibot";
import { findItineraries } from "../../src/routing/findItineraries.js";
import { ITINERARY_QUERY_FIELDS } from "../../src/routing/itineraryQuery.js";
import { INSTANT_FIELD } from "./queryFields.js";

function serializeLeg(schedule, leg) {
  const commonFields = {
    type: leg.type,
    fromStopId: leg.fromStop?.id ?? null,
    toStopId: leg.toStop?.id ?? null,
    departureAt: leg.departureAt,
    arrivalAt: leg.arrivalAt,
  };
  if (leg.type === "walk") return { ...commonFields, distanceM: leg.distanceM };
  return {
    ...commonFields,
    lineId: leg.line.id,
    tripId: schedule.trips.ids[leg.tripIndex],
    isContinuation: leg.isContinuation,
  };
}

export const ITINERARY_QUERY_TYPE = {
  fields: {
    ...ITINERARY_QUERY_FIELDS,
    departAfter: v.nullish(INSTANT_FIELD),
    arriveBy: v.nullish(INSTANT_FIELD),
  },
  findResults: (schedule, query) =>
    findItineraries(schedule, query).map((itinerary) => ({
      ...itinerary,
      legs: itinerary.legs.map((leg) => serializeLeg(schedule, leg)),
    })),
};
