/** Reads a schedule file, and verifies the checksum of every row that it returns. */
import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import polyline from "@mapbox/polyline";
import { AppError } from "../utils/AppError.js";
import { groupByKey } from "../utils/collections.js";
import { SCHEMA_VERSION, computeChecksum } from "./schema.js";
import { decodeSection } from "./sectionCodec.js";
import { assembleSchedule } from "./sections.js";

const SELECT_PARTS_SQL = "SELECT section, encoding, content, checksum FROM parts ORDER BY part_index";
const SELECT_SHAPES_SQL = `
  SELECT shape_index AS shapeIndex, content, checksum FROM shapes
  WHERE shape_index IN (SELECT value FROM json_each(?))`;

function createUnreadableError(cause) {
  return new AppError("SCHEDULE_UNREADABLE", `The schedule file is unreadable: ${cause.message}`, { cause });
}

function verifyChecksum(keys, { content, checksum }) {
  if (computeChecksum(keys, content) !== checksum) throw new Error(`checksum mismatch in row ${keys.join()}`);
}

/** A part's checksum covers its index, so a missing or reordered part fails too. */
function verifyParts(parts) {
  parts.forEach((part, partIndex) => verifyChecksum([partIndex, part.section, part.encoding], part));
}

/** Returns the schedule. An empty, truncated, corrupt or unknown-version file throws SCHEDULE_UNREADABLE. */
export async function readSchedule(connection) {
  try {
    const [{ user_version: version }] = await connection.getRows("PRAGMA user_version", []);
    if (version !== SCHEMA_VERSION) throw new Error(`user_version must be ${SCHEMA_VERSION}, got ${version}`);
    const parts = await connection.getRows(SELECT_PARTS_SQL, []);
    verifyParts(parts);
    const sections = groupByKey(parts, (part) => part.section);
    return assembleSchedule((name) => {
      if (!sections.has(name)) throw new Error(`section ${name} is absent`);
      return decodeSection(sections.get(name));
    });
  } catch (error) {
    throw createUnreadableError(error);
  }
}

/** Returns a Map from each of `shapeIndexes`, except -1, to its encoded polyline. */
export async function readEncodedShapes(connection, shapeIndexes) {
  const storedIndexes = [...new Set(shapeIndexes)].filter((shapeIndex) => shapeIndex >= 0);
  const shapes = new Map();
  if (storedIndexes.length === 0) return shapes;
  try {
    for (const row of await connection.getRows(SELECT_SHAPES_SQL, [JSON.stringify(storedIndexes)])) {
      verifyChecksum([row.shapeIndex], row);
      shapes.set(row.shapeIndex, utf8toStringLoose(row.content));
    }
    const absentIndex = storedIndexes.find((shapeIndex) => !shapes.has(shapeIndex));
    if (absentIndex !== undefined) throw new Error(`shape ${absentIndex} is absent`);
    return shapes;
  } catch (error) {
    throw createUnreadableError(error);
  }
}

/** Returns a Map from each of `shapeIndexes`, except -1, to its `[lat, lon]` points. */
export async function readShapes(connection, shapeIndexes) {
  const encodedShapes = await readEncodedShapes(connection, shapeIndexes);
  return new Map([...encodedShapes].map(([shapeIndex, text]) => [shapeIndex, polyline.decode(text)]));
}
