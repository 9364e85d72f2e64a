/** Loads the shapes of an open schedule as map geometry. */
import polyline from "@mapbox/polyline";
import { listLandmarks } from "../config/landmarks.js";
import { createNetworkBuilder, listNetworkShapes } from "../maps/networkGeometry.js";
import { buildRidePath } from "../maps/ridePath.js";
import { createCooperativeTask } from "../utils/cooperativeTask.js";
import { getSchedulePath, readEncodedScheduleShapes, readScheduleShapes } from "./scheduleFile.service.js";

/** Decodes and simplifies the shapes in time slices, so that the screen stays responsive. */
export async function loadNetwork(context, { systemId, schedule, fileName }, { mode, day }) {
  const entries = listNetworkShapes(schedule, { mode, day });
  const builder = createNetworkBuilder(schedule, { mode, day, landmarks: listLandmarks(systemId) });
  const shapeIndexes = entries.map((entry) => entry.shapeIndex);
  const encodedShapes = await readEncodedScheduleShapes(context, getSchedulePath(fileName), shapeIndexes);
  await createCooperativeTask({}).visitValues(entries, ({ pattern, shapeIndex }) =>
    builder.addShape(pattern, shapeIndex < 0 ? null : polyline.decode(encodedShapes.get(shapeIndex))),
  );
  return builder.buildNetwork();
}

export async function loadRidePaths(context, { schedule, fileName }, rides) {
  const shapeIndexes = rides.map((ride) => schedule.trips.shapeIndexes[ride.tripIndex]);
  const shapes = await readScheduleShapes(context, getSchedulePath(fileName), shapeIndexes);
  return rides.map((ride, index) => buildRidePath(schedule, ride, shapes.get(shapeIndexes[index])));
}
