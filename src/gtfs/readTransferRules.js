/** Reads the rows of transfers.txt that restrict a transfer between two stops. */
import { readRecords } from "./readTable.js";

const SCOPE_COLUMNS = ["from_route_id", "to_route_id", "from_trip_id", "to_trip_id"];
const TRANSFER_TABLE = {
  fileName: "transfers.txt",
  requiredColumns: ["transfer_type"],
  optionalColumns: ["from_stop_id", "to_stop_id", "min_transfer_time", ...SCOPE_COLUMNS],
};

const MINIMUM_TIME_TYPE = 2;
const FORBIDDEN_TYPE = 3;

function reportMalformedCell(context, record, column) {
  context.warnings.addWarning("INVALID_ROW", TRANSFER_TABLE.fileName, `${column} ${record[column]}`);
}

function compareRules(left, right) {
  return left.fromStopIndex - right.fromStopIndex || left.toStopIndex - right.toStopIndex;
}

/** Returns `schedule.transferRules`: one rule, the strictest, for each ordered pair of stored stops. */
export async function readTransferRules(context, stopIndexesById) {
  const rules = new Map();
  await readRecords(context, TRANSFER_TABLE, (record) => {
    const transferType = Number(record.transfer_type);
    if (Number.isNaN(transferType)) reportMalformedCell(context, record, "transfer_type");
    const isForbidden = transferType === FORBIDDEN_TYPE;
    if (!isForbidden && transferType !== MINIMUM_TIME_TYPE) return;
    if (SCOPE_COLUMNS.some((column) => record[column] !== "")) return;
    const fromStopIndex = stopIndexesById.get(record.from_stop_id);
    const toStopIndex = stopIndexesById.get(record.to_stop_id);
    if (fromStopIndex === undefined || toStopIndex === undefined) return;

    const minDurationSec = isForbidden ? 0 : Math.ceil(Number(record.min_transfer_time));
    if (!Number.isFinite(minDurationSec)) {
      reportMalformedCell(context, record, "min_transfer_time");
      return;
    }
    const key = `${fromStopIndex} ${toStopIndex}`;
    if (!rules.has(key)) rules.set(key, { fromStopIndex, toStopIndex, isForbidden, minDurationSec: 0 });
    const rule = rules.get(key);
    rule.isForbidden ||= isForbidden;
    rule.minDurationSec = Math.max(rule.minDurationSec, minDurationSec);
  });
  return context.task.sortValues([...rules.values()], compareRules);
}
