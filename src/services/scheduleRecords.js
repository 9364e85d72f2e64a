/** The record and the name of a schedule file. The name holds what the file itself lacks to rebuild its record. */
import { v4 as createUuid } from "uuid";

const MAX_RECORDED_AGENCY_COUNT = 50;
const FILE_NAME_PATTERN = /^(.+)_(\d+)_(\d+)_[\da-f-]{36}\.db$/;

/** `systemId` is a catalog id or a generated one, and never text from a feed or a rider. */
export function createScheduleFileName({ systemId, activationDay, installedAt }) {
  return `${systemId}_${activationDay}_${installedAt}_${createUuid()}.db`;
}

/** Returns `{ fileName, systemId, activationDay, installedAt }`, or null for any other name. */
export function parseScheduleFileName(fileName) {
  const match = FILE_NAME_PATTERN.exec(fileName);
  return (
    match && { fileName, systemId: match[1], activationDay: Number(match[2]), installedAt: Number(match[3]) }
  );
}

/** Returns the fields of a record that come from `schedule.feed`. */
export function describeFeed({ version, contentHash, timezone, agencies, warnings, ...days }) {
  return {
    feedVersion: version,
    contentHash,
    timezone,
    firstServiceDay: days.firstServiceDay,
    lastServiceDay: days.lastServiceDay,
    validThroughDay: days.validThroughDay,
    agencyNames: agencies.slice(0, MAX_RECORDED_AGENCY_COUNT).map((agency) => agency.name),
    warnings: warnings.map(({ code, count }) => ({ code, count })),
  };
}
