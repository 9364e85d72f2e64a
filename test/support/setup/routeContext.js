/** The equivalent of Metro's `require.context("../app")`, built from the file system. */
import { readdirSync } from "node:fs";
import { join, sep } from "node:path";

const APP_DIRECTORY = join(__dirname, "../../../app");

const routeKeys = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith(".js"))
  .map((path) => `./${path.replaceAll(sep, "/")}`)
  .sort();

export const routeContext = Object.assign((key) => require(join(APP_DIRECTORY, key)), {
  id: APP_DIRECTORY,
  keys: () => routeKeys,
  resolve: (key) => key,
});
