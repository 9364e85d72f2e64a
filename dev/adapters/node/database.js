/** The database adapter under Node: better-sqlite3 behind the asynchronous interface of the phone's adapter. */
import { mkdir } from "node:fs/promises";
import { dirname, join } from "node:path";
import Database from "better-sqlite3";

/**
 * Runs `operation` and rethrows its failure as a plain Error. The native addon keeps the SqliteError class of the
 * first Jest sandbox that loads it, which is no Error in any later sandbox.
 */
async function runOperation(operation) {
  try {
    return operation();
  } catch (error) {
    throw new Error(error.message, { cause: error });
  }
}

/** Replaces each Buffer in `row` with a plain Uint8Array, the type in which expo-sqlite returns a BLOB. */
function convertBlobs(row) {
  for (const [columnName, value] of Object.entries(row)) {
    if (Buffer.isBuffer(value)) {
      row[columnName] = new Uint8Array(value);
    }
  }
  return row;
}

export function createNodeDatabase(rootDirectory) {
  return {
    async openDatabase(path) {
      const absolutePath = join(rootDirectory, path);
      // expo-sqlite also creates missing parent directories.
      await mkdir(dirname(absolutePath), { recursive: true });
      const connection = await runOperation(() => new Database(absolutePath));

      return {
        async execute(sql) {
          await runOperation(() => connection.exec(sql));
        },
        async run(sql, parameters = []) {
          await runOperation(() => connection.prepare(sql).run(parameters));
        },
        getRows(sql, parameters = []) {
          return runOperation(() => Array.from(connection.prepare(sql).all(parameters), convertBlobs));
        },
        async close() {
          await runOperation(() => connection.close());
        },
      };
    },
  };
}
