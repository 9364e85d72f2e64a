/** `feed-cli import`: builds a schedule database from a GTFS zip. */
import { rename } from "node:fs/promises";
import { readFeedFile } from "../../src/services/feedFile.service.js";
import { deleteScheduleFile, writeScheduleFile } from "../../src/services/scheduleFile.service.js";
import { toStorageError } from "../../src/services/storageErrors.js";
import { createFileContext } from "./fileContext.js";
import { printJson } from "./output.js";

/** An existing database at `databasePath` is replaced only by a complete new one. */
export async function runImportCommand(feedPath, databasePath) {
  const input = createFileContext(feedPath);
  const temporary = createFileContext(`${databasePath}.${process.pid}.partial`);
  const feed = await readFeedFile(input.context, input.path);
  try {
    await writeScheduleFile(temporary.context, temporary.path, feed);
    await rename(temporary.absolutePath, createFileContext(databasePath).absolutePath);
  } catch (error) {
    await deleteScheduleFile(temporary.context, temporary.path);
    throw toStorageError(error);
  }
  const { schedule } = feed;
  printJson({
    stopCount: schedule.stops.length,
    lineCount: schedule.lines.length,
    tripCount: schedule.trips.startSecs.length,
    warnings: schedule.feed.warnings,
  });
}
