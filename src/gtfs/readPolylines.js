/** Reads shapes.txt into encoded polylines. */
import polyline from "@mapbox/polyline";
import { compareText } from "../utils/textOrder.js";
import { copyText, isBlankRow, parseCoordinate, parseNumber } from "./cellValues.js";
import { createGroupedRows } from "./groupedRows.js";
import { readTable } from "./readTable.js";

// No column is required, because a fault in the map's geometry must not cost a rider the schedule.
const SHAPE_TABLE = {
  fileName: "shapes.txt",
  optionalColumns: ["shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence"],
  rowLimitName: "maxShapePointCount",
};

// The precision of an encoded polyline, about 1 m.
const UNITS_PER_DEGREE = 1e5;

async function readPoints(context, shapeIds) {
  const groupIndexes = new Map(shapeIds.map((shapeId, groupIndex) => [shapeId, groupIndex]));
  const points = createGroupedRows(shapeIds.length, context.rowPages);

  function skipRow(cells, value) {
    if (!isBlankRow(cells)) context.warnings.addWarning("INVALID_ROW", SHAPE_TABLE.fileName, value);
  }

  await readTable(context, SHAPE_TABLE, (columns) => {
    const absentColumn = SHAPE_TABLE.optionalColumns.find((name) => columns[name] < 0);
    if (absentColumn) return (cells) => skipRow(cells, `absent ${absentColumn}`);
    return (cells) => {
      const shapeId = cells[columns.shape_id];
      const groupIndex = groupIndexes.get(shapeId) ?? groupIndexes.get(shapeId.trim());
      if (groupIndex === undefined) return;
      const lat = Math.round(parseCoordinate(cells[columns.shape_pt_lat], 90) * UNITS_PER_DEGREE);
      const lon = Math.round(parseCoordinate(cells[columns.shape_pt_lon], 180) * UNITS_PER_DEGREE);
      const sequence = parseNumber(cells[columns.shape_pt_sequence]);
      if (Number.isNaN(lat + lon) || !points.appendRow(groupIndex, sequence, lat, lon, 0, 0)) {
        skipRow(cells, shapeIds[groupIndex]);
      }
    };
  });
  return points;
}

/** `pairs` is reused between calls. V8 may allocate new pairs in the old generation, which raises the peak RSS. */
function encodePoints([lats, lons], pointCount, pairs) {
  while (pairs.length < pointCount) pairs.push([0, 0]);
  for (let index = 0; index < pointCount; index++) {
    const pair = pairs[index];
    pair[0] = lats[index];
    pair[1] = lons[index];
  }
  // The values are already scaled, so the precision is 0.
  const text = polyline.encode(pairs.slice(0, pointCount), 0);
  // The copy is flat. In V8 the encoder's result is a tree of concatenations many times its size.
  return copyText(text);
}

async function listShapeIds(task, trips) {
  const shapeIds = new Set();
  await task.visitValues(trips, (trip) => {
    if (trip.service && trip.shapeId !== "") shapeIds.add(trip.shapeId);
  });
  return task.sortValues([...shapeIds], compareText);
}

/** Returns a Map from id to encoded polyline for the shapes of running trips that have two or more points. */
export async function readPolylines(context, tripsById) {
  const shapeIds = await listShapeIds(context.task, tripsById.values());
  const points = await readPoints(context, shapeIds);
  const polylinesById = new Map();
  const pairs = [];
  await context.task.visitValues(shapeIds, (shapeId, groupIndex) => {
    const { rowCount: pointCount, columns } = points.loadGroup(groupIndex);
    if (pointCount >= 2) polylinesById.set(shapeId, encodePoints(columns, pointCount, pairs));
  });
  return polylinesById;
}

/** Returns `{ shapes, shapeIndexesById }` for the polylines that the stored `trips` use, sorted by id. */
export async function indexShapes(task, trips, polylinesById) {
  const shapeIds = (await listShapeIds(task, trips)).filter((shapeId) => polylinesById.has(shapeId));
  return {
    shapes: shapeIds.map((shapeId) => polylinesById.get(shapeId)),
    shapeIndexesById: new Map(shapeIds.map((shapeId, index) => [shapeId, index])),
  };
}
