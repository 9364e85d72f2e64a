/** Parses a GTFS-realtime feed of alerts. */
import { getMode } from "../gtfs/readLines.js";
import { MS_PER_SECOND } from "../utils/calendarDays.js";
import { isWebUrl } from "../utils/urls.js";
import { assertMaxLength, createAdvisory, createUnrecognizedError } from "./advisoryRecords.js";
import { decodeMessage } from "./protobuf.js";

// The fields of gtfs-realtime.proto that the app reads.
const TRANSLATION = { 1: { name: "text", type: "string" }, 2: { name: "language", type: "string" } };
const TRANSLATED_STRING = { 1: { name: "translations", type: TRANSLATION, isRepeated: true } };
const TIME_RANGE = { 1: { name: "startSec", type: "varint" }, 2: { name: "endSec", type: "varint" } };
const TRIP_DESCRIPTOR = {
  1: { name: "tripId", type: "string" },
  5: { name: "lineId", type: "string" },
  6: { name: "directionId", type: "varint" },
};
const ENTITY_SELECTOR = {
  2: { name: "lineId", type: "string" },
  3: { name: "routeType", type: "varint" },
  4: { name: "trip", type: TRIP_DESCRIPTOR },
  5: { name: "stopId", type: "string" },
  6: { name: "directionId", type: "varint" },
};
const ALERT = {
  1: { name: "periods", type: TIME_RANGE, isRepeated: true },
  5: { name: "selectors", type: ENTITY_SELECTOR, isRepeated: true },
  8: { name: "url", type: TRANSLATED_STRING },
  10: { name: "header", type: TRANSLATED_STRING },
  11: { name: "description", type: TRANSLATED_STRING },
};
const FEED_ENTITY = {
  1: { name: "id", type: "string" },
  2: { name: "isDeleted", type: "varint" },
  5: { name: "alert", type: ALERT },
};
const FEED_HEADER = { 1: { name: "version", type: "string" }, 2: { name: "incrementality", type: "varint" } };
const FEED_MESSAGE = {
  1: { name: "header", type: FEED_HEADER },
  2: { name: "entities", type: FEED_ENTITY, isRepeated: true },
};

const FULL_DATASET = 0;
const MAX_ENTITY_COUNT = 2000;
/** The start of the year 9999. */
const MAX_TIMESTAMP_SEC = 253_370_764_800;

/** Producers also write an open bound as 0 or as the largest integer. */
function parseBound(timestampSec) {
  return timestampSec > 0 && timestampSec < MAX_TIMESTAMP_SEC ? timestampSec * MS_PER_SECOND : null;
}

function parseTranslations({ translations = [] } = {}) {
  return translations
    .map(({ text = "", language = "" }) => ({
      language: language.split(/[-_]/)[0].toLowerCase(),
      text: text.replace(/\r\n?/g, "\n").trim(),
    }))
    .filter(({ text }) => text !== "");
}

function parseSelector({ trip, routeType, ...fields }) {
  return { ...trip, ...fields, ...(routeType !== undefined && { mode: getMode(routeType) }) };
}

function createAlert({ id, alert }, fetchedAt) {
  const title = parseTranslations(alert.header);
  const periods = (alert.periods ?? [])
    .map(({ startSec, endSec }) => ({ startAt: parseBound(startSec), endAt: parseBound(endSec) }))
    .sort((left, right) => left.startAt - right.startAt);
  return createAdvisory({
    // The title keeps two alerts distinct when a producer repeats an id.
    key: `${id}\n${title[0]?.text}`,
    title,
    body: parseTranslations(alert.description),
    url: parseTranslations(alert.url).find(({ text }) => isWebUrl(text))?.text ?? "",
    // An alert has no publication time, so its date is that of its first period.
    publishedAt: periods[0]?.startAt ?? null,
    fetchedAt,
    periods,
    selectors: (alert.selectors ?? []).map(parseSelector),
  });
}

function decodeFeed(bytes, url) {
  try {
    return decodeMessage(bytes, FEED_MESSAGE);
  } catch (error) {
    throw createUnrecognizedError(`${url} is not a FeedMessage: ${error.message}`, error);
  }
}

/** Returns the advisories of a complete alert feed. Throws UNRECOGNIZED_RESPONSE for any other `bytes`. */
export function parseRealtimeAlerts(bytes, { url, fetchedAt }) {
  const { header: { version = "", incrementality = FULL_DATASET } = {}, entities = [] } = decodeFeed(
    bytes,
    url,
  );
  if (!/^\d/.test(version) || incrementality !== FULL_DATASET) {
    throw createUnrecognizedError(`${url} has version "${version}" and incrementality ${incrementality}`);
  }
  assertMaxLength("entities", entities, MAX_ENTITY_COUNT);
  const currentEntities = entities.filter(({ isDeleted }) => !isDeleted);
  const alertEntities = currentEntities.filter(({ alert }) => alert);
  if (alertEntities.length === 0 && currentEntities.length > 0) {
    throw createUnrecognizedError(`${url} has no alert among ${currentEntities.length} entities`);
  }
  return alertEntities.map((entity) => createAlert(entity, fetchedAt));
}
