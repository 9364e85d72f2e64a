/** The feed CLI: imports a GTFS zip and answers JSON queries with the app's own code. */
import { AppError } from "../../src/utils/AppError.js";
import { runImportCommand } from "./importCommand.js";
import { printJson } from "./output.js";
import { runQueryCommand } from "./queryCommand.js";

const USAGE = `Usage:
  feed-cli import FEED.zip OUTPUT.db
  feed-cli query OUTPUT.db < queries.jsonl`;

const [command, ...paths] = process.argv.slice(2);
try {
  if (command === "import" && paths.length === 2) {
    await runImportCommand(...paths);
  } else if (command === "query" && paths.length === 1) {
    await runQueryCommand(...paths);
  } else {
    console.error(USAGE);
    process.exitCode = 2;
  }
} catch (error) {
  if (!(error instanceof AppError)) throw error;
  printJson({ code: error.code, message: error.message });
  process.exitCode = 1;
}
