/** `feed-cli query`: answers one JSON query per line of standard input. */
import { createInterface } from "node:readline";
import * as v from "valibot";
import { readScheduleFile } from "../../src/services/scheduleFile.service.js";
import { AppError } from "../../src/utils/AppError.js";
import { createFileContext } from "./fileContext.js";
import { printJson } from "./output.js";
import { QUERY_TYPES } from "./queryTypes.js";

const QUERY_LINE_SCHEMA = v.pipe(
  v.string(),
  v.trim(),
  v.parseJson(),
  v.variant(
    "type",
    Object.entries(QUERY_TYPES).map(([type, { fields }]) => v.object({ type: v.literal(type), ...fields })),
  ),
);

function parseQuery(line) {
  const { success, output, issues } = v.safeParse(QUERY_LINE_SCHEMA, line);
  if (!success)
    throw new AppError("INVALID_QUERY", `${v.getDotPath(issues[0]) ?? "query"}: ${issues[0].message}`);
  return output;
}

function answerQuery(schedule, line) {
  try {
    const query = parseQuery(line);
    const startMs = performance.now();
    const results = QUERY_TYPES[query.type].findResults(schedule, query);
    return { results, durationMs: performance.now() - startMs };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { code: error.code, message: error.message };
  }
}

export async function runQueryCommand(databasePath) {
  const { context, path } = createFileContext(databasePath);
  const schedule = await readScheduleFile(context, path);
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim() !== "") printJson(answerQuery(schedule, line));
  }
}
