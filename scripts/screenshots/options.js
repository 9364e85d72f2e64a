/** Parses the command line of `npm run screenshots`. */
import { readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

const OPTION_DEFINITIONS = {
  "skip-export": { type: "boolean", default: false },
  time: { type: "string" },
  timezone: { type: "string", default: "Pacific/Honolulu" },
  locale: { type: "string", default: "en-US" },
  width: { type: "string", default: "390" },
  "font-scale": { type: "string", default: "1" },
  audit: { type: "boolean", default: false },
};

function listScenarioNames() {
  return readdirSync(path.join(import.meta.dirname, "scenarios"))
    .filter((fileName) => fileName.endsWith(".js"))
    .map((fileName) => path.basename(fileName, ".js"))
    .sort();
}

export function parseOptions() {
  const { values, positionals } = parseArgs({ options: OPTION_DEFINITIONS, allowPositionals: true });

  const allScenarioNames = listScenarioNames();
  const unknownName = positionals.find((name) => !allScenarioNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`The scenario name must be one of ${allScenarioNames.join(", ")}, got "${unknownName}"`);
  }
  const width = Number(values.width);
  if (!Number.isInteger(width) || width <= 0) {
    throw new Error(`--width must be a positive integer, got "${values.width}"`);
  }
  const fontScale = Number(values["font-scale"]);
  if (!Number.isFinite(fontScale) || fontScale <= 0) {
    throw new Error(`--font-scale must be a positive number, got "${values["font-scale"]}"`);
  }

  return {
    scenarioNames: positionals.length > 0 ? positionals : allScenarioNames,
    isExportSkipped: values["skip-export"],
    time: values.time,
    timezone: values.timezone,
    locale: values.locale,
    width,
    fontScale,
    isAuditEnabled: values.audit,
    feedPath: process.env.FEED_PATH,
    mapPath: process.env.MAP_PATH,
  };
}
