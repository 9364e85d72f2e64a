/** Loads the shapes of an open schedule as map geometry. */
import { listLandmarks } from "../config/landmarks.js";
import { createNetworkBuilder, listNetworkShapes } from "../maps/networkGeometry.js";
import { buildRidePath } from "../maps/ridePath.js";
import { getSchedulePath, readScheduleShapes } from "./scheduleFile.service.js";

/** Each read returns to the event loop, so a small batch keeps the screen responsive while a network loads. */
const SHAPES_PER_READ = 6;

export async function loadNetwork(context, { systemId, schedule, fileName }, { mode, day }) {
  const entries = listNetworkShapes(schedule, { mode, day });
  const builder = createNetworkBuilder(schedule, { mode, day, landmarks: listLandmarks(systemId) });
  for (let startIndex = 0; startIndex < entries.length; startIndex += SHAPES_PER_READ) {
    const batch = entries.slice(startIndex, startIndex + SHAPES_PER_READ);
    const shapeIndexes = batch.map((entry) => entry.shapeIndex);
    const shapes = await readScheduleShapes(context, getSchedulePath(fileName), shapeIndexes);
    for (const { pattern, shapeIndex } of batch) builder.addShape(pattern, shapes.get(shapeIndex));
  }
  return builder.buildNetwork();
}

export async function loadRidePaths(context, { schedule, fileName }, rides) {
  const shapeIndexes = rides.map((ride) => schedule.trips.shapeIndexes[ride.tripIndex]);
  const shapes = await readScheduleShapes(context, getSchedulePath(fileName), shapeIndexes);
  return rides.map((ride, index) => buildRidePath(schedule, ride, shapes.get(shapeIndexes[index])));
}
