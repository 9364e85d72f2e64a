/** Reads agency.txt and feed_info.txt. */
import { IANAZone } from "luxon";
import { parseDay } from "../utils/calendarDays.js";
import { compareText } from "../utils/textOrder.js";
import { compareIds, isBlankRow, parseWebUrl } from "./cellValues.js";
import { createValueError } from "./importErrors.js";
import { readRecords } from "./readTable.js";

const AGENCY_TABLE = {
  fileName: "agency.txt",
  requiredColumns: ["agency_timezone"],
  optionalColumns: ["agency_id", "agency_name", "agency_url", "agency_fare_url"],
};
const FEED_INFO_TABLE = {
  fileName: "feed_info.txt",
  optionalColumns: ["feed_publisher_name", "feed_version", "feed_end_date"],
};

function createTimezoneError(value, row) {
  const { fileName } = AGENCY_TABLE;
  return createValueError("an IANA time zone", { fileName, row, column: "agency_timezone", value });
}

async function readAgencies(context) {
  const agencies = new Map();
  let timezone = null;
  await readRecords(context, AGENCY_TABLE, (record, row) => {
    if (timezone === null) {
      timezone = record.agency_timezone;
      if (!IANAZone.isValidZone(timezone)) throw createTimezoneError(timezone, row);
    }
    const key = record.agency_id || record.agency_name;
    if (agencies.has(key)) return;
    agencies.set(key, {
      id: record.agency_id,
      name: record.agency_name,
      url: parseWebUrl(record.agency_url),
      fareUrl: parseWebUrl(record.agency_fare_url),
    });
  });
  if (timezone === null) throw createTimezoneError("");
  const compareAgencies = (left, right) => compareIds(left, right) || compareText(left.name, right.name);
  return { timezone, agencies: await context.task.sortValues([...agencies.values()], compareAgencies) };
}

async function readFeedInfo(context) {
  let firstRecord = null;
  await readRecords(context, FEED_INFO_TABLE, (record) => {
    firstRecord ??= record;
  });
  // GTFS requires a publisher, so a row with none of the columns means that the header was not recognized.
  if (firstRecord && isBlankRow(Object.values(firstRecord))) {
    context.warnings.addWarning("INVALID_ROW", FEED_INFO_TABLE.fileName, "absent feed_publisher_name");
  }
  const endDate = firstRecord?.feed_end_date ?? "";
  const feedEndDay = parseDay(endDate);
  if (endDate !== "" && feedEndDay === null) {
    context.warnings.addWarning("INVALID_ROW", FEED_INFO_TABLE.fileName, `feed_end_date ${endDate}`);
  }
  return { version: firstRecord?.feed_version ?? "", feedEndDay };
}

/** Returns `{ timezone, agencies, version, feedEndDay }`. `feedEndDay` is null when the feed gives none. */
export async function readMetadata(context) {
  return { ...(await readAgencies(context)), ...(await readFeedInfo(context)) };
}
