/** `feed-cli import`: builds a schedule database from a GTFS zip. */
import { rename } from "node:fs/promises";
import { readFeedFile } from "../../src/services/feedFile.service.js";
import { runWithFile } from "../../src/services/files.service.js";
import { deleteScheduleFile, writeScheduleFile } from "../../src/services/scheduleFile.service.js";
import { convertToStorageError } from "../../src/services/storageErrors.js";
import { AppError } from "../../src/utils/AppError.js";
import { createFileContext } from "./fileContext.js";
import { printJson } from "./output.js";

const SQLITE_SIGNATURE = Buffer.from("SQLite format 3\0");

/** A shell pattern that matches two feeds passes the second one as the output path. */
async function assertReplaceable({ context, path, absolutePath }) {
  if (!(await context.adapters.fileSystem.getFileSize(path))) return;
  const signature = await runWithFile(context, path, (file) => file.readBytes(0, SQLITE_SIGNATURE.length));
  if (!SQLITE_SIGNATURE.equals(signature)) {
    throw new AppError("INVALID_OUTPUT", `output path ${absolutePath} exists and is not an SQLite database`);
  }
}

/** An existing database at `databasePath` is replaced only by a complete new one. */
export async function runImportCommand(feedPath, databasePath) {
  const input = createFileContext(feedPath);
  const output = createFileContext(databasePath);
  const temporary = createFileContext(`${databasePath}.${process.pid}.partial`);
  const feed = await readFeedFile(input.context, input.path);
  try {
    await assertReplaceable(output);
    await writeScheduleFile(temporary.context, temporary.path, feed);
    await rename(temporary.absolutePath, output.absolutePath);
  } catch (error) {
    await deleteScheduleFile(temporary.context, temporary.path);
    throw convertToStorageError(error);
  }
  const { schedule } = feed;
  printJson({
    stopCount: schedule.stops.length,
    lineCount: schedule.lines.length,
    tripCount: schedule.trips.startSecs.length,
    warnings: schedule.feed.warnings,
  });
}
