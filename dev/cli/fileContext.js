/** Gives the app's services access to a file that is named on the command line. */
import { basename, dirname, resolve } from "node:path";
import { createTaskQueue } from "../../src/utils/taskQueue.js";
import { createNodeDatabase } from "../adapters/node/database.js";
import { createNodeFileSystem } from "../adapters/node/fileSystem.js";

/** Returns a context whose data directory holds the file, the file's `path` in it, and its `absolutePath`. */
export function createFileContext(argumentPath) {
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? ".", argumentPath);
  const directory = dirname(absolutePath);
  const adapters = { database: createNodeDatabase(directory), fileSystem: createNodeFileSystem(directory) };
  return {
    context: { adapters, databaseQueue: createTaskQueue() },
    path: basename(absolutePath),
    absolutePath,
  };
}
