/** Encodes the sample disruptions as a GTFS-realtime FeedMessage. */
import { DateTime } from "luxon";
import { PbfWriter } from "pbf";
import { SAMPLE_DISRUPTIONS } from "../sample/advisories.js";
import { SAMPLE_TIMEZONE } from "../sample/feed.js";
import { SAMPLE_LINES } from "../sample/lines.js";

// Field numbers of gtfs-realtime.proto.
const FEED_MESSAGE = { header: 1, entity: 2 };
const FEED_HEADER = { version: 1, timestamp: 3 };
const FEED_ENTITY = { id: 1, alert: 5 };
const ALERT = { activePeriod: 1, informedEntity: 5, headerText: 10, descriptionText: 11 };
const TIME_RANGE = { start: 1 };
const ENTITY_SELECTOR = { agencyId: 1, routeId: 2, stopId: 5 };
const TRANSLATED_STRING = { translation: 1 };
const TRANSLATION = { text: 1, language: 2 };

/** `fields` is `[[fieldNumber, value]]`. An array value holds the fields of a nested message. */
function writeFields(fields, writer) {
  for (const [fieldNumber, value] of fields) {
    if (Array.isArray(value)) writer.writeMessage(fieldNumber, writeFields, value);
    else if (typeof value === "string") writer.writeStringField(fieldNumber, value);
    else writer.writeVarintField(fieldNumber, value);
  }
}

export function encodeFields(fields) {
  const writer = new PbfWriter();
  writeFields(fields, writer);
  return writer.finish();
}

function getPublishedTimestamp({ publishedTime }) {
  return DateTime.fromISO(publishedTime, { zone: SAMPLE_TIMEZONE }).toSeconds();
}

function buildTranslatedString(text) {
  const translation = [
    [TRANSLATION.text, text],
    [TRANSLATION.language, "en"],
  ];
  return [[TRANSLATED_STRING.translation, translation]];
}

function listSelectorFields({ lineNames, stopCodes }) {
  const lines = SAMPLE_LINES.filter(({ shortName }) => lineNames.includes(shortName));
  const fields = [
    ...lines.map(({ id }) => [ENTITY_SELECTOR.routeId, id]),
    ...stopCodes.map((stopCode) => [ENTITY_SELECTOR.stopId, stopCode]),
  ];
  return fields.length > 0 ? fields : [[ENTITY_SELECTOR.agencyId, "sample"]];
}

function buildEntity(disruption, disruptionIndex) {
  const alert = [
    [ALERT.activePeriod, [[TIME_RANGE.start, getPublishedTimestamp(disruption)]]],
    ...listSelectorFields(disruption).map((field) => [ALERT.informedEntity, [field]]),
    [ALERT.headerText, buildTranslatedString(disruption.title)],
    [ALERT.descriptionText, buildTranslatedString(disruption.description)],
  ];
  return [
    [FEED_ENTITY.id, `sample-${disruptionIndex + 1}`],
    [FEED_ENTITY.alert, alert],
  ];
}

export function encodeRealtimeAlerts() {
  const header = [
    [FEED_HEADER.version, "2.0"],
    [FEED_HEADER.timestamp, Math.max(...SAMPLE_DISRUPTIONS.map(getPublishedTimestamp))],
  ];
  const entities = SAMPLE_DISRUPTIONS.map(buildEntity).map((entity) => [FEED_MESSAGE.entity, entity]);
  return encodeFields([[FEED_MESSAGE.header, header], ...entities]);
}
