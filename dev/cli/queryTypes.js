/** The CLI's query types: the fields of each, and the call into the app that answers it. */
import * as v from "valibot";
import { findDepartures } from "../../src/schedule/departures.js";
import { findNearestStops } from "../../src/schedule/nearestStops.js";
import { findServiceSpans } from "../../src/schedule/serviceSpans.js";
import { searchStops } from "../../src/schedule/stopSearch.js";
import { ITINERARY_QUERY_TYPE } from "./itineraryQueryType.js";
import { DAY_FIELD, INSTANT_FIELD, LAT_FIELD, LON_FIELD, MODE_FIELD } from "./queryFields.js";

export const QUERY_TYPES = {
  departures: {
    fields: {
      stopId: v.string(),
      mode: MODE_FIELD,
      departAfter: INSTANT_FIELD,
      lineId: v.nullish(v.string()),
    },
    findResults: (schedule, query) =>
      findDepartures(schedule, query).map((departure) => ({
        departureAt: departure.departureAt,
        lineId: departure.line.id,
        tripId: departure.tripId,
        headsign: departure.headsign,
        isApproximate: departure.isApproximate,
        isFirst: departure.isFirst,
        isLast: departure.isLast,
      })),
  },
  serviceSpans: {
    fields: { stopId: v.string(), mode: MODE_FIELD, date: DAY_FIELD },
    findResults: (schedule, { stopId, mode, date }) =>
      findServiceSpans(schedule, { stopId, mode, serviceDay: date }).map(({ line, firstAt, lastAt }) => ({
        lineId: line.id,
        firstAt,
        lastAt,
      })),
  },
  nearestStops: {
    fields: { lat: LAT_FIELD, lon: LON_FIELD, mode: MODE_FIELD, date: DAY_FIELD },
    findResults: (schedule, { lat, lon, mode, date }) =>
      findNearestStops(schedule, { position: { lat, lon }, mode, day: date }).map(({ stop, distanceM }) => ({
        stopId: stop.id,
        name: stop.name,
        distanceM,
      })),
  },
  searchStops: {
    fields: { searchText: v.string(), mode: MODE_FIELD, date: DAY_FIELD },
    findResults: (schedule, { searchText, mode, date }) =>
      searchStops(schedule, { searchText, mode, day: date }).map((stop) => ({
        stopId: stop.id,
        name: stop.name,
      })),
  },
  itineraries: ITINERARY_QUERY_TYPE,
};
