/**
 * Access to schedule database files. Operations run one at a time and each closes its connection, because
 * a database must not be deleted while it is open.
 */
import { SCHEDULE_DIRECTORY } from "../config/directories.js";
import { readEncodedShapes, readSchedule, readShapes } from "../db/readSchedule.js";
import { writeSchedule } from "../db/writeSchedule.js";
import { AppError } from "../utils/AppError.js";
import { discardPath } from "./files.service.js";

export function getSchedulePath(fileName) {
  return `${SCHEDULE_DIRECTORY}/${fileName}`;
}

async function runWithConnection(context, path, operation) {
  const connection = await context.adapters.database.openDatabase(path);
  try {
    return await operation(connection);
  } finally {
    await connection.close();
  }
}

function readDatabase(context, path, operation) {
  return context.databaseQueue.runTask(async () => {
    // Opening a missing database would create an empty one.
    if ((await context.adapters.fileSystem.getFileSize(path)) === null) {
      throw new AppError("SCHEDULE_UNREADABLE", `schedule file ${path} does not exist`);
    }
    return runWithConnection(context, path, operation);
  });
}

export function readScheduleFile(context, path) {
  return readDatabase(context, path, readSchedule);
}

/** Returns null only after two failures, because one transient error must not get a good file replaced. */
export function readWithRetry(readFile) {
  return readFile()
    .catch(readFile)
    .catch(() => null);
}

/** Returns the schedule of `record`, or null when its file is missing or corrupt. */
export function readRecordedSchedule(context, record) {
  return readWithRetry(() => readScheduleFile(context, getSchedulePath(record.fileName)));
}

/** Returns a Map from each of `shapeIndexes` to its `[lat, lon]` points. */
export function readScheduleShapes(context, path, shapeIndexes) {
  return readDatabase(context, path, (connection) => readShapes(connection, shapeIndexes));
}

/** Returns a Map from each of `shapeIndexes` to its encoded polyline. */
export function readEncodedScheduleShapes(context, path, shapeIndexes) {
  return readDatabase(context, path, (connection) => readEncodedShapes(connection, shapeIndexes));
}

/** Writes `feed`, the importer's `{ schedule, shapes }`, to a new database. */
export function writeScheduleFile(context, path, feed) {
  return context.databaseQueue.runTask(() =>
    runWithConnection(context, path, (connection) => writeSchedule(connection, feed)),
  );
}

/** Deletes a database once the operations before it have ended. It never rejects. */
export function deleteScheduleFile(context, path) {
  return context.databaseQueue.runTask(() => discardPath(context, path));
}
