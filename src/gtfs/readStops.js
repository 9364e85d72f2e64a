/** Reads stops.txt. */
import { parseCoordinate, parseWebUrl } from "./cellValues.js";
import { readEntities } from "./readTable.js";

const STOP_TABLE = {
  fileName: "stops.txt",
  idColumn: "stop_id",
  requiredColumns: ["stop_id", "stop_name", "stop_lat", "stop_lon"],
  optionalColumns: ["stop_code", "stop_url", "parent_station"],
};

/** Returns a Map from id to stop. `rowIndex` is a stop's index among the Map's values. */
export function readStops(context) {
  return readEntities(context, STOP_TABLE, (record, rowIndex) => {
    const lat = parseCoordinate(record.stop_lat, 90);
    const lon = parseCoordinate(record.stop_lon, 180);
    return {
      rowIndex,
      id: record.stop_id,
      code: record.stop_code,
      name: record.stop_name,
      lat,
      lon,
      hasCoordinates: !Number.isNaN(lat) && !Number.isNaN(lon),
      url: parseWebUrl(record.stop_url),
      parentId: record.parent_station,
    };
  });
}
